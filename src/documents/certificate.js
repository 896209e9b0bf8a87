import { html } from '../../rules/html.js';
import { medalMarkup } from '../../rules/medal.js';
import { i18n } from '../locales/i18n.js';
import { dateText } from '../utils/dates.js';
import { levelName, ratingText, skillName } from '../utils/figures.js';
import { figurePanels, sheetOfPaper } from './sheetOfPaper.js';

export function certificateDocument({ badge, link }, worker, now) {
  const { level, skillId } = badge;
  const content = html`
    <section class="award">
      ${medalMarkup(level)}
      <p>${i18n.t('certificate.awardedTo')}</p>
      <p class="name">${worker.name}</p>
      <h2>${i18n.t('badges.named', { level: levelName(level) })} · ${skillName(skillId)}</h2>
      <p>${i18n.t('badges.earnedOn', { date: dateText(badge.earnedAt[level]) })}</p>
      ${figurePanels([
        [i18n.t('profile.jobsDone'), badge.completedJobs],
        [i18n.t('certificate.rating'), `${ratingText(badge.average)} / 5`],
        [i18n.t('common.hours'), badge.hours],
      ])}
      <img class="qr" alt="" src="data:image/svg+xml,${encodeURIComponent(link.qrSvg)}" />
      <p><b>${i18n.t('certificate.scan')}</b></p>
      <p>
        <small><a href="${link.url}">${link.url}</a></small>
      </p>
      <small>${i18n.t('certificate.basis', { date: dateText(now) })}</small>
    </section>
  `;
  return {
    html: sheetOfPaper({ title: i18n.t('certificate.title'), content }),
    fileName: `Kaampaas ${skillId} certificate`,
  };
}
