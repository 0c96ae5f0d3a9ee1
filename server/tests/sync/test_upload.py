import pytest
from django.db import IntegrityError

from routebook.erp.models import OutboxEntry
from routebook.revisions.models import Revision
from routebook.sales.models import Order, OrderLine
from routebook.sync.upload import storage
from tests.support.changes import apply_erp_result
from tests.support.uploads import (
    RECORD_BUILDERS,
    build_incident,
    build_line,
    build_order,
    build_remark,
    build_visit,
)

pytestmark = pytest.mark.usefixtures("debt")


def test_a_valid_order_is_sent(phone):
    order = build_order()

    assert phone.upload(orders=[order]) == [
        {
            "kind": "order",
            "id": order["id"],
            "syncVersion": 1,
            "status": "Sent",
            "rejectionReason": "",
            "isStored": True,
        }
    ]


@pytest.mark.parametrize("table_name", RECORD_BUILDERS)
def test_a_record_is_queued_for_the_erp_as_it_was_uploaded(phone, table_name):
    record = RECORD_BUILDERS[table_name]()

    phone.upload_one(table_name, record)

    assert OutboxEntry.objects.get().data == record


@pytest.mark.parametrize("table_name", RECORD_BUILDERS)
def test_a_record_downloads_as_it_was_uploaded(phone, table_name):
    record = RECORD_BUILDERS[table_name]()
    phone.upload_one(table_name, record)

    phone.download()

    (row,) = phone.get_rows(table_name)
    assert row.items() >= (record | {"status": "Sent"}).items()


@pytest.mark.parametrize("table_name", RECORD_BUILDERS)
def test_a_repeated_upload_changes_nothing(phone, table_name):
    record = RECORD_BUILDERS[table_name]()
    first_result = phone.upload_one(table_name, record)
    revision_count = Revision.objects.count()

    assert phone.upload_one(table_name, record) == first_result
    assert Revision.objects.count() == revision_count
    assert OutboxEntry.objects.count() == 1


def test_a_repeat_may_spell_the_same_values_differently(phone):
    order = build_order(createdAt="2027-01-11T09:30:00.123456Z")
    phone.upload_one("orders", order)

    repeat = order | {"totalNet": "27", "createdAt": "2027-01-11T10:30:00.123+01:00"}

    assert phone.upload_one("orders", repeat)["status"] == "Sent"


def test_a_repeat_with_a_negative_zero_is_not_a_conflict(phone):
    incident = build_incident(promoDiff="-0.00")
    phone.upload_one("incidents", incident)

    assert phone.upload_one("incidents", incident)["status"] == "Sent"


def test_a_repeat_returns_the_current_status(phone):
    order = build_order()
    phone.upload_one("orders", order)
    apply_erp_result("order", order, "Accepted", erpNumber="SO-1")

    assert phone.upload_one("orders", order)["status"] == "Accepted"


def test_the_same_version_with_other_content_is_a_conflict(phone):
    order = build_order()
    phone.upload_one("orders", order)

    result = phone.upload_one("orders", order | {"comment": "Changed"})

    assert (
        result.items() >= {"status": "Conflict", "isStored": False, "serverSyncVersion": 1}.items()
    )
    assert Order.objects.get().comment == ""


@pytest.mark.parametrize("table_name", ["orders", "receipts", "incidents"])
def test_a_higher_version_cannot_replace_a_sent_record(phone, table_name):
    record = RECORD_BUILDERS[table_name]()
    phone.upload_one(table_name, record)

    assert phone.upload_one(table_name, record | {"syncVersion": 2})["status"] == "Conflict"


def test_a_higher_version_replaces_a_rejected_order(phone):
    order = build_order()
    phone.upload_one("orders", order)
    apply_erp_result("order", order, "Rejected", reason="Product withdrawn")

    edit = order | {"syncVersion": 2, "lines": [build_line(productId="P2")]}
    result = phone.upload_one("orders", edit)

    assert (result["status"], result["rejectionReason"]) == ("Sent", "")
    assert [line.product_id for line in OrderLine.objects.all()] == ["P2"]


def test_the_invalid_middle_record_is_rejected_and_the_others_go_through(phone):
    orders = [build_order(), build_order(totalNet="1.00"), build_order()]

    results = phone.upload(orders=orders)

    assert [result["status"] for result in results] == ["Sent", "Rejected", "Sent"]
    assert OutboxEntry.objects.count() == 2


def test_a_database_error_rolls_back_only_its_own_record(phone, monkeypatch):
    orders = [build_order(), build_order(), build_order()]
    enqueue_document = storage.enqueue_document

    def fail_second_order(**document):
        if document["record_id"] == orders[1]["id"]:
            raise IntegrityError
        enqueue_document(**document)

    monkeypatch.setattr(storage, "enqueue_document", fail_second_order)

    results = phone.upload(orders=orders)

    assert [result["isStored"] for result in results] == [True, False, True]
    assert Order.objects.count() == 2


def test_an_order_that_fails_a_check_downloads_with_its_reason(phone):
    phone.upload_one("orders", build_order(deliveryDate="2027-01-10"))

    phone.download()

    (order,) = phone.get_rows("orders")
    assert order["status"] == "Rejected"
    assert order["rejectionReason"] == "The delivery date is before the order date."


def test_an_incident_with_a_negative_quantity_is_rejected(phone):
    result = phone.upload_one("incidents", build_incident(deliveredQty="-1"))

    assert result["rejectionReason"] == "The sold and delivered quantities can't be negative."


def test_a_discarded_order_is_stored_and_never_goes_to_the_erp(phone):
    result = phone.upload_one("orders", build_order(resolution="discarded"))

    assert (result["status"], result["isStored"]) == ("Rejected", True)
    assert not OutboxEntry.objects.exists()


def test_a_discarded_order_is_closed_for_good(phone):
    order = build_order(resolution="discarded")
    phone.upload_one("orders", order)

    result = phone.upload_one("orders", order | {"syncVersion": 2, "resolution": None})

    assert result["status"] == "Conflict"


def test_the_highest_version_of_a_remark_wins(phone):
    remark = build_remark()
    phone.upload_one("remarks", remark)
    phone.upload_one("remarks", remark | {"syncVersion": 3, "text": "Third"})

    result = phone.upload_one("remarks", remark | {"syncVersion": 2, "text": "Second"})

    phone.download()
    assert (result["status"], result["serverSyncVersion"]) == ("Conflict", 3)
    assert phone.get_rows("remarks")[0]["text"] == "Third"


def test_deleting_a_remark_is_final(phone):
    remark = build_remark()
    phone.upload_one("remarks", remark | {"deleted": True})

    result = phone.upload_one("remarks", remark | {"syncVersion": 2})

    assert result["rejectionReason"] == "This remark was deleted, so it can't be changed."


def test_a_planned_visit_is_accepted_without_the_erp(phone):
    assert phone.upload_one("visits", build_visit(outcome="planned"))["status"] == "Accepted"
    assert not OutboxEntry.objects.exists()


def test_text_is_stored_exactly_as_written(phone):
    text = "  Robert'); DROP TABLE orders;-- <b>100%</b> 🍺\n"
    phone.upload_one("remarks", build_remark(text=text))

    phone.download()

    assert phone.get_rows("remarks")[0]["text"] == text
