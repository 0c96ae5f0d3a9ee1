import Big from 'big.js';
import { roundDecimal } from '../utils/decimal';

/**
 * Compares open debt, plus the order when `includesOrder`, with `creditLimit` (null for no limit).
 * `amount` is that risk, and `margin` its distance to the limit on either side. The fractions are
 * shares of the risk bar.
 */
export function calculateCreditRisk({
  creditLimit,
  openDebt,
  orderTotal,
  includesOrder,
  uninvoicedTotal,
}) {
  const risk = Big(openDebt).plus(includesOrder ? orderTotal : 0);
  const amount = roundDecimal(risk);
  if (creditLimit === null)
    return { amount, hasLimit: false, isOverLimit: false, isOverWithUninvoiced: false };

  const barAmount = Math.max(risk.toNumber(), Number(creditLimit));
  const toFraction = (value) => (barAmount > 0 ? Math.max(Number(value), 0) / barAmount : 0);
  return {
    amount,
    hasLimit: true,
    isOverLimit: risk.gt(creditLimit),
    isOverWithUninvoiced: risk.plus(uninvoicedTotal).gt(creditLimit),
    margin: roundDecimal(risk.minus(creditLimit).abs()),
    debtFraction: toFraction(openDebt),
    riskFraction: toFraction(risk),
    limitFraction: toFraction(creditLimit),
  };
}
