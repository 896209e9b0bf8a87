import { i18n } from '../../locales/i18n.js';
import { timeText } from '../../utils/dates.js';

export const leavePill = (leaveBy, now) =>
  now > leaveBy
    ? { tone: 'danger', icon: 'alarm', label: i18n.t('trip.leaveNow') }
    : { tone: 'notice', label: i18n.t('trip.leaveBy', { time: timeText(leaveBy) }) };
