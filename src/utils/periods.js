import {
  financialYearOf,
  indianMidnight,
  indianParts,
  startOfFinancialYear,
  startOfIndianDay,
} from '../../rules/indianTime.js';
import { i18n } from '../locales/i18n.js';
import { monthName, shortDateText, twoDigits } from './dates.js';

// A period is `{ from, to, label }`, from one Indian midnight until another. `back` counts periods ago.

export function weekPeriod(now, back) {
  const sinceMonday = (indianParts(now).weekday + 6) % 7;
  const from = startOfIndianDay(now, -sinceMonday - 7 * back);
  const dates = `${shortDateText(from)} – ${shortDateText(startOfIndianDay(from, 6))}`;
  return { from, to: startOfIndianDay(from, 7), label: back === 0 ? i18n.t('earnings.thisWeek') : dates };
}

export function monthPeriod(now, back) {
  const { year, month } = indianParts(now);
  const from = indianMidnight(year, month - back, 1);
  const shown = indianParts(from);
  return {
    from,
    to: indianMidnight(year, month - back + 1, 1),
    label: `${monthName(shown.month)} ${shown.year}`,
  };
}

export function financialYearPeriod(now, back) {
  const year = financialYearOf(now) - back;
  const label = i18n.t('statement.financialYear', { years: `${year}–${twoDigits((year + 1) % 100)}` });
  return { from: startOfFinancialYear(year), to: startOfFinancialYear(year + 1), label };
}
