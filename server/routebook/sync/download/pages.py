"""Builds one page of a full or differential download."""

import calendar
from dataclasses import replace
from datetime import date
from typing import Any

from django.conf import settings

from routebook.accounts.models import User
from routebook.accounts.selectors import get_company, get_seller_scope
from routebook.catalogue.selectors import get_catalogue_version
from routebook.core.database import read_snapshot
from routebook.revisions.selectors import get_latest_revision, is_history_intact
from routebook.sync.download.columns import WireRow
from routebook.sync.download.cursor import Cursor, decode_cursor, encode_cursor
from routebook.sync.download.reader import count_rows, read_table_slice
from routebook.sync.download.scope import DownloadScope, load_scope
from routebook.sync.download.serializers import DownloadHeaderSerializer
from routebook.sync.download.tables import TABLES

RowsByTable = dict[str, list[WireRow]]


def read_download_page(
    *, user: User, is_full_requested: bool, cursor_text: str, today: date
) -> dict[str, Any]:
    """Return the next page in wire form. A cursor with pending tables continues its download."""
    initial_cursor = Cursor(
        seller_codes=get_seller_scope(user), history_from=calculate_history_from(today).isoformat()
    )
    with read_snapshot():
        cursor = _decode_usable_cursor(cursor_text, initial_cursor)
        page: dict[str, Any] = {"reset": bool(cursor_text) and cursor is None}
        if cursor and cursor.pending_tables:
            cursor = _record_latest_revision(cursor)
            scope: DownloadScope | None = load_scope(cursor)
        else:
            if cursor is None or is_full_requested:
                cursor = initial_cursor
            cursor = replace(cursor, history_from=initial_cursor.history_from)
            cursor, scope, page["header"] = _start_download(user, cursor)
        cursor, tables, deletions = _read_rows(cursor, scope) if scope else (cursor, {}, {})

    has_more = bool(cursor.pending_tables)
    done = cursor.done_row_count
    # Rows written during paging make the first page's count an estimate.
    total = max(cursor.total_row_count, done + 1) if has_more else done
    return page | {
        "cursor": encode_cursor(cursor if has_more else _complete_download(cursor)),
        "hasMore": has_more,
        "progress": {"done": done, "total": total},
        "tables": tables,
        "deletions": deletions,
    }


def calculate_history_from(today: date) -> date:
    """Return the date HISTORY_MONTHS before today. Month ends clamp."""
    year, month_index = divmod(today.year * 12 + today.month - 1 - settings.HISTORY_MONTHS, 12)
    last_day = calendar.monthrange(year, month_index + 1)[1]
    return date(year, month_index + 1, min(today.day, last_day))


def _decode_usable_cursor(text: str, initial_cursor: Cursor) -> Cursor | None:
    cursor = decode_cursor(text)
    is_usable = (
        cursor is not None
        and cursor.seller_codes == initial_cursor.seller_codes
        and cursor.history_from <= initial_cursor.history_from
        and (
            cursor.revision_version == 0
            or is_history_intact(
                oldest_version=cursor.since_version or cursor.target_version,
                newest_version=cursor.revision_version,
                newest_token=cursor.revision_token,
            )
        )
    )
    return cursor if is_usable else None


def _record_latest_revision(cursor: Cursor) -> Cursor:
    revision = get_latest_revision()
    if revision is None:
        return cursor
    return replace(cursor, revision_version=revision.pk, revision_token=revision.token.hex)


def _start_download(
    user: User, cursor: Cursor
) -> tuple[Cursor, DownloadScope | None, dict[str, Any]]:
    """Fix the target version and build the header. The scope is None when nothing was written."""
    cursor = _record_latest_revision(cursor)
    cursor = replace(cursor, target_version=cursor.revision_version)
    company = get_company()
    header: dict[str, Any] = {
        "is_full": cursor.since_version == 0,
        "user": user,
        "company": company,
        "erp_imported_at": company.erp_imported_at,
        "history_from": cursor.history_from,
        "catalogue_version": get_catalogue_version(),
        "row_counts": {},
    }
    if cursor.since_version and cursor.since_version == cursor.target_version:
        return cursor, None, DownloadHeaderSerializer(header).data

    scope = load_scope(cursor)
    visible_ids_hash = scope.hash_visible_ids()
    if scope.is_full or visible_ids_hash != cursor.visible_ids_hash:
        header["visible_ids"] = scope.get_visible_ids()
    header["row_counts"] = row_counts = count_rows(scope)
    cursor = replace(
        cursor,
        visible_ids_hash=visible_ids_hash,
        pending_tables=list(row_counts),
        total_row_count=sum(row_counts.values()),
    )
    return cursor, scope, DownloadHeaderSerializer(header).data


def _read_rows(cursor: Cursor, scope: DownloadScope) -> tuple[Cursor, RowsByTable, RowsByTable]:
    tables: RowsByTable = {}
    deletions: RowsByTable = {}
    free_row_count = settings.SYNC_PAGE_ROWS
    while cursor.pending_tables and free_row_count > 0:
        name = cursor.pending_tables[0]
        table_slice = read_table_slice(
            TABLES[name], scope, after_key=cursor.last_row_key, max_row_count=free_row_count
        )
        if table_slice.rows:
            tables[name] = table_slice.rows
        if table_slice.deletions:
            deletions[name] = table_slice.deletions
        free_row_count -= table_slice.used_row_count
        row_count = len(table_slice.rows) + len(table_slice.deletions)
        cursor = replace(cursor, done_row_count=cursor.done_row_count + row_count)
        if table_slice.last_row_key:
            return replace(cursor, last_row_key=table_slice.last_row_key), tables, deletions
        cursor = replace(cursor, pending_tables=cursor.pending_tables[1:], last_row_key=[])
    return cursor, tables, deletions


def _complete_download(cursor: Cursor) -> Cursor:
    return replace(cursor, since_version=cursor.target_version, done_row_count=0, total_row_count=0)
