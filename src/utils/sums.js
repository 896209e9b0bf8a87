export const sumOf = (rows, figureOf) => rows.reduce((sum, row) => sum + figureOf(row), 0);

/** Days of earnings, added up. */
export const totalOfDays = (days) => ({
  amount: sumOf(days, (day) => day.amount),
  pending: sumOf(days, (day) => day.pending),
  hours: sumOf(days, (day) => day.hours),
  jobs: sumOf(days, (day) => day.jobs),
  daysWorked: days.length,
});
