import { averageOf, formatAverage } from '../../rules/badges.js';
import { html } from '../../rules/html.js';
import { medalMarkup } from '../../rules/medal.js';
import { skillById } from '../../rules/skills.js';

// Whoever scans the code may read either language, so the page shows both.
const WORDS = {
  bronze: { en: 'Bronze badge', hi: 'ब्रॉन्ज़ बैज' },
  silver: { en: 'Silver badge', hi: 'सिल्वर बैज' },
  gold: { en: 'Gold badge', hi: 'गोल्ड बैज' },
  none: { en: 'Badge paused', hi: 'बैज अभी रुका है' },
  jobs: { en: 'Jobs done', hi: 'पूरे काम' },
  rating: { en: 'Rating', hi: 'रेटिंग' },
  current: { en: 'This is the record as it stands now.', hi: 'यह आज का रिकॉर्ड है।' },
  gone: { en: 'This certificate is not shared.', hi: 'यह सर्टिफ़िकेट अब साझा नहीं है।' },
};

const both = ({ en, hi }) => html`${en}<span lang="hi">${hi}</span>`;

const page = (content) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <link rel="icon" href="data:," />
          <title>Kaampaas skill certificate</title>
          <style>
            body {
              margin: 0;
              padding: 24px 16px;
              background: #f8faff;
              font:
                16px/1.5 system-ui,
                sans-serif;
            }
            main {
              max-width: 360px;
              margin: auto;
              padding: 28px 20px;
              border-radius: 20px;
              color: white;
              text-align: center;
              background: linear-gradient(135deg, #1a2744, #1e3a6e, #1a3a7a);
              overflow-wrap: anywhere;
            }
            h1 {
              margin: 8px 0;
              font-size: 26px;
            }
            h2 {
              margin: 8px 0;
              font-size: 19px;
            }
            span {
              display: block;
              color: #c7d4ec;
              font-size: 15px;
              font-weight: normal;
            }
            dl {
              display: flex;
              margin: 20px 0;
              padding: 12px;
              border-radius: 14px;
              background: #ffffff1c;
            }
            dl div {
              flex: 1;
            }
            dd {
              margin: 0;
              font-size: 24px;
              font-weight: bold;
            }
            .medal {
              display: block;
              width: 132px;
              margin: 16px auto;
            }
          </style>
        </head>
        <body>
          <main><b>Kaampaas</b>${content}</main>
        </body>
      </html>`,
  );

export const missingCertificatePage = () => page(html`<h1>${both(WORDS.gone)}</h1>`);

export const certificatePage = (record) =>
  page(html`
    ${medalMarkup(record.level)}
    <h1>${record.name}</h1>
    <h2>${both(skillById(record.skillId).names)}</h2>
    <h2>${both(WORDS[record.level])}</h2>
    <dl>
      <div>
        <dt>${both(WORDS.jobs)}</dt>
        <dd>${record.completedJobs}</dd>
      </div>
      <div>
        <dt>${both(WORDS.rating)}</dt>
        <dd>${formatAverage(averageOf(record))} / 5</dd>
      </div>
    </dl>
    ${both(WORDS.current)}
  `);
