import { ROOT } from '../../dev/environment.js';
import { DAY_MS } from '../../rules/indianTime.js';
import { LANGUAGES } from '../../rules/languages.js';
import { containing } from '../browser/cast.js';
import { test } from '../browser/fixtures.js';
import { openDocument } from '../browser/steps.js';

for (const language of LANGUAGES) {
  test(`the three PDFs and the certificate's page, in ${language}`, async ({ app, world }) => {
    const { t } = app;
    const worker = await world.worker({
      name: language === 'hi' ? 'सुनीता <b>देवी</b>' : 'Sunita <b>Devi</b>',
    });
    // These come to ₹1,25,000, and the last of them to ₹452.25.
    const jobs = [...Array(10).fill([1000, 12]), [1000, 4], [313, 1.75], [201, 2.25]];
    for (const [index, [rate, hours]] of jobs.entries()) {
      const startAt = world.fromNow(((index + 1 - jobs.length) * 20 - 1) * DAY_MS);
      await world.pastJob(worker, {
        rate,
        hours,
        startAt,
        byCustomer: { stars: 5 },
        description: 'Mop the <h1>hall</h1> & "kitchen" <script>alert(1)</script>',
      });
    }
    await worker.post('/me/badges/cleaning/celebrated');
    await worker.post('/payouts');

    const path = (name) => `${ROOT}out/screens/${language}/${name}`;
    async function print(name, button) {
      const tab = await openDocument(app, t(button));
      await tab.pdf({ path: path(`${name}.pdf`), preferCSSPageSize: true });
      return tab;
    }

    await app.open(worker, { language });
    await app.taps(t('tabs.Earnings'), t('statement.title'), t('statement.kind.year'));
    await app.sees('₹1,25,000');
    await print('statement', 'common.sharePdf');
    await app.taps(t('common.back'), /₹452.25/);
    await print('invoice', 'common.sharePdf');
    await app.taps(t('common.back'), t('tabs.Profile'), containing(t('badges.level.bronze')));
    const certificate = await print('certificate', 'common.share');
    await certificate.getByRole('link').click();
    await certificate.getByRole('main').screenshot({ path: path('certificate-page.png') });
  });
}
