from datetime import timedelta

import pytest
from django.utils import timezone

from routebook.customers.models import Customer, Remark
from routebook.erp.models import OutboxEntry
from routebook.receivables.models import Debt, Receipt
from routebook.revisions.models import Revision
from routebook.sales.models import Incident, Order
from routebook.sync.retention import purge_tombstones
from routebook.sync.tasks import purge_expired_tombstones
from tests.factories import (
    CustomerFactory,
    IncidentFactory,
    OrderFactory,
    ProductFactory,
    RemarkFactory,
)
from tests.support.changes import apply_erp_result, update_row
from tests.support.client import SyncClient
from tests.support.uploads import build_incident, build_order, build_receipt


def restore_database(version):
    """Lose the uploads after version. A restored sequence hands the same ids out again."""
    for model in (Order, Receipt):
        model.objects.filter(version__gt=version).delete()
    OutboxEntry.objects.all().delete()
    lost_ids = list(Revision.objects.filter(id__gt=version).values_list("id", flat=True))
    Revision.objects.filter(id__in=lost_ids).delete()
    Revision.objects.bulk_create(Revision(id=revision_id) for revision_id in lost_ids)


def purge_after_days(day_count):
    purge_tombstones(now=timezone.now() + timedelta(days=day_count))


def test_an_invalid_cursor_resets_to_a_full_download(phone, customer):
    phone.cursor = phone.fetch_page()["cursor"] + "x"

    page = phone.fetch_page()

    assert (page["reset"], page["header"]["isFull"]) == (True, True)


def test_another_users_cursor_grants_nothing(phone, other_phone, customer):
    other_phone.cursor = phone.fetch_page()["cursor"]

    page = other_phone.fetch_page()

    assert (page["reset"], page["tables"]) == (True, {})


def test_a_changed_seller_set_resets(manager, customer):
    phone = SyncClient(manager)
    phone.download()
    manager.managed_seller_codes = ["S1", "S2"]
    manager.save()

    assert phone.fetch_page()["reset"] is True


@pytest.mark.parametrize(("month_count", "expected_reset"), [(36, True), (12, False)])
def test_only_widening_the_history_window_resets(
    phone, customer, settings, month_count, expected_reset
):
    phone.download()
    settings.HISTORY_MONTHS = month_count

    assert phone.fetch_page()["reset"] is expected_reset


@pytest.mark.parametrize("mode", ["diff", "full"])
def test_a_restored_database_resets(phone, customer, mode):
    phone.upload_one("orders", build_order())
    phone.download()
    restore_database(customer.version)

    assert phone.fetch_page(mode)["reset"] is True


def test_losing_a_row_that_a_later_page_carried_resets(phone, customer, settings):
    settings.SYNC_PAGE_ROWS = 1
    kept_order = OrderFactory(customer=customer, id="0")
    phone.fetch_page()
    phone.upload_one("orders", build_order())
    phone.download()
    restore_database(kept_order.version)

    assert phone.fetch_page()["reset"] is True


def test_after_a_restore_a_booked_order_is_not_sent_to_the_erp_again(phone, customer):
    order = build_order()
    phone.upload_one("orders", order)
    restore_database(customer.version)
    apply_erp_result("order", order, "Accepted", erpNumber="SO-7", erpTotal="29.70")

    result = phone.upload_one("orders", order)

    assert (result["status"], Order.objects.get().erp_number) == ("Accepted", "SO-7")
    assert not OutboxEntry.objects.exists()


def test_after_a_restore_a_booked_receipt_skips_the_allocation_check(phone, debt):
    receipt = build_receipt("100.00")
    phone.upload_one("receipts", receipt)
    restore_database(debt.version)
    update_row(debt, deleted=True)
    apply_erp_result("receipt", receipt, "Accepted")

    assert phone.upload_one("receipts", receipt)["status"] == "Accepted"


def test_after_a_restore_an_outdated_receipt_gives_way_to_the_booked_version(phone, debt):
    outdated_receipt = build_receipt("80.00")
    booked_receipt = build_receipt("30.00", id=outdated_receipt["id"], syncVersion=2)
    apply_erp_result("receipt", booked_receipt, "Accepted")

    results = phone.upload(receipts=[outdated_receipt, booked_receipt])

    phone.download()
    assert [result["status"] for result in results] == ["Rejected", "Accepted"]
    assert phone.get_rows("debts")[0]["unpostedAllocations"][0]["amount"] == "30.00"


def test_after_a_restore_a_rejected_order_keeps_the_erps_reason(phone, customer):
    order = build_order()
    apply_erp_result("order", order, "Rejected", reason="Customer blocked")

    assert phone.upload_one("orders", order)["rejectionReason"] == "Customer blocked"


def test_after_a_restore_an_incident_that_the_erp_echoed_returns_to_its_author(phone, customer):
    incident = build_incident()
    IncidentFactory(customer=customer, id=incident["id"], seller_code="", is_open=False)
    apply_erp_result("incident", incident, "Accepted")

    phone.upload_one("incidents", incident)

    assert Incident.objects.values_list("seller_code", "status", "is_open").get() == (
        "S1",
        "Accepted",
        False,
    )


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 1), (91, 0)])
def test_a_tombstone_is_purged_after_90_days(debt, day_count, expected_count):
    update_row(debt, deleted=True)

    purge_after_days(day_count)

    assert Debt.objects.count() == expected_count


def test_a_cursor_older_than_a_purged_tombstone_resets(phone, debt):
    phone.download()
    update_row(debt, deleted=True)
    purge_after_days(91)

    (page,) = phone.download()

    assert (page["reset"], phone.get_rows("debts")) == (True, [])


def test_an_up_to_date_cursor_survives_the_purge(phone, debt):
    update_row(debt, deleted=True)
    phone.download()
    purge_after_days(91)

    assert phone.fetch_page()["reset"] is False


def test_a_deleted_remark_is_never_purged(db):
    RemarkFactory(deleted=True)

    purge_after_days(1000)

    assert Remark.objects.count() == 1


def test_a_deleted_customer_is_kept_while_a_record_refers_to_it(customer):
    OrderFactory(customer=customer)
    update_row(customer, deleted=True)
    update_row(CustomerFactory(id="C2"), deleted=True)

    purge_after_days(91)

    assert [row.id for row in Customer.objects.all()] == ["C1"]


def test_the_scheduled_task_purges(db, time_machine):
    product = ProductFactory(deleted=True)
    time_machine.move_to(timezone.now() + timedelta(days=91))

    purge_expired_tombstones()

    assert not type(product).objects.exists()
