# ruff: noqa: S608
"""Collects an exchange in temporary tables, so that memory stays flat and a cut-off feed
changes nothing.
"""

from collections import Counter, defaultdict
from enum import StrEnum
from operator import attrgetter

from django.db import connection

from routebook.erp.importer.report import ImportReport
from routebook.erp.importer.sql import create_temporary_table, execute
from routebook.erp.importer.tables import IMPORTED_TABLES, ImportedTable
from routebook.erp.protocol import ChangePage, RowError
from routebook.erp.schemas import CompanyRow, DocumentResult, FeedRow
from routebook.erp.validation import parse_row_key, validate_deletions, validate_page

# 48 bits, unique among the rows of one customer. Ids are downloaded, and hashes do not compress.
DERIVED_ID_LENGTH = 12


class Action(StrEnum):
    WRITE = "write"
    DELETE = "delete"
    # An invalid row: the stored row is neither changed nor deleted by a snapshot.
    KEEP = "keep"


class StagingArea:
    def __init__(self, report: ImportReport) -> None:
        self.report = report
        self.table_names: set[str] = set()
        self.snapshot_names: set[str] = set()
        # Invalid rows whose key is invalid too, by table name.
        self.unidentified_counts: Counter[str] = Counter()
        self.cursor: str | None = None
        self.company: CompanyRow | None = None
        self.catalogue_version: str | None = None

    def get_tables(self) -> list[ImportedTable]:
        """Return the tables that this exchange mentions, parents first."""
        return [table for name, table in IMPORTED_TABLES.items() if name in self.table_names]

    def add_page(self, page: ChangePage) -> list[DocumentResult]:
        """Stage the rows of `page`, and return its valid results."""
        self.cursor = page.cursor
        if page.catalogue_version is not None:
            self.catalogue_version = page.catalogue_version
        for name in IMPORTED_TABLES.keys() & page.snapshot_tables:
            self.snapshot_names.add(name)
            self._create_table(IMPORTED_TABLES[name])

        rows: defaultdict[str, list[tuple[Action, FeedRow]]] = defaultdict(list)
        for name, outcome in validate_page(page):
            if isinstance(outcome, RowError):
                rows[name] += self._skip_row(outcome)
            else:
                rows[name].append((Action.WRITE, outcome))
        for name, outcome in validate_deletions(page):
            if isinstance(outcome, RowError):
                self.report.add_error(outcome)
            else:
                rows[name].append((Action.DELETE, outcome))

        for name in IMPORTED_TABLES.keys() & rows.keys():
            self._copy_rows(IMPORTED_TABLES[name], rows[name])
        for _, company in rows["company"]:
            self.company = CompanyRow.model_validate(company)
        self.report.add_count("results", "received", len(rows["results"]))
        return [row for _, row in rows["results"] if isinstance(row, DocumentResult)]

    def _skip_row(self, error: RowError) -> list[tuple[Action, FeedRow]]:
        self.report.add_error(error)
        if error.table not in IMPORTED_TABLES:
            return []
        key = parse_row_key(IMPORTED_TABLES[error.table].schema, error.row)
        if key is None:
            self.unidentified_counts[error.table] += 1
            return []
        return [(Action.KEEP, key)]

    def _create_table(self, table: ImportedTable) -> None:
        if table.name in self.table_names:
            return
        self.table_names.add(table.name)
        columns = ", ".join(
            f"{name} {table.get_column_type(name)}" for name in table.staged_columns
        )
        execute(
            f"CREATE TEMPORARY TABLE {table.received_table} "
            f'(arrival bigserial, action text COLLATE "C", {columns})'
        )

    def _copy_rows(self, table: ImportedTable, rows: list[tuple[Action, FeedRow]]) -> None:
        self._create_table(table)
        self.report.add_count(table.name, "received", len(rows))
        field_names = list(table.schema.model_fields)
        get_values = attrgetter(*field_names)
        statement = (
            f"COPY {table.received_table} (action, {', '.join(table.staged_columns)}) FROM STDIN"
        )
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for action, row in rows:
                if action is Action.WRITE:
                    copy.write_row(("write", *get_values(row)))
                else:
                    copy.write_row((action.value, *(getattr(row, n, None) for n in field_names)))


def select_final_rows(table: ImportedTable) -> None:
    """Fill `staged_table` with the last valid row or deletion of each key."""
    keys = ", ".join(table.key_columns)
    values = {name: name for name in table.staged_columns}
    if table.schema.identity_fields:
        values["id"] = f"coalesce(id, {_build_derived_id(table)}) AS id"
    create_temporary_table(
        table.staged_table,
        f"""
        SELECT DISTINCT ON ({keys}) *
        FROM (SELECT arrival, action, {", ".join(values.values())} FROM {table.received_table}) rows
        ORDER BY {keys}, action = '{Action.KEEP}', arrival DESC
        """,
    )
    execute(f"DROP TABLE {table.received_table}; ANALYZE {table.staged_table} ({keys}, action)")


def _build_derived_id(table: ImportedTable) -> str:
    """Amounts are not part of the id, so a corrected amount updates the row in place."""
    identity = (
        f"""jsonb_build_array({", ".join(table.schema.identity_fields)})::text COLLATE "C\""""
    )
    rank = f"row_number() OVER (PARTITION BY customer_id, id, {identity} ORDER BY arrival)"
    return f"left(md5({identity} || {rank}), {DERIVED_ID_LENGTH})"
