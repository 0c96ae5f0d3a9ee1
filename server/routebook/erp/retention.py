"""Deletes the link's old logs. Stored results stay, since they prevent a second booking."""

from datetime import timedelta

from django.utils import timezone

from routebook.erp.models import IDLE_RUN, ExchangeRun, OutboxEntry
from routebook.erp.outbox import OPEN_STATES

IDLE_RUN_RETENTION = timedelta(days=1)
RUN_RETENTION = timedelta(days=30)
CLOSED_ENTRY_RETENTION = timedelta(days=90)


def purge_link_history() -> None:
    now = timezone.now()
    ExchangeRun.objects.filter(started_at__lt=now - RUN_RETENTION).delete()
    ExchangeRun.objects.filter(IDLE_RUN, started_at__lt=now - IDLE_RUN_RETENTION).delete()
    OutboxEntry.objects.filter(created_at__lt=now - CLOSED_ENTRY_RETENTION).exclude(
        state__in=OPEN_STATES
    ).delete()
