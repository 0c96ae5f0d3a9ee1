"""Runs the importer's statements. Their identifiers come from models, never from the feed."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from django.db import connection, transaction


def execute(statement: str, parameters: Mapping[str, Any] | None = None) -> int:
    """Return the number of affected rows."""
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return int(cursor.rowcount)


def fetch_rows(statement: str, parameters: Mapping[str, Any] | None = None) -> list[Any]:
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return list(cursor.fetchall())


def create_temporary_table(
    name: str, query: str, parameters: Mapping[str, Any] | None = None
) -> int:
    """Replace the temporary table `name` by the result of `query`, and return its row count."""
    with transaction.atomic():
        # With the default 4 MB, sorts and hash joins of a large table spill to disk.
        execute("SET LOCAL work_mem = '64MB'; SET LOCAL jit = off")
        execute(f"DROP TABLE IF EXISTS pg_temp.{name}")
        return execute(f"CREATE TEMPORARY TABLE {name} AS {query}", parameters)


@contextmanager
def discard_temporary_tables() -> Iterator[None]:
    """Leave no temporary table on the connection, which returns to a pool."""
    try:
        yield
    finally:
        execute("DISCARD TEMP")
