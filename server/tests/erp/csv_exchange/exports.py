"""Writes batches as an ERP would, and reads them through the connector."""

import csv
import io
import os
from pathlib import Path

from routebook.erp.protocol import RowError
from routebook.erp.registry import open_connector
from routebook.erp.validation import format_source, validate_page

SAMPLE_DIRECTORY = Path(__file__).parents[4] / "docs" / "samples"
# 2027-01-11T06:00:00Z
FIRST_EXPORT_TIME = 1_799_647_200


class ExchangeDirectory:
    """Gives each write its own modification time, so no test depends on the clock's resolution."""

    def __init__(self, path):
        self.path = path
        self.input = path / "in"
        self.output = path / "out"
        self.next_time = FIRST_EXPORT_TIME
        (self.input / "photos").mkdir(parents=True)
        self.output.mkdir()

    def write_file(self, name, content):
        path = self.input / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        os.utime(path, (self.next_time, self.next_time))
        self.next_time += 1

    def write_manifest(self, **row_counts):
        lines = [f"{table}.csv,{count}\n" for table, count in row_counts.items()]
        self.write_file("manifest.csv", "file,rows\n" + "".join(lines))

    def export_table(self, table, content, row_count=""):
        self.write_file(f"{table}.csv", content)
        self.write_manifest(**{table: row_count})

    def read_table(self, table, content):
        """Return the valid rows of `content`, and its errors as text."""
        self.export_table(table, content)
        return read_batch()


def fetch_pages(cursor=""):
    with open_connector() as connector:
        return list(connector.fetch_changes(cursor))


def read_batch():
    outcomes = [outcome for page in fetch_pages() for _, outcome in validate_page(page)]
    errors = [outcome for outcome in outcomes if isinstance(outcome, RowError)]
    rows = [outcome for outcome in outcomes if not isinstance(outcome, RowError)]
    return rows, [f"{format_source(error)}: {error.message}" for error in errors]


def format_csv(rows, delimiter=","):
    output = io.StringIO()
    columns = dict.fromkeys(name for row in rows for name in row)
    writer = csv.DictWriter(output, columns, delimiter=delimiter)
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


def read_csv(path, delimiter=","):
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file, delimiter=delimiter))
