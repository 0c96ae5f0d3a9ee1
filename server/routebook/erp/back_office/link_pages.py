"""Exchanges, skipped rows, the outbox, held deletions and file copies."""

import json
from typing import Any

from django.contrib import admin, messages
from django.db.models import Count, QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html

from routebook.erp import health
from routebook.erp.back_office.base import OverdueFilter, ReadOnlyPage
from routebook.erp.back_office.formatting import (
    RUN_COLUMNS,
    align_right,
    build_badge_column,
    format_number,
    get_table_label,
    render_table,
)
from routebook.erp.exchange import approve_snapshots, request_import
from routebook.erp.files import get_outdated_copies
from routebook.erp.importer.tables import IMPORTED_TABLES
from routebook.erp.models import (
    IDLE_RUN,
    ExchangeRowError,
    ExchangeRun,
    FileCopy,
    HeldSnapshot,
    OutboxEntry,
)
from routebook.erp.outbox import OPEN_STATES, retry_entries
from routebook.erp.results import RECORD_MODELS

PREVIEW_ROW_COUNT = 25
COUNTER_NAMES = ("received", "changed", "deleted", "skipped")


class ActivityFilter(admin.SimpleListFilter):
    title = "activity"
    parameter_name = "active"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("yes", "With changes or problems")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.exclude(IDLE_RUN) if self.value() else queryset


@admin.register(ExchangeRun)
class ExchangeRunPage(ReadOnlyPage):
    description = "Each import of the ERP's changes."
    empty_message = "No exchange has run yet. Start one from the overview."
    status_badge = staticmethod(build_badge_column("status", "Result"))
    list_display = ("started_at", *RUN_COLUMNS, "error")
    list_filter = ("status", ActivityFilter)

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        optional = {"error": obj.error, "counts": obj.table_counts, "skipped": obj.error_count}
        return ["status_badge", "started_at", "finished_at", *filter(optional.get, optional)]

    @admin.display(description="Rows")
    def counts(self, run: ExchangeRun) -> str:
        rows = (
            [get_table_label(table), *(format_number(counts.get(n, 0)) for n in COUNTER_NAMES)]
            for table, counts in sorted(run.table_counts.items())
        )
        headings = [align_right(name.title()) for name in COUNTER_NAMES]
        return render_table(["Table", *headings], rows)

    @admin.display(description="Skipped rows")
    def skipped(self, run: ExchangeRun) -> str:
        rows = run.row_errors.values_list("table", "row_key", "field_name", "message", "source")
        return format_html(
            '{}<a href="{}?run__id__exact={}">Search the skipped rows</a>',
            render_table(["Table", "Key", "Field", "Problem", "Source"], rows[:PREVIEW_ROW_COUNT]),
            reverse("admin:erp_exchangerowerror_changelist"),
            run.pk,
        )


@admin.register(ExchangeRowError)
class ExchangeRowErrorPage(ReadOnlyPage):
    description = "Invalid rows keep their previous values until they are corrected in the ERP."
    empty_message = "No row has been skipped."
    list_display = ("run", "table", "row_key", "field_name", "message", "source")
    list_display_links = None
    list_filter = ("table",)
    search_fields = ("row_key", "message", "source")


class UnansweredFilter(OverdueFilter):
    label = "Unanswered for over a day"
    get_overdue_rows = staticmethod(health.get_unanswered_entries)


