from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from django.db import connections
from django.utils import timezone

from routebook.accounts.selectors import get_company
from routebook.customers.models import Customer
from routebook.erp.errors import ErpUnavailableError
from routebook.erp.exchange import run_import
from routebook.erp.locks import Lock, LockTimeoutError, hold_lock
from routebook.erp.models import ExchangeRun, LinkState, OutboxEntry
from routebook.erp.protocol import ChangePage
from routebook.erp.tasks import purge_link_history
from tests.erp.documents import submit_order
from tests.erp.feed import import_pages, import_rows
from tests.erp.rows import build_customer

pytestmark = pytest.mark.django_db


def generate_cut_off_feed(error):
    yield ChangePage("1", tables={"customers": [build_customer()]}, snapshot_tables=["customers"])
    raise error


def test_continues_from_the_stored_cursor(erp):
    erp.create_customer("First")
    run_import()
    erp.create_customer("Second")

    assert run_import().received_count == 1


def test_another_connector_starts_from_an_empty_cursor(erp):
    erp.create_customer("First")
    LinkState.update(connector_name="csv", cursor="batch-17")

    assert run_import().received_count == 1


def test_a_cut_off_feed_changes_nothing():
    run = import_pages(generate_cut_off_feed(ErpUnavailableError("The ERP went away.")))

    assert (run.status, run.error) == ("failed", "The ERP went away.")
    assert (Customer.objects.count(), LinkState.load().cursor) == (0, "")
    assert get_company().erp_imported_at is None


def test_an_exchange_works_after_a_failed_one():
    import_pages(generate_cut_off_feed(ErpUnavailableError()))

    assert import_rows(customers=[build_customer()]).changed_count == 1


def test_a_defect_is_recorded_without_its_message():
    run = import_pages(generate_cut_off_feed(KeyError("secret")))

    assert run.error == "Unexpected KeyError; the server log has the traceback."


def test_a_missing_setting_is_recorded_as_the_failure(settings):
    settings.ERP_URL = ""

    assert run_import().error == "ERP_URL must be set to an http:// or https:// address."


def test_an_exchange_without_pages_does_not_count_as_fresh_data():
    import_pages([])

    assert get_company().erp_imported_at is None


def test_a_run_left_by_a_dead_worker_is_marked_as_failed():
    interrupted = ExchangeRun.objects.create()

    import_pages([])

    interrupted.refresh_from_db()
    assert interrupted.status == "failed"


def test_only_one_import_runs_at_a_time():
    def import_on_another_connection():
        try:
            return run_import()
        finally:
            connections.close_all()

    with hold_lock(Lock.IMPORT, timeout_seconds=0), ThreadPoolExecutor() as executor:
        error = executor.submit(import_on_another_connection).exception()

    assert isinstance(error, LockTimeoutError)


def test_the_command_sends_and_imports(erp, order):
    erp.create_customer("New customer")
    output = StringIO()

    call_command("run_erp_exchange", stdout=output)

    assert output.getvalue().splitlines() == [
        "Documents: 1 sent, 0 failed.",
        "Rows: 1 received, 1 changed, 0 deleted, 0 skipped.",
        "Files: 0 updated.",
    ]


def test_the_command_fails_with_the_reason(erp):
    with erp.interrupt_link(), pytest.raises(CommandError, match="the ERP answered 503"):
        call_command("run_erp_exchange", stdout=StringIO())


def test_purges_idle_runs_after_a_day_and_others_after_a_month():
    now = timezone.now()
    for day_count, changed_count in [(0, 0), (2, 0), (2, 5), (31, 7)]:
        started_at = now - timedelta(days=day_count)
        ExchangeRun.objects.create(
            status="succeeded", started_at=started_at, changed_count=changed_count
        )

    purge_link_history()

    assert sorted(ExchangeRun.objects.values_list("changed_count", flat=True)) == [0, 5]


def test_never_purges_an_unanswered_document(order):
    OutboxEntry.objects.filter(record_id=submit_order().id).update(state="answered")
    OutboxEntry.objects.update(created_at=timezone.now() - timedelta(days=91))

    purge_link_history()

    assert str(OutboxEntry.objects.get().record_id) == order.id
