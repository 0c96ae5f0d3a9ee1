from collections import Counter
from datetime import UTC, datetime
from decimal import Decimal
from pathlib import Path
from typing import Any

import orjson
from django.core.exceptions import ImproperlyConfigured
from django.core.management.base import BaseCommand, CommandError, CommandParser

from routebook.erp.connectors.csv_files.batch import Batch
from routebook.erp.connectors.csv_files.batch_check import BatchCheck, FileSummary, ValidRow
from routebook.erp.connectors.csv_files.options import load_options
from routebook.erp.errors import ErpError
from routebook.erp.importer.report import MAX_LISTED_ERRORS_PER_TABLE
from routebook.erp.protocol import RowError
from routebook.erp.schemas import FeedRow
from routebook.erp.validation import format_source


class Command(BaseCommand):
    help = (
        "Validate a batch of CSV files with the ERP_CSV_* settings. Imports nothing and needs no "
        "database. Exits with status 1 if a file or a row has an error."
    )
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "directory", type=Path, metavar="DIRECTORY", help="The directory with the manifest."
        )
        parser.add_argument(
            "--print-rows", action="store_true", help="Also print each valid row as JSON."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            check = BatchCheck(Batch(options["directory"], load_options()))
            error_count = self.print_findings(check, print_rows=options["print_rows"])
        except (ImproperlyConfigured, ErpError, OSError) as error:
            raise CommandError(error) from error
        if error_count:
            raise CommandError(f"Errors: {error_count}.")
        self.stdout.write("No errors.")

    def print_findings(self, check: BatchCheck, *, print_rows: bool) -> int:
        """Return the number of errors."""
        row_error_counts: Counter[str] = Counter()
        file_error_count = 0
        for finding in check.list_findings():
            match finding:
                case ValidRow(table, row):
                    if print_rows:
                        self.stdout.write(f"{table} {format_row(row)}")
                case RowError():
                    row_error_counts[finding.table] += 1
                    if row_error_counts[finding.table] <= MAX_LISTED_ERRORS_PER_TABLE:
                        self.stderr.write(f"{format_source(finding)}: {finding.message}")
                case FileSummary():
                    self.print_summary(finding)
                case ErpError():
                    file_error_count += 1
                    self.stderr.write(str(finding))
                case _:
                    self.stdout.write(finding)
        return file_error_count + row_error_counts.total()

    def print_summary(self, summary: FileSummary) -> None:
        self.stdout.write(
            f"{summary.file_name}: {summary.valid_count} valid, {summary.skipped_count} skipped."
        )
        for note in summary.notes:
            self.stdout.write(f"  {note}")


def format_row(row: FeedRow) -> str:
    """Return JSON in which equal values read the same, however the file spelled them."""
    values = row.model_dump(by_alias=True, exclude_unset=True, warnings=False)
    for name, value in values.items():
        if isinstance(value, Decimal):
            values[name] = f"{value.normalize():f}"
        elif isinstance(value, datetime):
            values[name] = value.astimezone(UTC)
    return orjson.dumps(values).decode()
