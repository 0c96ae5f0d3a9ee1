"""Real transactions on separate connections."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from django.db import connection, transaction

from routebook.erp.models import OutboxEntry
from routebook.erp.outbox import retry_entries
from tests.erp.documents import submit_remark
from tests.support.changes import run_on_own_connection

pytestmark = pytest.mark.django_db(transaction=True)


def retry_without_waiting():
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SET LOCAL lock_timeout = 1")
        return retry_entries(OutboxEntry.objects.all())


def test_a_retry_skips_an_entry_that_a_revision_is_closing(customer):
    """Waiting for it would deadlock with a revision that goes on to close the other entry."""
    submit_remark()
    closed_remark = submit_remark()

    with transaction.atomic(), ThreadPoolExecutor(1) as executor:
        OutboxEntry.objects.filter(record_id=closed_remark.id).update(state="answered")
        retry = executor.submit(partial(run_on_own_connection, retry_without_waiting))

        assert retry.result() == 1