@admin.register(OutboxEntry)
class OutboxEntryPage(ReadOnlyPage):
    description = "Documents on their way to the ERP. Sending one again never books it twice."
    empty_message = "No seller has uploaded anything yet."
    state_badge = staticmethod(build_badge_column("state", "State"))
    list_display = (
        "document",
        "seller",
        "created_at",
        "state_badge",
        "attempt_count",
        "last_error",
    )
    list_filter = ("state", "kind", UnansweredFilter)
    search_fields = ("record_id", "data__customerName", "data__customerCode")
    actions = ("send_again",)

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        is_pending = obj.state == OutboxEntry.State.PENDING
        progress = ["next_attempt_at", "last_error"] if is_pending else ["delivered_at"]
        return ["state_badge", "record", "created_at", "attempt_count", *progress, "content"]

    def get_row_actions(self, row: OutboxEntry) -> dict[str, str]:
        return {"send_again": "Send again"} if row.state in OPEN_STATES else {}

    def document(self, entry: OutboxEntry) -> str:
        return str(entry)

    def seller(self, entry: OutboxEntry) -> str:
        return str(entry.data.get("sellerCode", ""))

    def record(self, entry: OutboxEntry) -> str:
        options = RECORD_MODELS[entry.kind]._meta
        url = reverse(f"admin:{options.app_label}_{options.model_name}_changelist")
        template = '<a href="{0}?q={1}">{1}</a>, version {2}'
        return format_html(template, url, entry.record_id, entry.sync_version)

    def content(self, entry: OutboxEntry) -> str:
        return format_html("<pre>{}</pre>", json.dumps(entry.data, indent=2, ensure_ascii=False))

    @admin.action(description="Send again", permissions=["operate"])
    def send_again(self, request: HttpRequest, entries: QuerySet[OutboxEntry]) -> None:
        if count := retry_entries(entries):
            messages.success(request, f"{count} document{pluralize(count)} will be sent again.")
        else:
            messages.warning(request, "Only an unanswered document can be sent again.")


@admin.register(HeldSnapshot)
class HeldSnapshotPage(ReadOnlyPage):
    description = (
        "An export that lacks most of a table may be incomplete, so its deletions wait for you. "
        "A complete export clears the hold."
    )
    empty_message = "No deletion is waiting for approval."
    list_display = ("table_label", "absent_rows", "held_at", "approved_at")
    fields = ("absent_rows", "held_at", "approved_at", "examples")
    actions = ("approve",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return HeldSnapshot.objects.annotate(row_count=Count("rows")).order_by("held_at")

    def get_row_title(self, row: HeldSnapshot) -> str:
        return f"{self.table_label(row)} missing from the ERP's export"

    def get_row_actions(self, row: Any) -> dict[str, str]:
        label = f"Approve deleting {row.row_count:,} row{pluralize(row.row_count)}"
        return {} if row.approved_at else {"approve": label}

    @admin.display(description="Table")
    def table_label(self, snapshot: HeldSnapshot) -> str:
        return get_table_label(snapshot.table)

    @admin.display(description="To be deleted")
    def absent_rows(self, snapshot: Any) -> str:
        return f"{snapshot.row_count:,} of {snapshot.stored_count:,}"

    @admin.display(description="For example")
    def examples(self, snapshot: HeldSnapshot) -> str:
        stored_rows = IMPORTED_TABLES[snapshot.table].model._default_manager
        rows = (
            [str(held_row), stored_rows.filter(**held_row.key).first()]
            for held_row in snapshot.rows.order_by("id")[:PREVIEW_ROW_COUNT]
        )
        return render_table(["Key", "Record"], rows)

    @admin.action(description="Approve the deletion", permissions=["operate"])
    def approve(self, request: HttpRequest, snapshots: QuerySet[HeldSnapshot]) -> None:
        for snapshot in snapshots:
            self.log_change(request, snapshot, "Approved the deletion.")
        approve_snapshots(snapshots)
        messages.success(request, "Approved. The next exchange deletes these rows.")


@admin.register(FileCopy)
class FileCopyPage(ReadOnlyPage):
    description = "Photos and the PDF catalogue that are still to be copied from the ERP."
    empty_message = "Every photo and the PDF catalogue are up to date."
    list_display = ("kind", "product_id", "attempt_count", "last_error")
    list_display_links = None
    actions = ("copy_again",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return get_outdated_copies()

    @admin.action(description="Try again now", permissions=["operate"])
    def copy_again(self, request: HttpRequest, copies: QuerySet[FileCopy]) -> None:
        count = copies.update(next_attempt_at=timezone.now())
        request_import()
        messages.success(request, f"{count} file{pluralize(count)} will be copied again.")
