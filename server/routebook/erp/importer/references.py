# ruff: noqa: S608
"""The steps of an import that concern one table's relation to another."""

from routebook.customers.models import Customer
from routebook.erp.importer.report import MAX_LISTED_ERRORS_PER_TABLE, ImportReport
from routebook.erp.importer.sql import execute, fetch_rows
from routebook.erp.importer.staging import Action
from routebook.erp.importer.tables import ImportedTable
from routebook.erp.importer.writing import select_pending_rows, update_pending_rows
from routebook.erp.models import FileCopy
from routebook.erp.protocol import RowError
from routebook.revisions.services import create_revision

CUSTOMER_TABLE = Customer._meta.db_table


def reserve_skipped_customers(customers: ImportedTable) -> None:
    """Store a new but invalid customer as deleted.

    Its debts and history can then be stored, and reach the phone once its row is corrected,
    even from an ERP that never sends them again.
    """
    rows = fetch_rows(
        f"""
        SELECT id FROM {customers.staged_table} staged
        WHERE action = '{Action.KEEP}'
            AND NOT EXISTS (SELECT FROM {CUSTOMER_TABLE} WHERE id = staged.id)
        """
    )
    for offset in range(0, len(rows), customers.batch_size):
        with create_revision(notified_seller_codes=[]) as version:
            Customer.objects.bulk_create(
                Customer(id=customer_id, code=customer_id, deleted=True, version=version)
                for (customer_id,) in rows[offset : offset + customers.batch_size]
            )


def skip_orphan_rows(table: ImportedTable, report: ImportReport) -> None:
    """Report and unstage the rows whose customer the ERP has never sent."""
    rows = fetch_rows(
        f"""
        WITH orphans AS (
            DELETE FROM {table.staged_table} staged
            WHERE action = '{Action.WRITE}'
                AND NOT EXISTS (SELECT FROM {CUSTOMER_TABLE} WHERE id = staged.customer_id)
            RETURNING customer_id, id
        )
        SELECT customer_id, id, count(*) OVER () FROM orphans LIMIT {MAX_LISTED_ERRORS_PER_TABLE}
        """
    )
    for customer_id, row_id, _ in rows:
        key = {"customerId": customer_id, "id": row_id}
        report.add_error(RowError(table.name, "No customer has this id.", "customerId", key))
    if rows:
        report.add_count(table.name, "skipped", rows[0][2] - len(rows))


def update_seller_incidents(incidents: ImportedTable) -> int:
    """Of an incident that a seller recorded, the ERP decides only whether it is open."""
    row_count = select_pending_rows(
        "staged.customer_id, staged.id, staged.is_open",
        f"""
        FROM {incidents.staged_table} staged
        JOIN {incidents.stored_table} stored ON {incidents.match_keys("staged", "stored")}
        WHERE staged.action = '{Action.WRITE}'
            AND NOT ({incidents.ownership_condition})
            AND staged.is_open <> stored.is_open
        """,
    )
    return update_pending_rows(incidents, row_count, "is_open = pending.is_open")


def record_photo_versions(products: ImportedTable) -> None:
    execute(
        f"""
        INSERT INTO {FileCopy._meta.db_table} AS file_copy
            (kind, product_id, erp_version, copied_version, attempt_count, next_attempt_at,
             last_error)
        SELECT '{FileCopy.Kind.PHOTO}', id, coalesce(photo_version, ''), '', 0, 'epoch', ''
        FROM {products.staged_table} WHERE action = '{Action.WRITE}'
        ON CONFLICT (kind, product_id) DO UPDATE
        SET erp_version = excluded.erp_version, attempt_count = 0, next_attempt_at = 'epoch',
            last_error = ''
        WHERE file_copy.erp_version <> excluded.erp_version
        """
    )
