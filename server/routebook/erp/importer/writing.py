# ruff: noqa: S608
"""Writes the staged rows that differ from the stored ones, in short revisions."""

from collections.abc import Mapping

from django.utils import timezone

from routebook.customers.models import Customer
from routebook.customers.services import update_customer_assignments
from routebook.erp.importer.sql import create_temporary_table, execute
from routebook.erp.importer.staging import Action
from routebook.erp.importer.tables import ImportedTable
from routebook.revisions.services import create_revision

# A temporary table of the rows to write or delete, numbered from 1 in `row_index`.
PENDING_TABLE = "pending_rows"
BATCH_CONDITION = "pending.row_index BETWEEN %(first_index)s AND %(last_index)s"
MIN_ANALYZED_ROW_COUNT = 500


def write_changed_rows(table: ImportedTable) -> int:
    """Insert, update and undelete. Return the number of rows that changed."""
    values = table.written_values
    compared = [name for name in values if name not in table.uncompared_columns]
    row_count = select_pending_rows(
        ", ".join(f"{value} AS {name}" for name, value in values.items()),
        f"""
        FROM {table.staged_table} staged
        LEFT JOIN {table.stored_table} stored ON {table.match_keys("staged", "stored")}
        WHERE staged.action = '{Action.WRITE}' AND (
            stored.version IS NULL
            OR {table.ownership_condition} AND (
                stored.deleted
                OR ({", ".join(f"stored.{name}" for name in compared)})
                    IS DISTINCT FROM ({", ".join(values[name] for name in compared)})
            )
        )
        """,
        {"now": timezone.now(), "today": timezone.localdate()},
    )
    inserted = (
        {name: f"pending.{name}" for name in values}
        | {name: f"%({name})s" for name in table.default_values}
        | {"version": "%(version)s", "deleted": "false"}
    )
    updated = [name for name in [*values, "version", "deleted"] if name not in table.key_columns]
    statement = f"""
        INSERT INTO {table.stored_table} AS stored ({", ".join(inserted)})
        SELECT {", ".join(inserted.values())} FROM {PENDING_TABLE} pending WHERE {BATCH_CONDITION}
        ON CONFLICT ({", ".join(table.key_columns)}) DO UPDATE
        SET {", ".join(f"{name} = excluded.{name}" for name in updated)}
        WHERE {table.ownership_condition}
    """
    written_count = write_in_batches(table, row_count, statement, table.default_values)
    # The downloads that follow a large import would be planned badly until autovacuum ran.
    if written_count >= MIN_ANALYZED_ROW_COUNT:
        execute(f"ANALYZE {table.stored_table}")
    return written_count


def select_pending_rows(
    columns: str, source: str, parameters: Mapping[str, object] | None = None
) -> int:
    """Fill PENDING_TABLE with `SELECT columns source`, and return its row count."""
    query = f"SELECT row_number() OVER () AS row_index, {columns} {source}"
    return create_temporary_table(PENDING_TABLE, query, parameters)


def update_pending_rows(table: ImportedTable, row_count: int, assignment: str) -> int:
    """Apply the SET clause `assignment` to the stored rows whose keys are pending."""
    statement = f"""
        UPDATE {table.stored_table} stored SET {assignment}, version = %(version)s
        FROM {PENDING_TABLE} pending
        WHERE {table.match_keys("pending", "stored")} AND {BATCH_CONDITION}
    """
    return write_in_batches(table, row_count, statement, {})


def write_in_batches(
    table: ImportedTable, row_count: int, statement: str, parameters: Mapping[str, object]
) -> int:
    if row_count > table.batch_size:
        execute(f"CREATE INDEX ON {PENDING_TABLE} (row_index); ANALYZE {PENDING_TABLE} (row_index)")
    written_count = 0
    for offset in range(0, row_count, table.batch_size):
        bounds = {"first_index": offset + 1, "last_index": offset + table.batch_size}
        with create_revision() as version:
            written_count += execute(statement, {**parameters, **bounds, "version": version})
            if table.model is Customer:
                update_customer_assignments(version=version, now=timezone.now())
    return written_count
