"""Counts a download's rows, and reads one table's part of a page in key order."""

from dataclasses import dataclass
from typing import Any

from django.db import connection
from django.db.models import BooleanField, ExpressionWrapper, Q, QuerySet

from routebook.core.serializers import to_camel_case
from routebook.sync.download.children import add_children, select_fitting_parents
from routebook.sync.download.columns import WireRow, get_wire_columns, read_wire_rows
from routebook.sync.download.scope import DownloadScope
from routebook.sync.download.tables import TABLES, SyncedTable

# Keeps a page from reading many more parents than will fit with their children.
TYPICAL_ROWS_PER_PARENT = 5

# Columns that are read with a row and removed before it is sent.
ROW_ID = "rowId"
IS_DELETION = "isDeletion"


@dataclass(frozen=True)
class TableSlice:
    rows: list[WireRow]
    deletions: list[WireRow]
    # Counts order lines, payments and allocations too.
    used_row_count: int
    # The key to continue after. Empty when the table is complete.
    last_row_key: list[str]


def select_rows(table: SyncedTable, scope: DownloadScope) -> QuerySet[Any]:
    condition = table.match_rows(scope)
    if scope.is_full and table.match_deletions:
        condition &= ~table.match_deletions(scope)
    return table.model._default_manager.filter(condition)


def count_rows(scope: DownloadScope) -> dict[str, int]:
    """Return the row count of each table that has rows to send."""
    has_new_parents = scope.customers.new_ids or scope.price_lists.new_ids
    names = TABLES if has_new_parents else _find_changed_tables(scope.since_version)
    row_counts = {name: select_rows(TABLES[name], scope).count() for name in names}
    return {name: row_count for name, row_count in row_counts.items() if row_count}


def read_table_slice(
    table: SyncedTable, scope: DownloadScope, *, after_key: list[str], max_row_count: int
) -> TableSlice:
    limit = max_row_count // TYPICAL_ROWS_PER_PARENT + 1 if table.child_relations else max_row_count
    columns = _get_columns(table, scope)
    queryset = select_rows(table, scope).filter(_match_after_key(table.key_fields, after_key))
    # The row past the limit shows whether the table continues.
    fetched_rows = read_wire_rows(queryset.order_by(*table.key_fields)[: limit + 1], columns)
    rows = fetched_rows[:limit]
    used_row_count = len(rows)

    if table.child_relations:
        parents_by_id = {row.pop(ROW_ID): row for row in rows}
        row_counts = select_fitting_parents(table, list(parents_by_id), max_row_count)
        add_children(table, {row_id: parents_by_id[row_id] for row_id in row_counts})
        rows, used_row_count = rows[: len(row_counts)], sum(row_counts.values())

    last_row_key = list(_get_key(table, rows[-1]).values()) if len(rows) < len(fetched_rows) else []
    deletions = []
    if IS_DELETION in columns:
        deletions = [_get_key(table, row) for row in rows if row[IS_DELETION]]
        rows = [row for row in rows if not row.pop(IS_DELETION)]
    if table.add_derived_fields:
        table.add_derived_fields(rows)
    return TableSlice(rows, deletions, used_row_count, last_row_key)


def _find_changed_tables(since_version: int) -> list[str]:
    """Read the end of every version index in one query, which spares most tables their count."""
    subqueries = [
        f"(SELECT max(version) FROM {table.model._meta.db_table})"  # noqa: S608
        for table in TABLES.values()
    ]
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {', '.join(subqueries)}")
        latest_versions = zip(TABLES, cursor.fetchone(), strict=True)
    return [name for name, version in latest_versions if (version or 0) > since_version]


def _get_columns(table: SyncedTable, scope: DownloadScope) -> dict[str, Any]:
    columns = dict(get_wire_columns(table.serializer_class))
    if table.child_relations:
        columns[ROW_ID] = "pk"
    if table.match_deletions and not scope.is_full:
        columns[IS_DELETION] = ExpressionWrapper(table.match_deletions(scope), BooleanField())
    return columns


def _get_key(table: SyncedTable, row: WireRow) -> WireRow:
    return {name: row[name] for name in map(to_camel_case, table.key_fields)}


def _match_after_key(key_fields: tuple[str, ...], key: list[str]) -> Q:
    if not key:
        return Q()
    is_first_greater = Q((f"{key_fields[0]}__gt", key[0]))
    if len(key) == 1:
        return is_first_greater
    # The leading >= gives PostgreSQL a start position in the key's index.
    return Q((f"{key_fields[0]}__gte", key[0])) & (
        is_first_greater | Q((f"{key_fields[1]}__gt", key[1]))
    )
