import Big from 'big.js';
import { addCalendarDays, addCalendarMonths } from '../utils/dates';
import { getUnitSize } from './orderLines';

const PROPOSAL_MONTH_COUNT = 3;

/** Returns the first date of the purchases that a proposal made on `today` averages. */
export function getProposalStartDate(today) {
  return addCalendarDays(addCalendarMonths(today, -PROPOSAL_MONTH_COUNT), 1);
}

/** Returns `{ qty, unit }`: the average of `unitCount` per sale date, rounded half-up, at least 1. */
export function calculateProposedQuantity({
  unitCount,
  saleDateCount,
  unitsPerPack,
  isAlwaysWholePacks,
}) {
  const unit = isAlwaysWholePacks && unitsPerPack > 1 ? 'pack' : 'unit';
  const divisor = saleDateCount * getUnitSize({ unit, unitsPerPack });
  // Big's long division is slow, and half-up rounding needs only the integer part of a + b/2 over b.
  const qty = Math.floor(
    Big(unitCount)
      .plus(divisor / 2)
      .toNumber() / divisor,
  );
  return { qty: String(Math.max(qty, 1)), unit };
}
