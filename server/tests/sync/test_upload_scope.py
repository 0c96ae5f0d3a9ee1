from datetime import timedelta

import pytest
from django.utils import timezone

from routebook.customers.models import Remark
from tests.factories import CustomerFactory, IncidentFactory
from tests.support.changes import apply_erp_result, update_row
from tests.support.uploads import RECORD_BUILDERS, build_incident, build_order, build_remark

pytestmark = pytest.mark.usefixtures("debt")

each_table = pytest.mark.parametrize("table_name", RECORD_BUILDERS)


def reassign(customer, *, days_ago=0):
    update_row(customer, erp_seller_code="S2", now=timezone.now() - timedelta(days=days_ago))


@each_table
def test_a_record_for_another_sellers_customer_is_refused(other_phone, table_name):
    result = other_phone.upload_one(table_name, RECORD_BUILDERS[table_name](sellerCode="S2"))

    assert (result["status"], result["isStored"]) == ("Rejected", False)


@each_table
def test_a_forged_seller_code_is_refused(phone, table_name):
    result = phone.upload_one(table_name, RECORD_BUILDERS[table_name](sellerCode="S2"))

    assert (result["status"], result["isStored"]) == ("Rejected", False)


@each_table
def test_another_users_record_id_is_refused_without_its_state(phone, other_phone, table_name):
    CustomerFactory(id="C2", erp_seller_code="S2")
    record = RECORD_BUILDERS[table_name]()
    phone.upload_one(table_name, record)

    takeover = record | {"sellerCode": "S2", "customerId": "C2", "syncVersion": 2}
    result = other_phone.upload_one(table_name, takeover)

    assert result["rejectionReason"] == f"This {table_name[:-1]} belongs to another seller."
    assert "serverSyncVersion" not in result


def test_a_seller_cannot_overwrite_an_erp_incident(phone, customer):
    incident = IncidentFactory(customer=customer, seller_code="", sync_version=0, status="Accepted")

    result = phone.upload_one("incidents", build_incident(id=incident.id))

    assert (result["status"], result["isStored"]) == ("Rejected", False)


def test_an_unknown_customer_gets_the_same_answer_as_a_foreign_one(phone):
    CustomerFactory(id="C2", erp_seller_code="S2")

    results = phone.upload(orders=[build_order(customerId="C2"), build_order(customerId="C9")])

    assert [result["rejectionReason"] for result in results] == [
        "This customer is no longer on your list. Tell your office."
    ] * 2


@pytest.mark.parametrize(("days_ago", "expected_status"), [(29, "Sent"), (31, "Rejected")])
def test_a_former_seller_may_upload_for_30_days(phone, customer, days_ago, expected_status):
    reassign(customer, days_ago=days_ago)

    assert phone.upload_one("orders", build_order())["status"] == expected_status


def test_an_order_for_a_deleted_customer_still_reaches_the_erp(phone, customer):
    update_row(customer, deleted=True)

    assert phone.upload_one("orders", build_order())["status"] == "Sent"


def test_a_repeat_is_answered_after_the_30_days(phone, customer):
    order = build_order()
    phone.upload_one("orders", order)
    reassign(customer, days_ago=31)

    assert phone.upload_one("orders", order)["isStored"] is True


def test_a_rejected_order_can_be_discarded_after_the_30_days(phone, customer):
    order = build_order()
    phone.upload_one("orders", order)
    apply_erp_result("order", order, "Rejected", reason="Blocked")
    reassign(customer, days_ago=31)

    result = phone.upload_one("orders", order | {"syncVersion": 2, "resolution": "discarded"})

    assert result["isStored"] is True


def test_the_current_seller_edits_a_remark_that_keeps_its_author(phone, other_phone, customer):
    remark = build_remark()
    phone.upload_one("remarks", remark)
    reassign(customer)

    other_phone.upload_one("remarks", remark | {"syncVersion": 2, "text": "Side door"})

    assert Remark.objects.values_list("text", "seller_code").get() == ("Side door", "S1")


def test_the_current_seller_cannot_resend_a_former_sellers_order(phone, other_phone, customer):
    order = build_order(totalNet="1.00")
    phone.upload_one("orders", order)
    reassign(customer)

    result = other_phone.upload_one("orders", order | {"syncVersion": 2, "totalNet": "27.00"})

    assert result["isStored"] is False


def test_a_record_cannot_move_to_another_customer(phone):
    CustomerFactory(id="C2", erp_seller_code="S2")
    remark = build_remark()
    phone.upload_one("remarks", remark)

    result = phone.upload_one("remarks", remark | {"syncVersion": 2, "customerId": "C2"})

    assert result["status"] == "Conflict"
