"""Applies an upload: one revision for the request, one savepoint and one result per record."""

import logging
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.db import DataError, IntegrityError, transaction

from routebook.customers.models import RecordStatus, UploadedRecord
from routebook.erp.results import get_stored_result
from routebook.revisions.services import create_revision
from routebook.sync.upload.access import UploadAccess, load_upload_access
from routebook.sync.upload.parsing import RecordUpload
from routebook.sync.upload.serializers import CONFLICT
from routebook.sync.upload.storage import store_record

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Outcome:
    status: str
    rejection_reason: str
    is_stored: bool = False
    is_written: bool = False
    server_sync_version: int | None = None


def apply_upload(
    *, seller_code: str, uploads: list[RecordUpload], now: datetime
) -> list[dict[str, Any]]:
    """Return one result for each of uploads, in the same order."""
    customer_ids = {upload.values["customer_id"] for upload in uploads if upload.values}
    access = load_upload_access(seller_code=seller_code, customer_ids=customer_ids, now=now)
    author_codes = {upload.values["seller_code"] for upload in uploads if upload.values}
    affected_sellers = {seller_code, *author_codes, *access.customer_sellers.values()}

    with transaction.atomic():
        with create_revision(notified_seller_codes=affected_sellers) as version:
            outcomes = [_apply_record(upload, access, version) for upload in uploads]
        if not any(outcome.is_written for outcome in outcomes):
            # A request of repeats and refusals leaves no revision and pushes nothing.
            transaction.set_rollback(True)
    return [_build_result(*pair) for pair in zip(uploads, outcomes, strict=True)]


def _apply_record(upload: RecordUpload, access: UploadAccess, version: int) -> Outcome:
    if upload.malformed_reason:
        return _refuse(upload.malformed_reason)
    try:
        with transaction.atomic():
            return _save_record(upload, access, version)
    except (DataError, IntegrityError) as error:
        # The database's message can quote the row, so only the error class is logged.
        logger.error("%s %s was not stored: %s", upload.kind.name, upload.id, type(error).__name__)
        return _refuse(f"The server couldn't store this {upload.kind.name}. Tell your office.")


def _save_record(upload: RecordUpload, access: UploadAccess, version: int) -> Outcome:
    kind = upload.kind
    row = kind.model._default_manager.filter(id=upload.id).first()
    stored = None if row is None or _is_erp_echo(upload, row) else row
    if not access.can_access_record(upload, stored):
        return _refuse(f"This {kind.name} belongs to another seller.")
    values = upload.values | {"seller_code": stored.seller_code if stored else access.seller_code}

    if stored and _is_repeat(upload, values, stored):
        return Outcome(stored.status, stored.rejection_reason, is_stored=True)
    if stored and (reason := _find_conflict(upload, stored)):
        return Outcome(CONFLICT, reason, server_sync_version=stored.sync_version)

    # Editing a note or closing a rejected record books nothing new for the customer.
    is_follow_up = stored and (kind.is_always_editable or values["resolution"])
    if not is_follow_up and not access.can_write_for_customer(values["customer_id"]):
        return _refuse("This customer is no longer on your list. Tell your office.")

    record = store_record(kind=kind, values=values, stored=row, version=version)
    return Outcome(record.status, record.rejection_reason, is_stored=True, is_written=True)


def _is_erp_echo(upload: RecordUpload, row: UploadedRecord) -> bool:
    """After a database restore the ERP's feed can return an incident before its author does."""
    return (
        not row.seller_code
        and row.customer_id == upload.values["customer_id"]
        and get_stored_result(kind=upload.kind.name, record_id=upload.id) is not None
    )


def _is_repeat(upload: RecordUpload, values: dict[str, Any], stored: UploadedRecord) -> bool:
    if upload.sync_version != stored.sync_version:
        return False
    return upload.kind.serialize_content(values) == upload.kind.serialize_content(stored)


def _find_conflict(upload: RecordUpload, stored: UploadedRecord) -> str | None:
    name = upload.kind.name
    if stored.deleted:
        return f"This {name} was deleted, so it can't be changed."
    if stored.is_resolved:
        return f"This {name} was closed, so it can't be changed."
    if not upload.kind.is_always_editable and stored.status != RecordStatus.REJECTED:
        return f"This {name} was already sent, so it can't be changed."
    if upload.sync_version <= stored.sync_version:
        return f"This {name} was changed on another phone."
    if upload.values["customer_id"] != stored.customer_id:
        return f"This {name} can't be moved to another customer."
    return None


def _refuse(reason: str) -> Outcome:
    return Outcome(RecordStatus.REJECTED, reason)


def _build_result(upload: RecordUpload, outcome: Outcome) -> dict[str, Any]:
    result = {
        "kind": upload.kind.name,
        "id": upload.id,
        "sync_version": upload.sync_version,
        "status": outcome.status,
        "rejection_reason": outcome.rejection_reason,
        "is_stored": outcome.is_stored,
    }
    if outcome.server_sync_version is not None:
        result["server_sync_version"] = outcome.server_sync_version
    return result
