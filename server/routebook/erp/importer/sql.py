"""Runs the importer's statements. Their identifiers come from models, never from the feed."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from django.db import connection, transaction

# With the default work_mem, large sorts and hash joins spill to disk. A temporary table needs no
# durable commit, and a small sample tells the planner enough about it.
TEMPORARY_TABLE_SETTINGS = """
    SET LOCAL work_mem = '64MB';
    SET LOCAL jit = off;
    SET LOCAL synchronous_commit = off;
    SET LOCAL default_statistics_target = 10
"""


def execute(statement: str, parameters: Mapping[str, Any] | None = None) -> int:
    """Return the number of affected rows."""
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return int(cursor.rowcount)


def fetch_rows(statement: str, parameters: Mapping[str, Any] | None = None) -> list[Any]:
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return list(cursor.fetchall())


def fetch_column_types(query: str) -> list[int]:
    """Return the type OID of each column of `query`."""
    with connection.cursor() as cursor:
        cursor.execute(f"{query} LIMIT 0")
        return [column.type_code for column in cursor.description]


def create_temporary_table(
    name: str,
    query: str,
    parameters: Mapping[str, Any] | None = None,
    *,
    analyzed_columns: str = "",
) -> int:
    """Replace the temporary table `name` by the result of `query`, and return its row count."""
    with transaction.atomic():
        execute(f"{TEMPORARY_TABLE_SETTINGS}; DROP TABLE IF EXISTS pg_temp.{name}")
        row_count = execute(f"CREATE TEMPORARY TABLE {name} AS {query}", parameters)
        # Autovacuum cannot see a temporary table, and a join on it needs statistics.
        if analyzed_columns:
            execute(f"ANALYZE {name} ({analyzed_columns})")
    return row_count


@contextmanager
def discard_temporary_tables() -> Iterator[None]:
    """Leave no temporary table on the connection, which returns to a pool."""
    try:
        yield
    finally:
        execute("DISCARD TEMP")
