import { MAX_DAYS_WITHOUT_SALE } from '../../domain/customerAlerts';
import { countDaysBetween } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';

// An explanation is `{ title?, message, causes?, link? }`. A cause is `{ id, title, subtitle,
// target }` and a link is `{ title, target }`; a target is `{ tab }` or `{ screen, params }`.

const createTabLink = (title, tab) => ({ title, target: { tab } });

const createCatalogueLink = ({ type }, { customer }) => ({
  title: 'Open in catalogue',
  target: { screen: 'Catalogue', params: { customerId: customer.id, filter: type } },
});

function listProductCauses(products, { customer, formatter, today }, getOffer) {
  return products.map((product) => ({
    id: product.id,
    title: product.name,
    subtitle: joinDetails(
      getOffer?.(product),
      `Last bought: ${formatter.formatRelativeDate(product.lastDate, today)}`,
    ),
    target: { screen: 'Product', params: { productId: product.id, customerId: customer.id } },
  }));
}

function listTextCauses(records, { formatter, today }, tab) {
  return records.map(({ id, text, createdAt }) => ({
    id,
    title: text,
    subtitle: createdAt && formatter.formatInstant(createdAt, today),
    target: { tab },
  }));
}

const EXPLAINERS = {
  overdue: (alert, debts, { customer, formatter, today }) => ({
    message: `${formatCount(debts.length, 'invoice')} past due; ${formatter.formatMoney(customer.openDebt)} open`,
    causes: debts.map((debt) => ({
      id: debt.id,
      title: joinDetails(debt.invoiceNo, formatter.formatMoney(debt.outstanding)),
      subtitle: `${formatCount(countDaysBetween(debt.dueDate, today), 'day')} overdue`,
      target: { screen: 'Invoice', params: { customerId: customer.id, debtId: debt.id } },
    })),
    link: createTabLink('See debts', 'debts'),
  }),
  warning: (alert, warnings, context) => ({
    message: 'From your office, and still open',
    causes: listTextCauses(warnings, context, 'incidents'),
  }),
  incident: (alert, incidents, { customer, formatter: { formatNumber } }) => ({
    message: 'The delivery differed from the sale',
    causes: incidents.map(({ id, productName, soldQty, deliveredQty }) => ({
      id,
      title: productName ?? 'Unknown product',
      subtitle: `${formatNumber(soldQty)} sold, ${formatNumber(deliveredQty)} delivered`,
      target: { screen: 'Incident', params: { incidentId: id, customerId: customer.id } },
    })),
  }),
  hours: (alert, causes, { customer }) => ({
    message: `Closed now. Open hours: ${customer.openHours}`,
    link: createTabLink('See logistics', 'data'),
  }),
  days: ({ nextVisitDate }, causes, { formatter, today }) => ({
    message: nextVisitDate
      ? `Next visit: ${formatter.formatRelativeDate(nextVisitDate, today, 'weekday')}`
      : 'No visit planned',
    link: createTabLink('See next visits', 'data'),
  }),
  lastSale: ({ lastSaleDate }, causes, { formatter }) => ({
    message: lastSaleDate
      ? `The last sale was on ${formatter.formatDate(lastSaleDate, 'medium')}, over ${MAX_DAYS_WITHOUT_SALE} days ago`
      : 'No sale to this customer is on record',
    link: createTabLink('See history', 'history'),
  }),
  promotion: (alert, products, context) => ({
    title: 'On promotion',
    message: `${formatCount(products.length, 'product')} bought before`,
    causes: listProductCauses(products, context, ({ promo }) => promo),
    link: createCatalogueLink(alert, context),
  }),
  clearance: (alert, products, context) => ({
    title: 'Discounted stock',
    message: `${formatCount(products.length, 'product')} bought before`,
    causes: listProductCauses(products, context),
    link: createCatalogueLink(alert, context),
  }),
  remark: (alert, remarks, context) => ({
    message: 'Read before the visit',
    causes: listTextCauses(remarks, context, 'remarks'),
  }),
};

/** `causesByType` comes from getAlertCauses; `context` is `{ customer, formatter, today }`. */
export function explainAlert(alert, causesByType, context) {
  return EXPLAINERS[alert.type](alert, causesByType[alert.type], context);
}
