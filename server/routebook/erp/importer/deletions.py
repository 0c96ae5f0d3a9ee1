# ruff: noqa: S608
"""Explicit deletions, the deletions that a snapshot implies, and their hold for approval."""

from django.db import transaction

from routebook.erp.importer.report import ImportReport
from routebook.erp.importer.sql import execute, fetch_rows
from routebook.erp.importer.staging import Action
from routebook.erp.importer.tables import IMPORTED_TABLES, ImportedTable
from routebook.erp.importer.writing import PENDING_TABLE, select_pending_rows, update_pending_rows
from routebook.erp.models import HeldRow, HeldSnapshot

HELD_TABLE = HeldRow._meta.db_table


def count_live_rows(table: ImportedTable) -> int:
    """Return the number of stored rows that a snapshot could delete."""
    statement = f"""
        SELECT count(*) FROM {table.stored_table} stored
        WHERE NOT stored.deleted AND {table.ownership_condition}
    """
    return int(fetch_rows(statement)[0][0])


def delete_listed_rows(table: ImportedTable) -> int:
    row_count = _select_live_keys(
        table,
        f"""EXISTS (
            SELECT FROM {table.staged_table} staged
            WHERE staged.action = '{Action.DELETE}' AND {table.match_keys("staged", "stored")}
        )""",
    )
    return _delete_pending_rows(table, row_count)


def delete_absent_rows(table: ImportedTable, *, stored_count: int, unidentified_count: int) -> int:
    """Delete the rows that a snapshot lacks, or hold them. `stored_count` predates the import."""
    row_count = _select_live_keys(
        table,
        f"""NOT EXISTS (
            SELECT FROM {table.staged_table} staged WHERE {table.match_keys("staged", "stored")}
        )""",
    )
    # Each invalid row without a readable key may be one of the rows that seem absent.
    if row_count <= unidentified_count:
        row_count = 0
    if row_count and table.needs_approval and table.needs_approval(row_count, stored_count):
        _hold_pending_rows(table, stored_count)
        return 0
    HeldSnapshot.objects.filter(table=table.name).delete()
    return _delete_pending_rows(table, row_count)


def release_received_rows(table: ImportedTable) -> None:
    """Withdraw from a hold the rows that the ERP has sent since."""
    snapshot = HeldSnapshot.objects.filter(table=table.name).first()
    if snapshot is None:
        return
    execute(
        f"""
        DELETE FROM {HELD_TABLE} held USING {table.staged_table} staged
        WHERE held.snapshot_id = %(snapshot_id)s AND {_match_held_key(table, "staged")}
        """,
        {"snapshot_id": snapshot.pk},
    )
    if not snapshot.rows.exists():
        snapshot.delete()


def delete_approved_rows(report: ImportReport) -> None:
    for snapshot in HeldSnapshot.objects.filter(approved_at__isnull=False):
        table = IMPORTED_TABLES[snapshot.table]
        row_count = _select_live_keys(
            table,
            f"""EXISTS (
                SELECT FROM {HELD_TABLE} held
                WHERE held.snapshot_id = {snapshot.pk} AND {_match_held_key(table, "stored")}
            )""",
        )
        report.add_count(table.name, "deleted", _delete_pending_rows(table, row_count))
        snapshot.delete()


def _select_live_keys(table: ImportedTable, condition: str) -> int:
    return select_pending_rows(
        ", ".join(f"stored.{column}" for column in table.key_columns),
        f"""
        FROM {table.stored_table} stored
        WHERE NOT stored.deleted AND {table.ownership_condition} AND {condition}
        """,
    )


def _delete_pending_rows(table: ImportedTable, row_count: int) -> int:
    return update_pending_rows(table, row_count, "deleted = true")


def _match_held_key(table: ImportedTable, alias: str) -> str:
    return " AND ".join(f"held.key ->> '{name}' = {alias}.{name}" for name in table.key_columns)


@transaction.atomic
def _hold_pending_rows(table: ImportedTable, stored_count: int) -> None:
    snapshot, _ = HeldSnapshot.objects.select_for_update().get_or_create(
        table=table.name, defaults={"stored_count": stored_count}
    )
    # An approval covers the rows that were held when it was given, and no others.
    if snapshot.approved_at:
        return
    snapshot.stored_count = stored_count
    snapshot.save(update_fields=["stored_count"])
    snapshot.rows.all().delete()
    execute(
        f"""
        INSERT INTO {HELD_TABLE} (snapshot_id, key)
        SELECT %(snapshot_id)s, to_jsonb(pending) - 'row_index' FROM {PENDING_TABLE} pending
        """,
        {"snapshot_id": snapshot.pk},
    )
