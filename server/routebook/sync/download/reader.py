"""Reads one table's part of a page, in key order."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from typing import Any

from django.db.models import BooleanField, Count, ExpressionWrapper, Q, QuerySet, Value

from routebook.core.serializers import to_camel_case
from routebook.sync.download.columns import get_wire_columns
from routebook.sync.download.scope import DownloadScope
from routebook.sync.download.tables import SyncedTable, WireRow

# An estimate that keeps a page from reading many more parents than will fit with their children.
TYPICAL_CHILD_COUNT = 5


@dataclass(frozen=True)
class TableSlice:
    rows: list[WireRow]
    deletions: list[WireRow]
    # Counts order lines, payments and allocations too.
    used_row_count: int
    # The key to continue after, or None when the table is complete.
    last_row_key: list[str] | None


def select_rows(table: SyncedTable, scope: DownloadScope) -> QuerySet[Any]:
    condition = table.match_rows(scope)
    if scope.is_full and table.match_deletions:
        condition &= ~table.match_deletions(scope)
    return table.model._default_manager.filter(condition)


def read_table_slice(
    table: SyncedTable, scope: DownloadScope, *, after_key: list[str], max_row_count: int
) -> TableSlice:
    """Read up to max_row_count rows. The first row is always read whole, so paging advances."""
    columns = get_wire_columns(table.serializer_class)
    key_names = [to_camel_case(name) for name in table.key_fields]
    queryset = select_rows(table, scope).filter(_match_after_key(table.key_fields, after_key))
    limit = max_row_count // TYPICAL_CHILD_COUNT + 1 if table.child_relations else max_row_count
    # Each tuple ends with two columns that the wire row omits.
    extra_columns = ["pk", _build_deletion_flag(table, scope)]
    values = list(
        queryset.order_by(*table.key_fields).values_list(*columns.values(), *extra_columns)[
            : limit + 1
        ]
    )

    fetched_row_count = len(values)
    values = values[:limit]
    used_row_count = len(values)
    if table.child_relations:
        parent_count, used_row_count = _fit_parents(
            table, [row[-2] for row in values], max_row_count
        )
        values = values[:parent_count]

    names = list(columns)
    rows = [dict(zip(names, row, strict=False)) for row in values]
    last_row_key = [rows[-1][name] for name in key_names] if fetched_row_count > len(rows) else None
    for relation in table.child_relations:
        _add_children(
            table, relation, {row[-2]: parent for row, parent in zip(values, rows, strict=True)}
        )
    deletions = [
        {name: row[name] for name in key_names}
        for row, value in zip(rows, values, strict=True)
        if value[-1]
    ]
    if deletions:
        rows = [row for row, value in zip(rows, values, strict=True) if not value[-1]]
    if table.add_derived_fields:
        table.add_derived_fields(rows)
    return TableSlice(rows, deletions, used_row_count, last_row_key)


def _match_after_key(key_fields: tuple[str, ...], key: list[str]) -> Q:
    if not key:
        return Q()
    if len(key) == 1:
        return Q((f"{key_fields[0]}__gt", key[0]))
    # The leading >= gives PostgreSQL a start position in the key's index.
    return Q((f"{key_fields[0]}__gte", key[0])) & (
        Q((f"{key_fields[0]}__gt", key[0])) | Q((f"{key_fields[1]}__gt", key[1]))
    )


def _build_deletion_flag(table: SyncedTable, scope: DownloadScope) -> Any:
    if table.match_deletions is None:
        return Value(False)
    return ExpressionWrapper(table.match_deletions(scope), output_field=BooleanField())


def _select_children(
    table: SyncedTable, relation: str, parent_ids: Any
) -> tuple[QuerySet[Any], str]:
    foreign_key = getattr(table.model, relation).field
    children = foreign_key.model.objects.filter(Q((f"{foreign_key.attname}__in", parent_ids)))
    return children, foreign_key.attname


def _fit_parents(table: SyncedTable, parent_ids: list[int], max_row_count: int) -> tuple[int, int]:
    """Return how many leading parents fit in max_row_count with their children, and their size."""
    child_counts: Counter[int] = Counter()
    for relation in table.child_relations:
        children, parent_field = _select_children(table, relation, parent_ids)
        child_counts.update(dict(children.values_list(parent_field).annotate(Count("pk"))))
    row_count = 0
    for index, parent_id in enumerate(parent_ids):
        size = 1 + child_counts[parent_id]
        if index > 0 and row_count + size > max_row_count:
            return index, max_row_count
        row_count += size
    return len(parent_ids), row_count


def _add_children(table: SyncedTable, relation: str, parents: dict[int, WireRow]) -> None:
    columns = get_wire_columns(type(table.serializer_class._declared_fields[relation].child))
    children, parent_field = _select_children(table, relation, list(parents))
    rows_by_parent = defaultdict(list)
    for row in children.values_list(*columns.values(), parent_field):
        rows_by_parent[row[-1]].append(dict(zip(columns, row, strict=False)))
    for parent_id, parent in parents.items():
        parent[relation] = rows_by_parent[parent_id]
