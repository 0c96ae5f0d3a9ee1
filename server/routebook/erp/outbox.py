"""Queues uploaded records for the ERP. PostgreSQL is the queue; Celery only shortens the wait."""

import logging
from collections.abc import Mapping
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from celery import current_app
from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from kombu.exceptions import OperationalError

from routebook.erp.models import OutboxEntry

logger = logging.getLogger(__name__)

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


def retry_entries(entries: QuerySet[OutboxEntry]) -> int:
    """Send the unanswered ones of `entries` again now, and return their number."""
    entry_count = entries.filter(state__in=OPEN_STATES).update(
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


def publish_task(task_name: str) -> bool:
    """Return False when the broker is down. The schedule runs the same task later."""
    # Even with retry=False, kombu retries the connection for seconds while an upload waits.
    options = {"max_retries": 0, "socket_timeout": settings.REDIS_TIMEOUT_SECONDS}
    try:
        with current_app.connection_for_write(transport_options=options) as connection:
            current_app.send_task(task_name, connection=connection, retry=False)
    except OperationalError:
        logger.warning("The broker is unreachable; %s waits for its scheduled run.", task_name)
        return False
    return True
