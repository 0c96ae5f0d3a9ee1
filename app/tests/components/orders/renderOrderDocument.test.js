import { renderOrderDocument } from '../../../src/components/orders/renderOrderDocument';
import { createFormatter } from '../../../src/utils/formatter';
import { buildCustomer, buildOrder, buildOrderLine } from '../../support/builders';

const MARKUP = '<img src=x>';

function renderHtml(orderFields, customer = buildCustomer()) {
  const formatter = createFormatter({ locale: 'en-GB', currency: 'EUR' });
  return renderOrderDocument({
    order: buildOrder(orderFields),
    customer,
    companyName: 'Acme',
    formatter,
  }).html;
}

test('customer, product and note text is escaped', () => {
  const lines = [
    buildOrderLine({ productName: MARKUP, productCode: MARKUP, promo: MARKUP, note: MARKUP }),
  ];
  const fields = { customerName: MARKUP, deliveryNote: MARKUP, erpNumber: MARKUP, lines };

  const html = renderHtml(fields, buildCustomer({ postalAddress: MARKUP }));

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;');
});

test('a line shows its quantity, price, discount, tax and net', () => {
  const html = renderHtml({ lines: [buildOrderLine({ discountValue: '10.0000' })] });

  expect([...html.matchAll(/<td class="numeric">(.*?)<\/td>/g)].map((match) => match[1])).toEqual([
    '3 units',
    '€10.00',
    '−10%',
    '10%',
    '€27.00',
  ]);
});

test('the address includes the town', () => {
  const customer = buildCustomer({ postalAddress: '1 Quay Street', town: 'Ashcombe' });

  expect(renderHtml({}, customer)).toContain('1 Quay Street, Ashcombe');
});

test('the comment for the office is left out', () => {
  expect(renderHtml({ comment: 'Slow payer' })).not.toContain('Slow payer');
});

test('an order that the ERP has not answered says so', () => {
  expect(renderHtml({ status: 'Ready' }, null)).toContain('Awaiting confirmation');
});
