from collections.abc import Collection, Iterator
from contextlib import contextmanager
from functools import partial

from django.db import connection, transaction

from routebook.revisions.models import Revision
from routebook.revisions.push import publish_changes

REVISION_LOCK_KEY = 7_001


def acquire_revision_lock() -> None:
    """Block other writers of synced rows until the current transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [REVISION_LOCK_KEY])


@contextmanager
def create_revision(*, notified_seller_codes: Collection[str] | None = None) -> Iterator[int]:
    """Open a transaction and yield the version for the synced rows that it writes.

    The lock is held until commit, so version order is commit order. Every other writer waits
    for it: keep the block short and make no network call inside it. The commit is pushed to the
    phones of notified_seller_codes, or to all phones when it is None.
    """
    with transaction.atomic():
        acquire_revision_lock()
        revision = Revision.objects.create()
        yield revision.pk
        transaction.on_commit(partial(publish_changes, notified_seller_codes), robust=True)
