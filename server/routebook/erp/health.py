"""Reads the state of the link, for the back office and the administrators' e-mails."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.conf import settings
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from routebook.customers.models import RecordStatus
from routebook.erp.delivery import get_pending_entries
from routebook.erp.models import ExchangeRun, LinkState, OutboxEntry
from routebook.erp.outbox import OPEN_STATES
from routebook.receivables.models import Debt, Receipt, ReceiptAllocation

OVERDUE_AGE = timedelta(days=1)
MIN_STALL_DURATION = timedelta(minutes=5)


@dataclass(frozen=True)
class LinkFailure:
    activity: str
    since: datetime
    message: str


def get_link_failures() -> list[LinkFailure]:
    """Return what is failing now, oldest first."""
    state = LinkState.load()
    failures = []
    if state.import_failing_since:
        failures.append(
            LinkFailure("Importing from the ERP", state.import_failing_since, state.import_error)
        )
    if state.delivery_failing_since and get_pending_entries(ignore_backoff=True).exists():
        failures.append(
            LinkFailure("Sending to the ERP", state.delivery_failing_since, state.delivery_error)
        )
    if stalled_since := _get_stall_start():
        message = "No exchange has run. Check the worker, the scheduler and Redis."
        failures.append(LinkFailure("The schedule", stalled_since, message))
    return sorted(failures, key=lambda failure: failure.since)


def _get_stall_start() -> datetime | None:
    run = ExchangeRun.objects.first()
    if run is None:
        return None
    interval = timedelta(seconds=settings.ERP_IMPORT_INTERVAL_SECONDS)
    due_at = (run.finished_at or run.started_at) + interval
    # A first import of a large history runs for much longer than one interval.
    tolerance = MIN_STALL_DURATION if run.finished_at else timedelta(hours=1)
    return due_at if timezone.now() > due_at + tolerance else None


def get_unanswered_entries() -> QuerySet[OutboxEntry]:
    """Return the documents uploaded over a day ago that the ERP has not answered."""
    return OutboxEntry.objects.filter(
        state__in=OPEN_STATES, created_at__lt=timezone.now() - OVERDUE_AGE
    )


def get_unposted_receipts() -> QuerySet[Receipt]:
    """Return the receipts over a day old that one of their open debts does not list as posted."""
    unposted_debts = Debt.objects.filter(
        customer_id=OuterRef(OuterRef("customer_id")), id=OuterRef("debt_id"), deleted=False
    ).exclude(posted_receipt_ids__contains=[OuterRef(OuterRef("id"))])
    unposted_allocations = ReceiptAllocation.objects.filter(
        Exists(unposted_debts), receipt=OuterRef("pk")
    )
    return Receipt.objects.filter(
        Exists(unposted_allocations), created_at__lt=timezone.now() - OVERDUE_AGE
    ).exclude(status=RecordStatus.REJECTED)
