import { containing, sunitaInTown } from '../browser/cast.js';
import { suggestedCards } from '../browser/steps.js';

export async function finding({ app, world, language, look, t }) {
  const worker = await sunitaInTown(world);
  await app.open(worker, { language });
  await app.sees(t('home.suggested'), t('home.nearest'));
  await look('home');
  await app.tap(t('home.showMap'));
  await look('map');
  await app.taps(t('home.showList'), containing(t('home.place', { place: t('area.source.home'), km: 5 })));
  await look('area');
  await app.taps(t('common.back'), t('common.seeAll'));
  await app.sees(t('home.bestFirst'));
  await look('suggestions');
  await app.tap(containing(t('explainers.suggestions.title')));
  await look('how-suggested');
  await app.taps(t('common.gotIt'), containing(t('skills.cleaning')));
  await app.sees(t('offer.why'));
  await look('job-detail');
  await app.control(t('home.notInterested')).scrollIntoViewIfNeeded();
  await look('job-detail-reviews');
  await app.taps(t('bid.open'), t('common.raise', { what: t('bid.rate') }));
  await look('bid');
  await app.tap(t('bid.send'));
  await app.sees(t('bid.withdraw'));
  await look('bid-pending');

  const [bid] = (await worker.get('/bids')).bids;
  await world.asCustomer(bid.job, 'award', { bidId: bid.id });
  await app.sees(t('offer.wonText'));
  await look('won');
}

export async function nothingNearby({ app, world, language, look, t }) {
  await world.job({ km: 7 });
  await world.job({ km: 7.5, offeredRate: 250 });
  await world.job({ skillId: 'ironing' });
  await app.open(await world.worker(), { language, phone: { notificationPermission: 'denied' } });
  await app.sees(t('home.empty'));
  await look('home-empty');
  const job = await world.job();
  const alert = app.screen.getByRole('alert').getByRole('button').first();
  await alert.waitFor();
  await look('alert');
  await suggestedCards(app).click();
  await world.asCustomer(job, 'cancel');
  await app.sees(t('offer.seeOthers'));
  await look('job-gone');
}
