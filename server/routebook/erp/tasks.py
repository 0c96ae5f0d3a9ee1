"""Celery entry points. A task that finds its lock taken leaves the work to the lock's holder."""

from contextlib import suppress

from celery import shared_task

from routebook.core.broker import publish_task
from routebook.erp import delivery, exchange, files, notifications, retention
from routebook.erp.locks import LockTimeoutError
from routebook.erp.registry import open_connector

# Covers the moment between the holder's last look at the outbox and its release of the lock.
DELIVERY_LOCK_TIMEOUT_SECONDS = 1


@shared_task
def deliver_outbox() -> None:
    """Runs after each upload, and on a schedule as the sweep."""
    if delivery.get_pending_entries().exists():
        with suppress(LockTimeoutError), open_connector() as connector:
            delivery.deliver_pending(connector, lock_timeout_seconds=DELIVERY_LOCK_TIMEOUT_SECONDS)


@shared_task
def import_changes() -> None:
    with suppress(LockTimeoutError):
        exchange.run_import()
        if files.get_due_copies().exists():
            publish_task(copy_files.name)


@shared_task
def copy_files() -> None:
    with suppress(LockTimeoutError), open_connector() as connector:
        files.copy_due_files(connector)


@shared_task
def notify_link_status() -> None:
    with suppress(LockTimeoutError):
        notifications.notify_link_status()


@shared_task
def purge_link_history() -> None:
    retention.purge_link_history()
