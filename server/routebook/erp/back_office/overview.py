"""The back office's first page: the health of the link, and what needs a decision."""

from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from django.views.decorators.http import require_POST

from routebook.accounts.models import DeviceToken
from routebook.accounts.selectors import get_company
from routebook.erp import health
from routebook.erp.back_office.base import can_operate_link
from routebook.erp.back_office.formatting import (
    RUN_COLUMNS,
    RUN_COUNT_LABELS,
    align_right,
    get_table_label,
    render_table,
)
from routebook.erp.delivery import get_pending_entries
from routebook.erp.exchange import request_import
from routebook.erp.files import get_outdated_copies
from routebook.erp.models import IDLE_RUN, ExchangeRun, HeldSnapshot, OutboxEntry
from routebook.erp.outbox import retry_entries

RECENT_RUN_COUNT = 6
CONNECTOR_LABELS = {"http": "HTTP", "csv": "CSV files", "tryton": "Tryton"}


@dataclass(frozen=True)
class Notice:
    title: str
    advice: str
    url: str


def build_overview() -> dict[str, Any]:
    day_ago = timezone.now() - health.OVERDUE_AGE
    return {
        "company": get_company(),
        "connector_label": CONNECTOR_LABELS.get(settings.ERP_CONNECTOR, settings.ERP_CONNECTOR),
        "failures": health.get_link_failures(),
        "last_run": ExchangeRun.objects.exclude(finished_at=None).first(),
        "recent_runs": _render_recent_runs(),
        "pending_count": get_pending_entries(ignore_backoff=True).count(),
        "delivered_count": OutboxEntry.objects.filter(state=OutboxEntry.State.DELIVERED).count(),
        "device_count": DeviceToken.objects.filter(last_used_at__gte=day_ago).count(),
        "notices": [*_build_hold_notices(), *_build_count_notices(), *_build_skip_notices()],
    }


@require_POST
def start_exchange(request: HttpRequest) -> HttpResponse:
    if not can_operate_link(request):
        raise PermissionDenied
    retry_entries(get_pending_entries(ignore_backoff=True))
    if request_import(is_full="full" in request.POST):
        messages.success(request, "The exchange is starting. Reload in a moment to see its result.")
    else:
        messages.error(request, "Redis is not answering. The exchange starts once it is back.")
    return redirect("admin:index")


def _render_recent_runs() -> str:
    rows = [
        [
            format_html(
                '<a href="{}">{}</a>',
                reverse("admin:erp_exchangerun_change", args=[run.pk]),
                date_format(timezone.localtime(run.started_at), "j M, H:i"),
            ),
            *(column(run) for column in RUN_COLUMNS),
        ]
        for run in ExchangeRun.objects.exclude(IDLE_RUN)[:RECENT_RUN_COUNT]
    ]
    headings = ["Started", "Result", *map(align_right, RUN_COUNT_LABELS.values())]
    return render_table(headings, rows) if rows else ""


def _build_hold_notices() -> list[Notice]:
    return [
        Notice(
            f"{get_table_label(snapshot.table)}: the ERP's export lacks "
            f"{snapshot.rows.count():,} of {snapshot.stored_count:,}",
            "Nothing has been deleted. Approve the deletion, or run the export again.",
            reverse("admin:erp_heldsnapshot_change", args=[snapshot.pk]),
        )
        for snapshot in HeldSnapshot.objects.filter(approved_at=None)
    ]


def _build_count_notices() -> list[Notice]:
    candidates: list[tuple[QuerySet[Any], str, str, str]] = [
        (
            health.get_unanswered_entries(),
            "document{s} unanswered for over a day",
            "Sellers still see them as Sent. Look for them in the ERP, or send them again.",
            reverse("admin:erp_outboxentry_changelist") + "?overdue=yes",
        ),
        (
            health.get_unposted_receipts(),
            "receipt{s} not posted for over a day",
            "The money was collected, but the ERP's debts do not include it yet.",
            reverse("admin:receivables_receipt_changelist") + "?overdue=yes",
        ),
        (
            get_outdated_copies().exclude(last_error=""),
            "file{s} could not be copied",
            "Phones keep the previous photo or PDF until a copy succeeds.",
            reverse("admin:erp_filecopy_changelist"),
        ),
    ]
    return [
        Notice(f"{count:,} {title.format(s=pluralize(count))}", advice, url)
        for rows, title, advice, url in candidates
        if (count := rows.count())
    ]


def _build_skip_notices() -> list[Notice]:
    day_ago = timezone.now() - health.OVERDUE_AGE
    return [
        Notice(
            f"{run.error_count:,} row{pluralize(run.error_count)} skipped in exchange {run.pk}",
            "They keep their previous values until they are corrected in the ERP.",
            reverse("admin:erp_exchangerun_change", args=[run.pk]),
        )
        for run in ExchangeRun.objects.filter(error_count__gt=0, started_at__gte=day_ago)[:1]
    ]
