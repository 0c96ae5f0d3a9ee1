import {
  buildReceiptFields,
  evaluateCollection,
  listDefaultDebtIds,
} from '../../src/domain/collection';
import { calculateAgeing } from '../../src/domain/debtAgeing';

const buildOpenDebt = (id, dueDate, outstanding) => ({
  id,
  invoiceNo: id,
  issueDate: '2026-10-01',
  dueDate,
  outstanding,
});
const OLDER = buildOpenDebt('older', '2026-12-21', '100.00');
const NEWER = buildOpenDebt('newer', '2027-01-20', '50.00');
const CREDIT_NOTE = buildOpenDebt('credit', '2026-12-01', '-30.00');

function evaluatePayments(debts, ...texts) {
  const payments = texts.map((text) => ({ method: 'cash', reference: '', text }));
  return evaluateCollection({ debts, selectedIds: debts.map(({ id }) => id), payments });
}

test('120 settles the older debt and leaves 30 of the newer one', () => {
  expect(evaluatePayments([NEWER, OLDER], '120').allocations).toEqual([
    { debtId: 'older', invoiceNo: 'older', amount: '100.00', remainder: '0.00' },
    { debtId: 'newer', invoiceNo: 'newer', amount: '20.00', remainder: '30.00' },
  ]);
});

test('an untyped payment takes the rest of the selected amount', () => {
  expect(evaluatePayments([OLDER, NEWER], '40', null).payments[1].amount).toBe('110.00');
});

test('the prefilled payment does not exceed the open debt after a credit note', () => {
  expect(evaluatePayments([OLDER, CREDIT_NOTE], null).total).toBe('70.00');
});

test('0.10 and 0.20 pay a debt of 0.30 exactly', () => {
  const debt = buildOpenDebt('small', '2027-01-01', '0.30');

  expect(evaluatePayments([debt], '0.10', '0,20')).toMatchObject({
    problem: null,
    leftToPay: '0.00',
  });
});

test.each([
  ['0', 'zeroTotal'],
  ['', 'zeroTotal'],
  ['-5', 'invalidPayment'],
  ['1,234', 'invalidPayment'],
  ['100.01', 'overpayment'],
])('a payment of "%s" against 100 has the problem %s', (text, problem) => {
  expect(evaluatePayments([OLDER], text).problem).toBe(problem);
});

test('a form without a selected debt has the problem noDebt', () => {
  expect(
    evaluateCollection({ debts: [OLDER], selectedIds: [], payments: [{ text: '5' }] }).problem,
  ).toBe('noDebt');
});

test('a reference typed before switching to card is not stored', () => {
  const payments = [{ method: 'card', amount: '5.00', reference: '4111 1111' }];

  expect(buildReceiptFields({ total: '5.00', payments, allocations: [] }).payments).toEqual([
    { method: 'card', amount: '5.00', reference: '' },
  ]);
});

test('an empty payment is left off the receipt', () => {
  expect(buildReceiptFields(evaluatePayments([OLDER], '100', '')).payments).toHaveLength(1);
});

test('overdue debts are preselected', () => {
  expect(listDefaultDebtIds([OLDER, NEWER, CREDIT_NOTE], '2027-01-11')).toEqual(['older']);
});

test('all debts are preselected when none is overdue', () => {
  expect(listDefaultDebtIds([OLDER, NEWER], '2026-12-21')).toEqual(['older', 'newer']);
});

test('ageing puts day 30 and day 31 in different bands', () => {
  const debts = [
    buildOpenDebt('a', '2027-01-11', '1.00'),
    buildOpenDebt('b', '2026-12-12', '2.00'),
    buildOpenDebt('c', '2026-12-11', '3.00'),
    buildOpenDebt('d', '2026-11-11', '4.00'),
    CREDIT_NOTE,
  ];

  expect(calculateAgeing(debts, '2027-01-11').map(({ amount }) => amount)).toEqual([
    '1.00',
    '2.00',
    '3.00',
    '4.00',
  ]);
});
