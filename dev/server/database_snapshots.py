"""Saves and restores the database in place, so the running processes keep their connections."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

from django.db import connection, transaction
from django.db.backends.utils import CursorWrapper
from psycopg.sql import SQL, Identifier

from routebook.erp.locks import Lock, hold_lock

LOCK_TIMEOUT_SECONDS = 60


@dataclass
class Snapshot:
    schema: str
    fingerprints: dict[str, tuple[int, int]]
    sequence_values: list[tuple[str, int | None]]


snapshots: list[Snapshot] = []


@contextmanager
def open_exclusive_cursor() -> Iterator[CursorWrapper]:
    """Open a transaction during which the worker exchanges nothing with the ERP."""
    with ExitStack() as stack:
        for lock in Lock:
            stack.enter_context(hold_lock(lock, timeout_seconds=LOCK_TIMEOUT_SECONDS))
        with transaction.atomic(), connection.cursor() as cursor:
            yield cursor


def read_fingerprint(cursor: CursorWrapper, table: str) -> tuple[int, int]:
    # xmin is the transaction that wrote a row, so every write changes the count or the sum.
    query = SQL("SELECT count(*), sum(xmin::text::bigint) FROM {}")
    cursor.execute(query.format(Identifier(table)))
    return cursor.fetchone()


def save_snapshot() -> int:
    schema = f"snapshot_{len(snapshots)}"
    with open_exclusive_cursor() as cursor:
        tables = connection.introspection.table_names(cursor)
        cursor.execute(SQL("CREATE SCHEMA {}").format(Identifier(schema)))
        for table in tables:
            query = SQL("CREATE UNLOGGED TABLE {} AS TABLE {}")
            cursor.execute(query.format(Identifier(schema, table), Identifier(table)))
        fingerprints = {table: read_fingerprint(cursor, table) for table in tables}
        cursor.execute("SELECT sequencename, last_value FROM pg_sequences")
        snapshots.append(Snapshot(schema, fingerprints, cursor.fetchall()))
    return len(snapshots) - 1


def restore_snapshot(snapshot_id: int) -> None:
    """Rewrite the tables that changed since the snapshot, and rewind the sequences."""
    snapshot = snapshots[snapshot_id]
    with open_exclusive_cursor() as cursor:
        for table, fingerprint in snapshot.fingerprints.items():
            if read_fingerprint(cursor, table) == fingerprint:
                continue
            query = SQL("DELETE FROM {table}; INSERT INTO {table} TABLE {copy}")
            cursor.execute(
                query.format(table=Identifier(table), copy=Identifier(snapshot.schema, table))
            )
            snapshot.fingerprints[table] = read_fingerprint(cursor, table)
        for sequence, value in snapshot.sequence_values:
            cursor.execute("SELECT setval(%s, %s, %s)", [sequence, value or 1, value is not None])
