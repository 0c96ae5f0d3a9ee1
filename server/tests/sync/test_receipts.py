from decimal import Decimal
from itertools import permutations

import pytest

from routebook.erp.models import OutboxEntry
from tests.factories import DebtFactory
from tests.support.changes import apply_erp_result, update_row
from tests.support.client import download_everything
from tests.support.uploads import build_receipt

pytestmark = pytest.mark.usefixtures("debt")


def download_outstanding(phone):
    phone.download()
    return [
        str(
            Decimal(debt["amount"])
            - Decimal(debt["paid"])
            - sum(Decimal(item["amount"]) for item in debt["unpostedAllocations"])
        )
        for debt in phone.get_rows("debts")
    ]


def test_120_against_100_and_50_leaves_30(phone, seller, customer):
    DebtFactory(customer=customer, id="D2", amount="50.00")
    allocations = [{"debtId": "D1", "amount": "100.00"}, {"debtId": "D2", "amount": "20.00"}]
    phone.download()

    phone.upload_one("receipts", build_receipt("120.00", allocations=allocations))

    assert download_outstanding(phone) == ["0.00", "30.00"]
    assert download_outstanding(download_everything(seller)) == ["0.00", "30.00"]


def test_a_second_receipt_is_rejected_with_the_open_amount(phone):
    results = phone.upload(receipts=[build_receipt("80.00"), build_receipt("80.00")])

    assert [(result["status"], result["rejectionReason"]) for result in results] == [
        ("Sent", ""),
        ("Rejected", "Only 20.00 is still open on invoice F-1."),
    ]


@pytest.mark.parametrize(
    "event_names", list(permutations(["upload", "result", "paid"])), ids="-".join
)
def test_a_receipt_counts_once_in_any_order_of_events(phone, debt, event_names):
    receipt = build_receipt("80.00")
    events = {
        "upload": lambda: phone.upload_one("receipts", receipt),
        "result": lambda: apply_erp_result("receipt", receipt, "Accepted"),
        "paid": lambda: update_row(debt, paid="80.00", posted_receipt_ids=[receipt["id"]]),
    }
    phone.download()

    outstanding_amounts = []
    for name in event_names:
        events[name]()
        outstanding_amounts += download_outstanding(phone)

    assert (
        outstanding_amounts == ["100.00" if event_names[0] == "result" else "20.00"] + ["20.00"] * 2
    )
    assert phone.get_rows("receipts")[0]["status"] == "Accepted"


def test_a_rejected_receipt_reopens_the_debt(phone):
    receipt = build_receipt("80.00")
    phone.upload_one("receipts", receipt)
    phone.download()

    apply_erp_result("receipt", receipt, "Rejected", reason="Cheque unsigned")

    assert download_outstanding(phone) == ["100.00"]


def test_a_resent_receipt_does_not_count_against_itself(phone):
    receipt = build_receipt("80.00")
    phone.upload_one("receipts", receipt)
    apply_erp_result("receipt", receipt, "Rejected", reason="Cheque unsigned")

    result = phone.upload_one("receipts", build_receipt("90.00", id=receipt["id"], syncVersion=2))

    assert result["status"] == "Sent"
    assert download_outstanding(phone) == ["10.00"]


@pytest.mark.parametrize("resolution", ["voided", "handedToOffice"])
def test_a_resolved_receipt_allocates_nothing(phone, resolution):
    phone.upload_one("receipts", build_receipt("80.00", resolution=resolution))

    assert download_outstanding(phone) == ["100.00"]
    assert not OutboxEntry.objects.exists()


def test_the_same_debt_id_of_another_customer_is_unaffected(phone):
    DebtFactory(customer__id="C2", id="D1", amount="100.00")

    phone.upload_one("receipts", build_receipt("80.00"))

    assert download_outstanding(phone) == ["20.00", "100.00"]
