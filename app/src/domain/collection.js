import Big from 'big.js';

import { roundDecimal, Scale, sumDecimals } from '../utils/decimal';
import { parseDecimalInput } from '../utils/decimalInput';
import { allocatePayment, isPayable } from './paymentAllocation';

const sumOutstanding = (debts) => sumDecimals(debts.map((debt) => debt.outstanding));
const subtractToZero = (left, right) =>
  roundDecimal(Big(left).gt(right) ? Big(left).minus(right) : 0);

/** Preselects the overdue debts or, when none is overdue, all of them. */
export function listDefaultDebtIds(debts, today) {
  const payableDebts = debts.filter(isPayable);
  const overdueDebts = payableDebts.filter((debt) => debt.dueDate < today);
  return (overdueDebts.length > 0 ? overdueDebts : payableDebts).map((debt) => debt.id);
}

function parsePaymentAmount(text) {
  if (text.trim() === '') return { amount: '0.00' };
  const { value, error } = parseDecimalInput(text, Scale.amount);
  if (error) return { amount: '0.00', error };
  if (Big(value).lt(0)) return { amount: '0.00', error: 'A payment cannot be negative.' };
  return { amount: roundDecimal(value) };
}

/** Gives each payment its `amount`; the one whose `text` is null takes what `fullAmount` lacks. */
function resolvePayments(payments, fullAmount) {
  const parsed = payments.map((payment) => ({
    ...payment,
    ...parsePaymentAmount(payment.text ?? ''),
  }));
  const remainder = subtractToZero(fullAmount, sumDecimals(parsed.map(({ amount }) => amount)));
  return parsed.map((payment) =>
    payment.text === null ? { ...payment, amount: remainder } : payment,
  );
}

function findProblem({ isLocked, debts, selectedDebts, payments, total, selectedTotal }) {
  if (isLocked) return 'locked';
  if (!debts.some(isPayable)) return 'settled';
  if (selectedDebts.length === 0) return 'noDebt';
  if (payments.some((payment) => payment.error)) return 'invalidPayment';
  if (Big(total).eq(0)) return 'zeroTotal';
  if (Big(total).gt(selectedTotal)) return 'overpayment';
  return null;
}

/**
 * Evaluates the collection form. `debts` are all open ones, credit notes included, and `payments`
 * are `{ text }` as typed. `isLocked` marks a receipt that is no longer editable. `problem` is null
 * when the form can be confirmed. Each of `allocations` has the debt's `invoiceNo` and its unpaid
 * `remainder`.
 */
export function evaluateCollection({ debts, selectedIds, payments: typedPayments, isLocked }) {
  const selectedDebts = debts.filter((debt) => isPayable(debt) && selectedIds.includes(debt.id));
  const selectedTotal = sumOutstanding(selectedDebts);
  const openDebt = sumOutstanding(debts);
  const fullAmount = Big(openDebt).lt(selectedTotal) ? subtractToZero(openDebt, 0) : selectedTotal;
  const payments = resolvePayments(typedPayments, fullAmount);
  const total = sumDecimals(payments.map(({ amount }) => amount));
  const problem = findProblem({ isLocked, debts, selectedDebts, payments, total, selectedTotal });

  const allocations = (problem ? [] : allocatePayment(selectedDebts, total)).map(
    ({ debtId, amount }) => {
      const { invoiceNo, outstanding } = selectedDebts.find((debt) => debt.id === debtId);
      return { debtId, invoiceNo, amount, remainder: subtractToZero(outstanding, amount) };
    },
  );

  return {
    payments,
    allocations,
    problem,
    total,
    selectedTotal,
    fullAmount,
    leftToPay: subtractToZero(selectedTotal, total),
    excess: subtractToZero(total, selectedTotal),
  };
}

/** Returns the receipt fields of a form without a problem. Empty payments are left out. */
export function buildReceiptFields({ total, payments, allocations }) {
  return {
    total,
    payments: payments
      .filter(({ amount }) => Big(amount).gt(0))
      .map(({ method, amount, reference }) => ({
        method,
        amount,
        reference: takesReference(method) ? reference.trim() : '',
      })),
    allocations: allocations.map(({ debtId, invoiceNo, amount }) => ({
      debtId,
      invoiceNo,
      amount,
    })),
  };
}

/** Card payments have no reference, so that no card number is ever stored. */
export function takesReference(method) {
  return method === 'cheque' || method === 'transfer';
}
