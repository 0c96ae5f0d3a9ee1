"""Order lines, payments and allocations, which download inside their parent row."""

from collections import Counter
from typing import Any

from django.db.models import Count, QuerySet

from routebook.sync.download.columns import WireRow, get_wire_columns, read_wire_rows
from routebook.sync.download.tables import SyncedTable


def select_fitting_parents(
    table: SyncedTable, parent_ids: list[int], max_row_count: int
) -> dict[int, int]:
    """Return the row count, children included, of the leading parents that fit max_row_count.

    The first parent is taken whatever its size, so that paging always advances.
    """
    row_counts = Counter(parent_ids)
    for relation in table.child_relations:
        children, parent_field = _select_children(table, relation, parent_ids)
        row_counts.update(dict(children.values_list(parent_field).annotate(Count("pk"))))

    fitting_parents: dict[int, int] = {}
    free_row_count = max_row_count
    for parent_id in parent_ids:
        free_row_count -= row_counts[parent_id]
        if fitting_parents and free_row_count < 0:
            break
        fitting_parents[parent_id] = row_counts[parent_id]
    return fitting_parents


def add_children(table: SyncedTable, parents_by_id: dict[int, WireRow]) -> None:
    for relation, serializer_class in table.child_relations.items():
        for parent in parents_by_id.values():
            parent[relation] = []
        children, parent_field = _select_children(table, relation, list(parents_by_id))
        columns = get_wire_columns(serializer_class) | {parent_field: parent_field}
        for child in read_wire_rows(children, columns):
            parents_by_id[child.pop(parent_field)][relation].append(child)


def _select_children(
    table: SyncedTable, relation: str, parent_ids: list[int]
) -> tuple[QuerySet[Any], str]:
    foreign_key = getattr(table.model, relation).field
    children = foreign_key.model.objects.filter(**{f"{foreign_key.attname}__in": parent_ids})
    return children, foreign_key.attname
