/** How the Sync screen shows each kind of record, and the `[screen, params]` that open it. */
export const RECORD_PRESENTATION = {
  order: {
    name: 'Order',
    icon: 'cart',
    tone: 'primary',
    getDetailRoute: ({ id }) => ['Order', { orderId: id }],
    getEditorRoute: ({ id, customerId }) => ['OrderEditor', { customerId, orderId: id }],
  },
  receipt: {
    name: 'Receipt',
    icon: 'wallet',
    tone: 'success',
    getDetailRoute: ({ id }) => ['Receipt', { receiptId: id }],
    getEditorRoute: ({ id, customerId }) => ['Collection', { customerId, receiptId: id }],
  },
  incident: {
    name: 'Incident',
    icon: 'warning',
    tone: 'warning',
    getDetailRoute: ({ id, customerId }) => ['Incident', { customerId, incidentId: id }],
    getEditorRoute: ({ id, customerId }) => ['IncidentEditor', { customerId, incidentId: id }],
  },
  remark: {
    name: 'Remark',
    icon: 'chatbubble-ellipses',
    tone: 'promotion',
    getDetailRoute: ({ customerId }) => ['Customer', { customerId, tab: 'remarks' }],
  },
  visit: {
    name: 'Visit',
    icon: 'walk',
    tone: 'neutral',
    getDetailRoute: ({ customerId }) => ['Customer', { customerId }],
  },
};
