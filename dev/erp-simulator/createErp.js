import { findRejection, postDocument } from './bookingRules';
import { createVersionedStore } from './versionedStore';

export const EDITABLE_KINDS = ['remark', 'visit'];

/**
 * The ERP's books, without any transport. `decisions` restores an earlier run from what it passed
 * to `onDecision`. A `replyDelayMs` of 0 decides a document as it arrives.
 */
export function createErp({
  company: { company, tables, restrictions = {} },
  replyDelayMs,
  getNow = () => new Date(),
  decisions = [],
  onDecision = () => {},
  onChange,
}) {
  const store = createVersionedStore(tables, onChange);
  const blockedCustomerIds = new Set(restrictions.blockedCustomerIds);
  const withdrawnProductIds = new Set(restrictions.withdrawnProductIds);
  const context = { store, getNow, restrictions: { blockedCustomerIds, withdrawnProductIds } };
  const bookedDocuments = new Map();
  const receivedDocuments = [];
  const undecidedDocuments = new Map();
  let isHoldingReplies = false;
  let catalogueVersion = '1';

  function applyDecision({ document, reason }) {
    const { kind, id, syncVersion } = document;
    if (reason) {
      store.upsertRow('results', { kind, id, syncVersion, status: 'Rejected', reason });
      return;
    }
    bookedDocuments.set(`${kind}:${id}`, document);
    const details = postDocument(context, document, bookedDocuments.size);
    store.upsertRow('results', { kind, id, syncVersion, status: 'Accepted', ...details });
  }

  function decideDocument(document) {
    clearTimeout(undecidedDocuments.get(document));
    undecidedDocuments.delete(document);
    const previousResult = store.getRow('results', document);
    if (previousResult?.syncVersion >= document.syncVersion) return;
    if (previousResult?.status === 'Accepted' && !EDITABLE_KINDS.includes(document.kind)) {
      store.upsertRow('results', { ...previousResult, syncVersion: document.syncVersion });
      return;
    }
    const decision = { document, reason: findRejection(context, document) };
    applyDecision(decision);
    onDecision(decision);
  }

  function receiveDocument(document) {
    receivedDocuments.push(document);
    if (isHoldingReplies) {
      undecidedDocuments.set(document, undefined);
    } else if (replyDelayMs === 0) {
      decideDocument(document);
    } else {
      undecidedDocuments.set(document, setTimeout(decideDocument, replyDelayMs, document));
    }
  }

  function releaseReplies() {
    isHoldingReplies = false;
    [...undecidedDocuments.keys()].forEach(decideDocument);
  }

  const filterByKind = (documents, kind) => documents.filter((item) => !kind || item.kind === kind);

  decisions.forEach(applyDecision);

  return {
    company,
    store,
    receiveDocument,
    getCatalogueVersion: () => catalogueVersion,

    getLiveStock(productId) {
      const stock = store.getRow('products', { id: productId })?.stock;
      return stock ? { stock, stockAt: getNow().toISOString() } : null;
    },

    control: {
      getRow: store.getRow,
      listRows: store.listRows,
      upsertRow: store.upsertRow,
      updateRow: store.updateRow,
      deleteRow: store.deleteRow,
      blockCustomer: (customerId) => blockedCustomerIds.add(customerId),
      unblockCustomer: (customerId) => blockedCustomerIds.delete(customerId),
      withdrawProduct: (productId) => withdrawnProductIds.add(productId),
      /** null removes the PDF catalogue. */
      setCatalogueVersion(version) {
        catalogueVersion = version;
      },
      /** Documents received from now on stay unanswered until `releaseReplies`. */
      holdReplies() {
        isHoldingReplies = true;
      },
      releaseReplies,
      /** The accepted documents, as `{ kind, id, syncVersion, data }`. */
      listBookedDocuments: (kind) => filterByKind([...bookedDocuments.values()], kind),
      /** Every delivery, repeats included. */
      listReceivedDocuments: (kind) => filterByKind(receivedDocuments, kind),
    },
  };
}
