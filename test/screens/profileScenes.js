import { containing, sunitaInTown } from '../browser/cast.js';

export async function profile({ app, world, language, look, t }) {
  const back = () => app.tap(t('common.back'));
  await app.open(await sunitaInTown(world), { language });
  await app.tap(t('tabs.Profile'));
  await look('profile');
  await app.tap(t('badges.howTheyWork'));
  await look('how-badges');
  await app.taps(t('common.gotIt'), containing(t('skills.cleaning')));
  await app.sees(t('reviews.recent'));
  await look('badge');
  await app.tap(t('common.seeAll'));
  await look('reviews');
  await back();
  await back();
  await app.tap(containing(t('payoutAccount.title')));
  await look('payout-account');
  await back();
  await app.tap(t('profile.editAbout'));
  await app.type(t('setup.name'), 'Sunita Kumari');
  await app.tap(t('common.save'));
  await look('kyc-again');
  await app.closeSheet();
  await app.taps(t('common.back'), t('profile.ask.discard.yes'), containing(t('inbox.title')));
  await app.sees(t('dates.near.today'));
  await look('notifications');
  await back();

  await app.taps(t('help.title'), t('answers.payout.question'));
  await look('support');
  await app.taps(t('help.newTicket'), t('help.category.safety'));
  await app.type(t('help.whatHappened'), 'The guard would not let me out.');
  await look('new-ticket');
  await app.tap(t('help.send'));
  await app.sees(t('help.status.open'));
  const [ticket] = (await world.office.get('/office/tickets')).tickets;
  await world.office.post(`/office/tickets/${ticket.id}/messages`, { text: 'We are calling you now.' });
  await app.sees(t('help.status.answered'));
  await look('ticket');
}

export async function settings({ app, world, language, look, t }) {
  const worker = await world.worker();
  await app.open(worker, { language, phone: { batterySaver: true } });
  await app.taps(t('tabs.Profile'), t('settings.title'));
  await look('settings');
  const pages = {
    switches: 'settings.switches',
    'alert-check': 'alertCheck.title',
    passkeys: 'passkeys.title',
    'sign-out': 'settings.signOut',
  };
  for (const [name, key] of Object.entries(pages)) {
    await app.tap(containing(t(key)));
    await look(name);
    await app.tap(t('common.back'));
  }
  await app.tap(t('deletion.title'));
  await app.type(t('deletion.typeWord'), 'DELETE');
  await look('delete');
  await app.tap(t('deletion.confirm'));
  await app.sees(t('deletion.pending'));
  await look('farewell');
  await app.tap(t('common.done'));
  await app.signIn(worker.phone);
  await app.tap('Dismiss banner');
  await app.sees(t('deletion.restore'));
  await look('restore');
}
