import { containing } from './cast.js';

export async function joining({ app, world, language, look, t }) {
  const phone = world.newPhone();
  const onward = () => app.tap(t('common.continue'));
  await app.open(null, { language });
  await app.type(t('signIn.mobile'), phone);
  await look('welcome');
  await app.tap(t('dataNotice.title'));
  await look('data-notice');
  await app.taps(t('common.back'), t('signIn.getCode'), 'Dismiss banner');
  await app.type(t('signIn.codeLabel'), '123');
  await look('code');
  await app.type(t('signIn.codeLabel'), world.codeSentTo(phone));

  for (const [field, text] of Object.entries({ name: 'Asha', day: '14', month: '03', year: '1992' }))
    await app.type(t(`setup.${field}`), text);
  await app.taps(t('common.photoFrom.gallery'), 'Sample portrait');
  await look('about');
  await onward();
  await app.taps(t('skills.cleaning'), t('skills.cooking'), t('skills.ironing'));
  await look('skills');
  await app.tap(t('setup.continueWith', { count: 3 }));
  await look('area-unset');
  await app.tap(t('area.useGps'));
  await look('area');
  await onward();
  await look('rates');
  await onward();
  await app.tap(t('hours.preset.daytime'));
  await look('hours');
  await app.taps(t('hours.addExact'), t('hours.later', { what: t('hours.until') }));
  await look('exact-hours');
  await app.tap(t('common.save'));

  await app.sees(t('kyc.status.none.title'));
  await look('kyc-start');
  await app.tap(t('kyc.status.none.action'));
  await app.type(t('kyc.last4.aadhaar'), '4821');
  await look('kyc-id');
  await onward();
  await app.taps(t('common.photoFrom.gallery'), 'Sample Aadhaar card');
  await app.sees(t('kyc.coverHint'));
  await look('kyc-card');
  await onward();
  await look('kyc-selfie');
  await app.tap(t('kyc.takeSelfie'));
  await app.sees(t('kyc.retake'));
  await onward();
  await app.tap(t('payoutAccount.method.bank'));
  await look('kyc-payout');
  await app.tap(t('payoutAccount.method.upi'));
  await app.type('UPI ID', 'asha@okbank');
  await app.tap(t('kyc.submit'));
  await app.sees(t('kyc.status.pending.title'));
  await look('kyc-pending');
  await app.tap(t('common.done'));
  await look('passkey-offer');
  await app.taps(t('common.later'), t('home.online'));
  await app.sees(t('kyc.open'));
  await look('home-kyc-pending');

  const [{ workerId }] = (await world.office.get('/office/kyc')).kyc;
  await world.office.post(`/office/kyc/${workerId}`, {
    status: 'rejected',
    reason: 'The photo of the card is blurred.',
  });
  await app.tap(containing(t('alerts.kyc_rejected.title')));
  await app.sees(t('kyc.reason'));
  await look('kyc-rejected');
}
