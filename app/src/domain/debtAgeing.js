import { countDaysBetween } from '../utils/dates';
import { sumDecimals } from '../utils/decimal';
import { isPayable } from './paymentAllocation';

const AGE_BANDS = [
  { name: 'Not due', maxDaysOverdue: 0 },
  { name: '1–30 days', maxDaysOverdue: 30 },
  { name: '31–60 days', maxDaysOverdue: 60 },
  { name: 'Over 60 days', maxDaysOverdue: Infinity },
];

/** Returns `{ name, amount }` for each age band. Credit notes have no age. */
export function calculateAgeing(debts, today) {
  const findBand = (debt) =>
    AGE_BANDS.find((band) => countDaysBetween(debt.dueDate, today) <= band.maxDaysOverdue);
  return AGE_BANDS.map((band) => {
    const bandDebts = debts.filter((debt) => isPayable(debt) && findBand(debt) === band);
    return { name: band.name, amount: sumDecimals(bandDebts.map((debt) => debt.outstanding)) };
  });
}
