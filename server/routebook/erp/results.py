"""Applies the ERP's decisions to uploaded records. Repeating a result changes nothing."""

from collections.abc import Sequence
from uuid import UUID

from routebook.core.money import round_amount
from routebook.customers.models import RecordStatus, Remark, UploadedRecord, Visit
from routebook.erp.models import EDITABLE_KINDS, DocumentKind, OutboxEntry, StoredResult
from routebook.erp.outbox import OPEN_STATES
from routebook.erp.schemas import DocumentResult
from routebook.receivables.models import Receipt
from routebook.receivables.services import mark_allocated_debts_changed
from routebook.revisions.services import create_revision
from routebook.sales.models import Incident, Order

RECORD_MODELS: dict[str, type[Order | Receipt | Remark | Incident | Visit]] = {
    DocumentKind.ORDER: Order,
    DocumentKind.RECEIPT: Receipt,
    DocumentKind.REMARK: Remark,
    DocumentKind.INCIDENT: Incident,
    DocumentKind.VISIT: Visit,
}
RESULT_FIELDS = ("sync_version", "status", "reason", "erp_number", "erp_total", "is_invoiced")
RESULTS_PER_REVISION = 50

DEFAULT_REJECTION_REASON = "The office rejected this without giving a reason."
LATER_VERSION_REASON = "The office has a later version. Sync the phone that sent it."


def get_stored_result(*, kind: str, record_id: UUID | str) -> StoredResult | None:
    return StoredResult.objects.filter(kind=kind, record_id=record_id).first()


def apply_results(results: Sequence[DocumentResult]) -> int:
    """Store `results` in order and update their records. Return how many were new."""
    candidates = _remove_repeated_results(results)
    new_count = 0
    for offset in range(0, len(candidates), RESULTS_PER_REVISION):
        seller_codes: set[str] = set()
        with create_revision(notified_seller_codes=seller_codes) as version:
            for result in candidates[offset : offset + RESULTS_PER_REVISION]:
                stored = get_stored_result(kind=result.kind, record_id=result.id)
                if merged := _merge_result(stored, result):
                    merged.save()
                    seller_codes |= _update_record(merged, version)
                    new_count += 1
    return new_count


def reapply_stored_result(entry: OutboxEntry) -> bool:
    """Answer `entry` from a result that arrived before it. Return whether there was one."""
    stored = get_stored_result(kind=entry.kind, record_id=entry.record_id)
    if stored is None or not _is_answer_to(stored, entry.sync_version):
        return False
    with create_revision() as version:
        stored.refresh_from_db()
        _update_record(stored, version)
    return True


def _remove_repeated_results(results: Sequence[DocumentResult]) -> list[DocumentResult]:
    """Drop the records whose results add up to the stored one, which then need no revision."""
    stored_results = {
        (stored.kind, stored.record_id): stored
        for stored in StoredResult.objects.filter(record_id__in=[result.id for result in results])
    }
    final_results = dict(stored_results)
    for result in results:
        if merged := _merge_result(final_results.get((result.kind, result.id)), result):
            final_results[result.kind, result.id] = merged
    changed_keys = {
        key
        for key, final in final_results.items()
        if key not in stored_results or not _has_same_values(final, stored_results[key])
    }
    return [result for result in results if (result.kind, result.id) in changed_keys]


def _has_same_values(first: StoredResult, second: StoredResult) -> bool:
    return all(getattr(first, name) == getattr(second, name) for name in RESULT_FIELDS)


def _is_answer_to(result: StoredResult, sync_version: int) -> bool:
    return result.is_booked or result.sync_version >= sync_version


def _merge_result(stored: StoredResult | None, result: DocumentResult) -> StoredResult | None:
    """Return the unsaved row that replaces `stored`, or None if `result` adds nothing."""
    is_rejected = result.status == "Rejected"
    # A later result, such as the one that reports the invoice, need not repeat every field.
    earlier = stored if stored and stored.is_booked else StoredResult()
    merged = StoredResult(
        pk=stored.pk if stored else None,
        kind=result.kind,
        record_id=result.id,
        sync_version=max(result.sync_version, earlier.sync_version or 0),
        status=result.status,
        reason=(result.reason or DEFAULT_REJECTION_REASON) if is_rejected else "",
        erp_number=result.erp_number or earlier.erp_number,
        erp_total=earlier.erp_total if result.erp_total is None else round_amount(result.erp_total),
        is_invoiced=earlier.is_invoiced if result.is_invoiced is None else result.is_invoiced,
    )
    if stored is None:
        return merged
    is_outdated = stored.is_booked or result.sync_version < stored.sync_version
    is_repeated = _has_same_values(merged, stored)
    return None if is_repeated or (is_outdated and not merged.is_booked) else merged


def _update_record(result: StoredResult, version: int) -> set[str]:
    """Return the codes of the sellers whose phones have something new to download."""
    entries = OutboxEntry.objects.filter(
        kind=result.kind, record_id=result.record_id, state__in=OPEN_STATES
    )
    if not result.is_booked:
        entries = entries.filter(sync_version__lte=result.sync_version)
    entries.update(state=OutboxEntry.State.ANSWERED, last_error="")

    records = RECORD_MODELS[result.kind].objects.filter(id=str(result.record_id))
    record = records.exclude(seller_code="").select_related("customer").first()
    if record is None or record.is_resolved or not _is_answer_to(result, record.sync_version):
        return set()
    values = build_record_values(record, result)
    if all(getattr(record, name) == value for name, value in values.items()):
        return set()
    records.filter(pk=record.pk).update(version=version, **values)
    if isinstance(record, Receipt) and RecordStatus.REJECTED in (record.status, values["status"]):
        mark_allocated_debts_changed(receipt=record, version=version)
    return {record.seller_code, record.customer.seller_code}


def build_record_values(record: UploadedRecord, result: StoredResult) -> dict[str, object]:
    """Return the status and the ERP's fields that `result` gives to `record`."""
    # After a database restore the ERP can be ahead. Only a Rejected record takes the later
    # version that the phone sends again, and that upload then finds the stored result.
    if result.sync_version > record.sync_version and result.kind not in EDITABLE_KINDS:
        return {"status": RecordStatus.REJECTED, "rejection_reason": LATER_VERSION_REASON}
    erp_values = {
        name: getattr(result, name)
        for name in ("erp_number", "erp_total", "is_invoiced")
        if hasattr(record, name)
    }
    return {"status": result.status, "rejection_reason": result.reason, **erp_values}
