"""Queues uploaded records for the ERP. PostgreSQL is the queue; Celery only shortens the wait."""

from collections.abc import Mapping
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from routebook.core.broker import publish_task
from routebook.erp.models import OutboxEntry

DELIVERY_TASK_NAME = "routebook.erp.tasks.deliver_outbox"
OPEN_STATES = (OutboxEntry.State.PENDING, OutboxEntry.State.DELIVERED)

# Lets a transaction with many documents publish one task, and wait for a dead broker only once.
is_task_needed: ContextVar[bool] = ContextVar("is_task_needed", default=False)


def enqueue_document(
    *, kind: str, record_id: UUID | str, sync_version: int, data: Mapping[str, Any]
) -> None:
    """Queue one attempt of a record. Call it in the transaction that stores the record."""
    if sync_version > 1:
        OutboxEntry.objects.filter(
            kind=kind, record_id=record_id, sync_version__lt=sync_version, state__in=OPEN_STATES
        ).update(state=OutboxEntry.State.SUPERSEDED)
    entry = OutboxEntry(kind=kind, record_id=record_id, sync_version=sync_version, data=data)
    OutboxEntry.objects.bulk_create([entry], ignore_conflicts=True)
    request_delivery()


@transaction.atomic
def retry_entries(entries: QuerySet[OutboxEntry]) -> int:
    """Send the unanswered ones of `entries` again now, and return their number."""
    # Another writer is closing or sending a locked entry, and waiting for it could deadlock.
    open_entries = entries.filter(state__in=OPEN_STATES).select_for_update(skip_locked=True)
    entry_count = OutboxEntry.objects.filter(pk__in=open_entries).update(
        state=OutboxEntry.State.PENDING, next_attempt_at=timezone.now()
    )
    request_delivery()
    return entry_count


def request_delivery() -> None:
    is_task_needed.set(True)
    transaction.on_commit(_publish_delivery_task, robust=True)


def _publish_delivery_task() -> None:
    if is_task_needed.get():
        is_task_needed.set(False)
        publish_task(DELIVERY_TASK_NAME)
