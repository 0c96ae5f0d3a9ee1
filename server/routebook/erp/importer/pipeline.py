"""Imports one exchange: stage every page, write what changed, then delete."""

from collections.abc import Iterable

from django.utils import timezone

from routebook.accounts.models import Company
from routebook.customers.services import reassign_route_customers
from routebook.erp import files
from routebook.erp.importer import deletions, references
from routebook.erp.importer.report import ImportReport
from routebook.erp.importer.sql import discard_temporary_tables
from routebook.erp.importer.staging import StagingArea, select_final_rows
from routebook.erp.importer.tables import ImportedTable
from routebook.erp.importer.writing import write_changed_rows
from routebook.erp.protocol import ChangePage
from routebook.erp.results import apply_results


def import_pages(pages: Iterable[ChangePage], report: ImportReport) -> str | None:
    """Return the cursor to store, or None if there was no page. Hold the import lock to call it.

    An interrupted import is safe to repeat, because rows are compared before they are written.
    """
    with discard_temporary_tables():
        deletions.delete_approved_rows(report)
        staging = StagingArea(report)
        for page in pages:
            # A result stands on its own, so it does not wait for the remaining pages.
            report.add_count("results", "changed", apply_results(staging.add_page(page)))

        tables = staging.get_tables()
        stored_counts = {
            table.name: deletions.count_live_rows(table)
            for table in tables
            if table.name in staging.snapshot_names
        }
        for table in tables:
            _write_table(table, report)
        for table in tables:
            deletions.release_received_rows(table)
            if table.name in staging.names_with_deletions:
                report.add_count(table.name, "deleted", deletions.delete_listed_rows(table))
            if table.name in staging.snapshot_names:
                deleted_count = deletions.delete_absent_rows(
                    table,
                    stored_count=stored_counts[table.name],
                    unidentified_count=staging.unidentified_counts[table.name],
                )
                report.add_count(table.name, "deleted", deleted_count)

    if "routes" in staging.table_names:
        reassign_route_customers(now=timezone.now())
    files.release_deleted_photos()
    if staging.catalogue_version is not None:
        files.record_catalogue_version(staging.catalogue_version)
    if staging.cursor is not None:
        company_values = staging.company.model_dump() if staging.company else {}
        Company.objects.update_or_create(
            id=Company.SINGLETON_ID, defaults={**company_values, "erp_imported_at": timezone.now()}
        )
    return staging.cursor


def _write_table(table: ImportedTable, report: ImportReport) -> None:
    select_final_rows(table)
    if table.belongs_to_customer:
        references.skip_orphan_rows(table, report)
    report.add_count(table.name, "changed", write_changed_rows(table))
    match table.name:
        case "customers":
            references.reserve_skipped_customers(table)
        case "products":
            references.record_photo_versions(table)
        case "incidents":
            report.add_count(table.name, "changed", references.update_seller_incidents(table))
