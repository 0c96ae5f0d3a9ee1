# ruff: noqa: S608
"""Collects an exchange in temporary tables, so that memory stays flat and a cut-off feed
changes nothing.
"""

from collections import Counter
from collections.abc import Iterable
from enum import StrEnum
from itertools import groupby
from operator import attrgetter, itemgetter

from django.db import connection

from routebook.erp.importer.report import ImportReport
from routebook.erp.importer.sql import create_temporary_table, execute, fetch_column_types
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
        self.names_with_deletions: set[str] = set()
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

        results = []
        for name, items in groupby(validate_page(page), key=itemgetter(0)):
            outcomes = map(itemgetter(1), items)
            if name in IMPORTED_TABLES:
                self._copy_rows(IMPORTED_TABLES[name], Action.WRITE, outcomes)
                continue
            for outcome in outcomes:
                if isinstance(outcome, RowError):
                    self.report.add_error(outcome)
                elif isinstance(outcome, CompanyRow):
                    self.company = outcome
                elif isinstance(outcome, DocumentResult):
                    results.append(outcome)
        for name, items in groupby(validate_deletions(page), key=itemgetter(0)):
            self.names_with_deletions.add(name)
            self._copy_rows(IMPORTED_TABLES[name], Action.DELETE, map(itemgetter(1), items))
        self.report.add_count("results", "received", len(results))
        return results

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

    def _copy_rows(
        self, table: ImportedTable, action: Action, outcomes: Iterable[FeedRow | RowError]
    ) -> None:
        """Stream each row to PostgreSQL as it is validated, so the two work in parallel."""
        self._create_table(table)
        field_names = list(table.schema.model_fields)
        get_values = attrgetter(*field_names)
        columns = ", ".join(table.staged_columns)
        statement = f"COPY {table.received_table} (action, {columns}) FROM STDIN"
        column_types = fetch_column_types(f"SELECT action, {columns} FROM {table.received_table}")
        action_name = action.value
        row_count = 0
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            # Without the types, psycopg looks up an adapter for every value.
            copy.set_types(column_types)
            for outcome in outcomes:
                row_count += 1
                if type(outcome) is table.schema:
                    copy.write_row((action_name, *get_values(outcome)))
                elif isinstance(outcome, FeedRow):
                    copy.write_row((action_name, *_get_key_values(outcome, field_names)))
                elif key := self._skip_row(table, action, outcome):
                    copy.write_row((Action.KEEP.value, *_get_key_values(key, field_names)))
        self.report.add_count(table.name, "received", row_count)

    def _skip_row(self, table: ImportedTable, action: Action, error: RowError) -> FeedRow | None:
        """Report `error`, and return the key of the stored row that a snapshot must keep."""
        self.report.add_error(error)
        if action is Action.DELETE:
            return None
        key = parse_row_key(table.schema, error.row)
        if key is None:
            self.unidentified_counts[table.name] += 1
        return key


def _get_key_values(key: FeedRow, field_names: list[str]) -> list[object]:
    return [getattr(key, name, None) for name in field_names]


def select_final_rows(table: ImportedTable) -> None:
    """Fill `staged_table` with the last valid row or deletion of each key."""
    keys = ", ".join(table.key_columns)
    columns = ["action", *table.staged_columns]
    query = f"""(
        SELECT DISTINCT ON ({keys}) {", ".join(columns)} FROM {table.received_table}
        WHERE ({keys}) IS NOT NULL
        ORDER BY {keys}, action = '{Action.KEEP}', arrival DESC
    )"""
    if table.schema.identity_fields:
        values = [_build_derived_id(table) if name == "id" else name for name in columns]
        query += (
            f" UNION ALL SELECT {', '.join(values)} FROM {table.received_table} WHERE id IS NULL"
        )
    create_temporary_table(table.staged_table, query, analyzed_columns=f"action, {keys}")
    execute(f"DROP TABLE {table.received_table}")


def _build_derived_id(table: ImportedTable) -> str:
    """Amounts are not part of the id, so a corrected amount updates the row in place."""
    identity = ", ".join(table.schema.identity_fields)
    rank = f"row_number() OVER (PARTITION BY customer_id, {identity} ORDER BY arrival)"
    # Hash partitioning relies on this function, so it is stable, and it is much faster than md5.
    row_hash = f"hashtextextended(ROW({identity}, {rank})::text, 0)"
    return f"right(to_hex({row_hash}), {DERIVED_ID_LENGTH})"
