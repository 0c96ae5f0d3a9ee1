"""Stores one save of a record, decides its status and queues it for the ERP."""

from typing import Any

from django.db.models import Model

from routebook.customers.models import RecordStatus, UploadedRecord, Visit, VisitOutcome
from routebook.erp.models import StoredResult
from routebook.erp.outbox import enqueue_document
from routebook.erp.results import build_record_values, get_stored_result
from routebook.receivables.models import Receipt
from routebook.receivables.services import mark_allocated_debts_changed
from routebook.sales.models import Incident
from routebook.sync.upload.kinds import RecordKind

Children = dict[str, list[Model]]


def store_record(
    *, kind: RecordKind, values: dict[str, Any], stored: UploadedRecord | None, version: int
) -> UploadedRecord:
    """Create the record from validated values, or replace the content of stored."""
    record = stored or kind.model()
    for name, value in values.items():
        if name not in kind.child_models:
            setattr(record, name, value)
    record.version = version
    children = {
        relation: [model(**child_values) for child_values in values[relation]]
        for relation, model in kind.child_models.items()
    }
    _set_status(kind, record, children)
    record.save()
    _save_children(kind, record, children, is_replacement=stored is not None)

    if isinstance(record, Receipt) and record.status != RecordStatus.REJECTED:
        mark_allocated_debts_changed(receipt=record, version=version)
    if record.status == RecordStatus.SENT:
        enqueue_document(
            kind=kind.name,
            record_id=record.id,
            sync_version=record.sync_version,
            data=kind.serialize_content(values),
        )
    return record


def _set_status(kind: RecordKind, record: UploadedRecord, children: Children) -> None:
    if record.is_resolved:
        # The earlier rejection reason stays, as the explanation of the resolution.
        record.status = RecordStatus.REJECTED
        if isinstance(record, Incident):
            record.is_open = False
    elif isinstance(record, Visit) and record.outcome == VisitOutcome.PLANNED:
        record.status, record.rejection_reason = RecordStatus.ACCEPTED, ""
    elif erp_result := _get_applicable_result(kind, record):
        for name, value in build_record_values(record, erp_result).items():
            setattr(record, name, value)
    else:
        reason = kind.check(record, **children) if kind.check else None
        record.status = RecordStatus.REJECTED if reason else RecordStatus.SENT
        record.rejection_reason = reason or ""


def _get_applicable_result(kind: RecordKind, record: UploadedRecord) -> StoredResult | None:
    """Return the ERP's answer if it already covers this save, as after a database restore."""
    result = get_stored_result(kind=kind.name, record_id=record.id)
    if result is None:
        return None
    return result if result.is_booked or result.sync_version == record.sync_version else None


def _save_children(
    kind: RecordKind, record: UploadedRecord, children: Children, *, is_replacement: bool
) -> None:
    for relation, rows in children.items():
        manager = getattr(record, relation)
        if is_replacement:
            manager.all().delete()
        for row in rows:
            setattr(row, manager.field.name, record)
        manager.bulk_create(rows)
