"""Session-level PostgreSQL advisory locks, which the server releases when a worker dies."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum

from django.db import OperationalError, connection, transaction
from psycopg.errors import LockNotAvailable

LOCK_NAMESPACE = 0x455250  # "ERP"


class Lock(IntEnum):
    IMPORT = 1
    DELIVERY = 2
    FILE_COPY = 3
    NOTIFICATION = 4


class LockTimeoutError(Exception):
    """Another process held the lock for the whole timeout."""


@contextmanager
def hold_lock(lock: Lock, *, timeout_seconds: float) -> Iterator[None]:
    # A lock_timeout of 0 would disable the timeout.
    timeout_milliseconds = max(1, round(timeout_seconds * 1000))
    try:
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute(f"SET LOCAL lock_timeout = {timeout_milliseconds}")
            cursor.execute("SELECT pg_advisory_lock(%s, %s)", [LOCK_NAMESPACE, lock.value])
    except OperationalError as error:
        if isinstance(error.__cause__, LockNotAvailable):
            raise LockTimeoutError(f"Another process holds the {lock.name} lock.") from error
        raise
    try:
        yield
    finally:
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_unlock(%s, %s)", [LOCK_NAMESPACE, lock.value])
