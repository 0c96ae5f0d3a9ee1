import Big from 'big.js';
import * as fc from 'fast-check';

import sharedCases from '../../../server/tests/cases/paymentAllocation.json';
import { allocatePayment } from '../../src/domain/paymentAllocation';
import { fromDayNumber } from '../../src/utils/dates';
import { fromScaledInteger, sumDecimals, toScaledInteger } from '../../src/utils/decimal';

test.each(sharedCases)('$name', ({ debts, amount, expected }) => {
  expect(allocatePayment(debts, amount)).toEqual(expected);
});

test('an amount above the outstanding total is refused', () => {
  const debts = [
    {
      id: 'D1',
      dueDate: '2027-01-01',
      issueDate: '2026-12-01',
      invoiceNo: 'F-1',
      outstanding: '5.00',
    },
  ];

  expect(() => allocatePayment(debts, '5.01')).toThrow(RangeError);
});

describe('for any debts and any payable amount', () => {
  const arbitraryDebt = fc.record({
    day: fc.integer({ min: 20_000, max: 20_020 }),
    cents: fc.integer({ min: -5000, max: 900_000 }),
  });
  const arbitraryPayment = fc
    .tuple(fc.array(arbitraryDebt, { maxLength: 12 }), fc.nat())
    .map(([rows, cents]) => {
      const debts = rows.map((row, index) => ({
        id: `D${index}`,
        dueDate: fromDayNumber(row.day),
        issueDate: '2024-01-01',
        invoiceNo: `F-${index}`,
        outstanding: fromScaledInteger(row.cents),
      }));
      const payableCents = rows.reduce((sum, row) => sum + Math.max(0, row.cents), 0);
      return { debts, amount: fromScaledInteger(cents % (payableCents + 1)) };
    });

  function assertProperty(check) {
    const property = fc.property(arbitraryPayment, ({ debts, amount }) => {
      const allocations = allocatePayment(debts, amount);
      const getAllocated = (debt) =>
        allocations.find(({ debtId }) => debtId === debt.id)?.amount ?? '0.00';
      check({ debts, amount, allocations, getAllocated });
    });
    fc.assert(property, { seed: 7, numRuns: 200 });
  }

  test('the allocations sum to the payment', () => {
    assertProperty(({ amount, allocations }) => {
      expect(sumDecimals(allocations.map((allocation) => allocation.amount))).toBe(amount);
    });
  });

  test('no allocation exceeds its debt', () => {
    assertProperty(({ debts, getAllocated }) => {
      const overpaid = debts.filter(
        (debt) =>
          toScaledInteger(getAllocated(debt)) > Math.max(0, toScaledInteger(debt.outstanding)),
      );
      expect(overpaid).toEqual([]);
    });
  });

  test('a debt is paid only when every older one is settled', () => {
    assertProperty(({ debts, getAllocated }) => {
      const unsettled = debts.filter((debt) => Big(debt.outstanding).gt(getAllocated(debt)));
      const paidEarly = debts.filter(
        (debt) =>
          getAllocated(debt) !== '0.00' && unsettled.some((older) => older.dueDate < debt.dueDate),
      );
      expect(paidEarly).toEqual([]);
    });
  });
});
