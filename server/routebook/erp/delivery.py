"""Sends pending outbox entries to the ERP, oldest first and one at a time."""

from dataclasses import dataclass

from django.db.models import F, QuerySet
from django.utils import timezone

from routebook.erp.errors import ErpUnavailableError
from routebook.erp.locks import Lock, hold_lock
from routebook.erp.models import LinkState, OutboxEntry
from routebook.erp.protocol import Document, ErpConnector
from routebook.erp.results import apply_results, reapply_stored_result
from routebook.erp.retries import calculate_retry_delay, report_failure


@dataclass
class DeliverySummary:
    delivered_count: int = 0
    failed_count: int = 0
    last_error: str = ""


def get_pending_entries(*, ignore_backoff: bool = False) -> QuerySet[OutboxEntry]:
    entries = OutboxEntry.objects.filter(state=OutboxEntry.State.PENDING).order_by("id")
    return entries if ignore_backoff else entries.filter(next_attempt_at__lte=timezone.now())


def deliver_pending(
    connector: ErpConnector, *, ignore_backoff: bool = False, lock_timeout_seconds: float = 0
) -> DeliverySummary:
    """Attempt each due entry once. Raise LockTimeoutError while another process delivers."""
    summary = DeliverySummary()
    with hold_lock(Lock.DELIVERY, timeout_seconds=lock_timeout_seconds):
        last_id = 0
        while (
            entry := get_pending_entries(ignore_backoff=ignore_backoff)
            .filter(id__gt=last_id)
            .first()
        ):
            last_id = entry.pk
            if reapply_stored_result(entry):
                continue
            try:
                _deliver_entry(connector, entry)
                summary.delivered_count += 1
            except Exception as error:  # noqa: BLE001 - one entry must not block the others
                summary.failed_count += 1
                summary.last_error = report_failure(error)
                _postpone_entry(entry, summary.last_error)
                if isinstance(error, ErpUnavailableError):
                    break
        _record_link_state(summary)
    return summary


def _deliver_entry(connector: ErpConnector, entry: OutboxEntry) -> None:
    document = Document(entry.kind, str(entry.record_id), entry.sync_version, entry.data)
    result = connector.send_document(document)
    # The result is applied first: after a crash in between, the entry is merely sent again.
    if result is not None:
        apply_results([result])
    entries = OutboxEntry.objects.filter(pk=entry.pk)
    entries.update(attempt_count=F("attempt_count") + 1, delivered_at=timezone.now(), last_error="")
    # An import or an upload may have answered or superseded the entry during the call.
    entries.filter(state=OutboxEntry.State.PENDING).update(state=OutboxEntry.State.DELIVERED)


def _postpone_entry(entry: OutboxEntry, message: str) -> None:
    attempt_count = entry.attempt_count + 1
    OutboxEntry.objects.filter(pk=entry.pk).update(
        attempt_count=attempt_count,
        next_attempt_at=timezone.now() + calculate_retry_delay(attempt_count),
        last_error=message,
    )


def _record_link_state(summary: DeliverySummary) -> None:
    if summary.delivered_count:
        LinkState.update(delivery_failing_since=None, delivery_error="")
    elif summary.failed_count:
        LinkState.update(
            delivery_failing_since=LinkState.load().delivery_failing_since or timezone.now(),
            delivery_error=summary.last_error,
        )
