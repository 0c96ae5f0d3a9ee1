"""Cells that several back office pages share. Every value is escaped by format_html."""

from collections.abc import Callable, Iterable, Sequence
from decimal import Decimal
from typing import Any

from django.contrib import admin
from django.template.loader import render_to_string
from django.utils.html import format_html
from django.utils.text import camel_case_to_spaces, capfirst

BADGE_TONES = {
    "Accepted": "success",
    "answered": "success",
    "succeeded": "success",
    "Rejected": "danger",
    "failed": "danger",
    "pending": "warning",
    "Sent": "info",
    "delivered": "info",
    "running": "info",
}


def get_table_label(table: str) -> str:
    return capfirst(camel_case_to_spaces(table))


def format_badge(label: str, tone: str) -> str:
    return format_html('<span class="badge badge-{}">{}</span>', tone, label)


def align_right(text: str) -> str:
    return format_html('<span class="number">{}</span>', text)


def format_number(value: Decimal | int | None, *, min_places: int = 0) -> str:
    """Group thousands, and drop the trailing zeros beyond `min_places`."""
    if value is None:
        return align_right("\N{EN DASH}")
    whole, _, fraction = f"{Decimal(value):,f}".partition(".")
    return align_right(f"{whole}.{fraction.rstrip('0').ljust(min_places, '0')}".rstrip("."))


def render_table(headings: Sequence[str], rows: Iterable[Sequence[object]]) -> str:
    return render_to_string("back_office/table.html", {"headings": headings, "rows": list(rows)})


def build_badge_column(field_name: str, description: str) -> Callable[[Any], str]:
    @admin.display(description=description, ordering=field_name)
    def format_status(row: Any) -> str:
        label = getattr(row, f"get_{field_name}_display")()
        return format_badge(label, BADGE_TONES.get(getattr(row, field_name), "neutral"))

    return format_status


def build_number_column(
    field_name: str, description: str = "", *, min_places: int = 0
) -> Callable[[Any], str]:
    heading = align_right(description or capfirst(field_name.replace("_", " ")))

    @admin.display(description=heading, ordering=field_name)
    def format_value(row: Any) -> str:
        return format_number(getattr(row, field_name), min_places=min_places)

    return format_value


def build_amount_column(field_name: str, description: str = "") -> Callable[[Any], str]:
    return build_number_column(field_name, description, min_places=2)


RUN_COUNT_LABELS = {
    "received_count": "Received",
    "changed_count": "Changed",
    "deleted_count": "Deleted",
    "error_count": "Skipped",
}
RUN_COLUMNS = (
    build_badge_column("status", "Result"),
    *(build_number_column(name, label) for name, label in RUN_COUNT_LABELS.items()),
)
