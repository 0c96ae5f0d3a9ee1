"""Runs imports one at a time, and records each as an ExchangeRun."""

from collections.abc import Iterator

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from routebook.core.broker import publish_task
from routebook.erp.delivery import get_pending_entries
from routebook.erp.importer.pipeline import import_pages
from routebook.erp.importer.report import ImportReport
from routebook.erp.locks import Lock, hold_lock
from routebook.erp.models import ExchangeRun, HeldSnapshot, LinkState
from routebook.erp.outbox import retry_entries
from routebook.erp.protocol import ChangePage
from routebook.erp.registry import open_connector
from routebook.erp.retries import report_failure

IMPORT_TASK_NAME = "routebook.erp.tasks.import_changes"


def run_import(*, lock_timeout_seconds: float = 0) -> ExchangeRun:
    """Import the ERP's changes. A failure is recorded in the returned run, not raised.

    Raises LockTimeoutError while another import is running.
    """
    with hold_lock(Lock.IMPORT, timeout_seconds=lock_timeout_seconds):
        _close_interrupted_runs()
        state = LinkState.load()
        is_cursor_usable = (
            state.connector_name == settings.ERP_CONNECTOR and not state.is_full_import_requested
        )
        if not is_cursor_usable:
            LinkState.update(
                cursor="", connector_name=settings.ERP_CONNECTOR, is_full_import_requested=False
            )
        run = ExchangeRun.objects.create()
        report = ImportReport()
        try:
            cursor = import_pages(_fetch_pages(state.cursor if is_cursor_usable else ""), report)
            if cursor is not None:
                LinkState.update(cursor=cursor)
        except Exception as error:  # noqa: BLE001 - the back office shows every failure
            run.status = ExchangeRun.Status.FAILED
            run.error = report_failure(error)
            _record_failure(run)
        else:
            run.status = ExchangeRun.Status.SUCCEEDED
            _record_success(state)
        run.finished_at = timezone.now()
        report.save(run)
    return run


def request_import(*, is_full: bool = False) -> bool:
    """Ask the worker for an import now. Return False if it must wait for the schedule."""
    if is_full:
        LinkState.update(is_full_import_requested=True)
    return publish_task(IMPORT_TASK_NAME)


def approve_snapshots(snapshots: QuerySet[HeldSnapshot]) -> int:
    """Let the next import delete the held rows. Return the number of approvals."""
    approved_count = snapshots.filter(approved_at__isnull=True).update(approved_at=timezone.now())
    request_import()
    return approved_count


def _fetch_pages(cursor: str) -> Iterator[ChangePage]:
    with open_connector() as connector:
        yield from connector.fetch_changes(cursor)


def _close_interrupted_runs() -> None:
    """With the lock held, a run that is still marked as running belongs to a dead process."""
    for run in ExchangeRun.objects.filter(status=ExchangeRun.Status.RUNNING):
        run.status = ExchangeRun.Status.FAILED
        run.error = "The worker stopped during this exchange."
        run.save()
        _record_failure(run)


def _record_success(previous_state: LinkState) -> None:
    LinkState.update(import_failing_since=None, import_error="")
    # The ERP is back, so the documents need not wait out a backoff that grew during the outage.
    if previous_state.import_failing_since:
        retry_entries(get_pending_entries(ignore_backoff=True))


def _record_failure(run: ExchangeRun) -> None:
    failing_since = LinkState.load().import_failing_since or run.started_at
    LinkState.update(import_failing_since=failing_since, import_error=run.error)
