import { useState } from 'react';

import { PAYMENT_METHODS } from '../constants/paymentMethods';
import { evaluateCollection, listDefaultDebtIds } from '../domain/collection';
import { toggleItem } from '../utils/collections';
import useFormatter from './useFormatter';
import useToday from './useToday';

/** The state of the collection form. A payment whose `text` is null follows the selected debts. */
export default function useCollectionForm({ debts, receipt }) {
  const today = useToday();
  const { formatDecimalInput } = useFormatter();
  const formatAmount = (amount) => formatDecimalInput(amount, 2);

  function createInitialForm() {
    if (!receipt) {
      const payments = [{ key: 0, method: 'cash', text: null, reference: '' }];
      return { selectedIds: listDefaultDebtIds(debts, today), payments };
    }
    return {
      selectedIds: receipt.allocations.map(({ debtId }) => debtId),
      payments: receipt.payments.map(({ method, amount, reference }, key) => ({
        key,
        method,
        reference,
        text: formatAmount(amount),
      })),
    };
  }

  const [initialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  const evaluation = evaluateCollection({
    ...form,
    debts,
    isLocked: receipt?.isEditable === false,
  });
  const payments = evaluation.payments.map((payment) => ({
    ...payment,
    isPrefilled: payment.text === null,
    text: payment.text ?? formatAmount(payment.amount),
  }));

  const setPayments = (nextPayments) => setForm({ ...form, payments: nextPayments });
  const listFixedPayments = () =>
    payments.map(({ key, method, text, reference }) => ({ key, method, text, reference }));

  return {
    ...evaluation,
    payments,
    selectedIds: form.selectedIds,
    hasTypedInput: JSON.stringify(form.payments) !== JSON.stringify(initialForm.payments),
    selectDebts: (selectedIds) => setForm({ ...form, selectedIds }),
    toggleDebt: (debtId) => setForm({ ...form, selectedIds: toggleItem(form.selectedIds, debtId) }),
    updatePayment: (key, changes) =>
      setPayments(
        form.payments.map((payment) =>
          payment.key === key ? { ...payment, ...changes } : payment,
        ),
      ),
    prefillPayment: (key) =>
      setPayments(
        listFixedPayments().map((payment) =>
          payment.key === key ? { ...payment, text: null } : payment,
        ),
      ),
    removePayment: (key) => setPayments(form.payments.filter((payment) => payment.key !== key)),
    addPayment() {
      const isUnused = (method) => payments.every((payment) => payment.method !== method);
      const method = Object.keys(PAYMENT_METHODS).find(isUnused) ?? 'cheque';
      const key = payments[payments.length - 1].key + 1;
      setPayments([...listFixedPayments(), { key, method, text: null, reference: '' }]);
    },
  };
}
