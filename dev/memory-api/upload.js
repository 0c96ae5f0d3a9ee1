import { isDeepStrictEqual } from 'node:util';

import { EDITABLE_KINDS } from '../erp-simulator/createErp';
import { findRuleError, isWellFormed } from './recordChecks';
import { getRecordTable, storeRecord } from './records';
import { getCustomerSeller } from './scope';

const SERVER_FIELDS = {
  order: { resolution: null, erpNumber: '', erpTotal: null, isInvoiced: false },
  receipt: { resolution: null, resolutionNote: '', erpNumber: '' },
  remark: { deleted: false },
  incident: { resolution: null, isOpen: true },
  visit: { deleted: false },
};

function canReplace(kind, storedRecord, record) {
  if (record.syncVersion <= storedRecord.syncVersion) return false;
  if (EDITABLE_KINDS.includes(kind)) return !storedRecord.deleted;
  return storedRecord.status === 'Rejected' && !storedRecord.resolution;
}

function getInitialStatus(store, kind, record, storedRecord) {
  if (record.resolution) {
    const rejectionReason = storedRecord?.rejectionReason ?? '';
    return { status: 'Rejected', rejectionReason, ...(kind === 'incident' && { isOpen: false }) };
  }
  const ruleError = findRuleError(store, kind, record);
  if (ruleError) return { status: 'Rejected', rejectionReason: ruleError };
  return { status: record.outcome === 'planned' ? 'Accepted' : 'Sent', rejectionReason: '' };
}

/** Returns a function that stores one uploaded record and returns its result. */
export function createRecordUploader(erp) {
  const { store } = erp;
  const uploadedContents = new Map();
  // A seller may still upload work for a customer that was theirs when this server started.
  const initialSellers = new Map(
    store.listRows('customers').map((row) => [row.id, getCustomerSeller(store, row)]),
  );

  function findScopeError(user, kind, record, storedRecord) {
    const customer = store.getRow('customers', { id: record.customerId });
    const isOwnCustomer = customer && getCustomerSeller(store, customer) === user.sellerCode;
    const isAuthor = (storedRecord ?? record).sellerCode === user.sellerCode;
    if (storedRecord && (isAuthor || (kind === 'remark' && isOwnCustomer))) return null;
    if (!isAuthor) return 'This record belongs to another seller.';
    const isFormerCustomer = initialSellers.get(record.customerId) === user.sellerCode;
    return isOwnCustomer || isFormerCustomer ? null : 'This customer is not one of yours.';
  }

  return function uploadRecord(user, kind, record) {
    const createResult = ({ status, rejectionReason }, isStored) => ({
      kind,
      id: String(record?.id ?? ''),
      syncVersion: Number(record?.syncVersion) || 0,
      status,
      rejectionReason,
      isStored,
    });
    const refuse = (rejectionReason) =>
      createResult({ status: 'Rejected', rejectionReason }, false);

    if (!isWellFormed(kind, record)) return refuse('This record is incomplete.');
    const storedRecord = store.getRow(getRecordTable(kind), record);
    const scopeError = findScopeError(user, kind, record, storedRecord);
    if (scopeError) return refuse(scopeError);

    const contentKey = `${kind}:${record.id}`;
    if (isDeepStrictEqual(uploadedContents.get(contentKey), record)) {
      return createResult(storedRecord, true);
    }
    if (storedRecord && !canReplace(kind, storedRecord, record)) {
      const rejectionReason = 'The office already has another version of this record.';
      return {
        ...createResult({ status: 'Conflict', rejectionReason }, false),
        serverSyncVersion: storedRecord.syncVersion,
      };
    }

    const initialStatus = getInitialStatus(store, kind, record, storedRecord);
    uploadedContents.set(contentKey, record);
    storeRecord(store, kind, { ...SERVER_FIELDS[kind], ...record, ...initialStatus });
    // The ERP may have answered this id before; a new version of the result applies it.
    const earlierResult = store.getRow('results', { kind, id: record.id });
    if (earlierResult) store.upsertRow('results', earlierResult);
    if (initialStatus.status === 'Sent') {
      erp.receiveDocument({ kind, id: record.id, syncVersion: record.syncVersion, data: record });
    }
    return createResult(initialStatus, true);
  };
}
