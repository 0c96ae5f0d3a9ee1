from decimal import Decimal

import pytest

from routebook.receivables.models import ReceiptAllocation, ReceiptPayment
from routebook.receivables.rules import check_receipt
from tests.factories import DebtFactory, ReceiptFactory
from tests.support.cases import load_cases

each_shared_case = pytest.mark.parametrize("case", load_cases("paymentAllocation.json"))


def check_payment(customer, *, total, allocations, payments=None):
    return check_receipt(
        ReceiptFactory.build(customer=customer, total=Decimal(total)),
        payments=[ReceiptPayment(amount=Decimal(amount)) for amount in payments or [total]],
        allocations=[
            ReceiptAllocation(debt_id=debt_id, amount=Decimal(amount))
            for debt_id, amount in allocations
        ],
    )


def create_case_debts(customer, case):
    for debt in case["debts"]:
        DebtFactory(customer=customer, id=debt["id"], amount=debt["outstanding"])


@each_shared_case
def test_the_allocation_of_a_shared_case_is_accepted(customer, case):
    create_case_debts(customer, case)
    allocations = [(item["debtId"], item["amount"]) for item in case["expected"]]

    assert check_payment(customer, total=case["amount"], allocations=allocations) is None


@each_shared_case
def test_a_cent_more_than_a_shared_cases_debt_is_rejected(customer, case):
    create_case_debts(customer, case)
    debt = next(debt for debt in case["debts"] if debt["id"] == case["expected"][0]["debtId"])
    amount = Decimal(debt["outstanding"]) + Decimal("0.01")

    reason = check_payment(customer, total=amount, allocations=[(debt["id"], amount)])

    assert reason == f"Only {debt['outstanding']} is still open on invoice {debt['id']}."


def test_payments_of_ten_and_twenty_cents_settle_thirty(customer):
    DebtFactory(customer=customer, id="D1", amount="100.00", paid="99.70")

    reason = check_payment(
        customer, total="0.30", payments=["0.10", "0.20"], allocations=[("D1", "0.30")]
    )

    assert reason is None


@pytest.mark.parametrize(
    "debt_fields",
    [{"amount": "-30.00"}, {"paid": "100.00"}, {"deleted": True}, {"id": "D2"}],
    ids=["credit note", "paid", "absent from the snapshot", "unknown"],
)
def test_a_debt_with_nothing_open_takes_no_payment(customer, debt_fields):
    DebtFactory(customer=customer, **({"id": "D1"} | debt_fields))

    reason = check_payment(customer, total="10", allocations=[("D1", "10")])

    assert reason == "Invoice D1 has nothing left to pay."


def test_another_customers_debt_takes_no_payment(customer):
    DebtFactory(id="D1")

    reason = check_payment(customer, total="10", allocations=[("D1", "10")])

    assert reason == "Invoice D1 has nothing left to pay."


@pytest.mark.parametrize(
    ("total", "payments", "allocations", "expected_reason"),
    [
        ("0", ["0"], [], "Each payment must be more than zero."),
        ("10", ["20", "-10"], [("D1", "10")], "Each payment must be more than zero."),
        ("10", ["9"], [("D1", "10")], "The payments don't add up to the receipt's total."),
        (
            "10",
            ["10"],
            [("D1", "20"), ("D2", "-10")],
            "Each invoice on the receipt must be paid more than zero.",
        ),
        (
            "10",
            ["10"],
            [("D1", "9")],
            "The amounts paid to the invoices don't add up to the receipt's total.",
        ),
        ("120", ["120"], [("D1", "60"), ("D1", "60")], "The same invoice is on the receipt twice."),
    ],
)
def test_inconsistent_amounts_are_rejected(customer, total, payments, allocations, expected_reason):
    DebtFactory(customer=customer, id="D1")

    reason = check_payment(customer, total=total, payments=payments, allocations=allocations)

    assert reason == expected_reason
