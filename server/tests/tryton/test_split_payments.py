import pytest

from routebook.erp.connectors.tryton.results import InvalidDocumentError
from routebook.erp.connectors.tryton.statement_values import split_payments

ALLOCATIONS = [{"debtId": "1", "amount": "100.00"}, {"debtId": "2", "amount": "20.00"}]


def test_a_payment_continues_on_the_debt_where_the_previous_one_ended():
    payments = [{"method": "cash", "amount": "70.00"}, {"method": "card", "amount": "50.00"}]

    parts = split_payments(payments, ALLOCATIONS)

    assert [(payment["method"], debt_id, amount) for payment, debt_id, amount in parts] == [
        ("cash", "1", 70),
        ("card", "1", 30),
        ("card", "2", 20),
    ]


def test_payments_must_equal_the_allocations():
    with pytest.raises(InvalidDocumentError, match="do not add up"):
        list(split_payments([{"method": "cash", "amount": "119.99"}], ALLOCATIONS))
