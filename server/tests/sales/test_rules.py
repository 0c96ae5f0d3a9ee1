from decimal import Decimal

import pytest

from routebook.sales.rules import check_order
from tests.factories import OrderFactory, OrderLineFactory


@pytest.mark.parametrize(
    ("line_fields", "expected_reason"),
    [
        ({}, None),
        ({"qty": Decimal(0)}, "Chai: the quantity must be more than zero."),
        ({"price": Decimal(-1)}, "Chai: the price and the discount can't be negative."),
        ({"discount_value": Decimal(-1)}, "Chai: the price and the discount can't be negative."),
        ({"discount_value": Decimal(101)}, "Chai: the discount is more than the line is worth."),
        ({"tax_rate": Decimal(2)}, "Chai: the tax rate must be between 0% and 100%."),
        (
            {"qty": Decimal(4)},
            (
                "The total doesn't match the lines, which come to 36.00 plus 3.60 tax. "
                "Open the order and save it again."
            ),
        ),
    ],
)
def test_an_order_is_checked_line_by_line(line_fields, expected_reason):
    line = OrderLineFactory.build(**line_fields)

    assert check_order(line.order, lines=[line]) == expected_reason


def test_an_order_needs_a_line():
    assert check_order(OrderFactory.build(), lines=[]) == "Add at least one product to the order."


def test_a_line_id_cannot_repeat():
    line = OrderLineFactory.build()

    assert check_order(line.order, lines=[line, line]).startswith("The same line is on the order")


def test_order_totals_are_sums_of_rounded_lines():
    order = OrderFactory.build(total_net=Decimal("2.02"), total_tax=Decimal("0.20"))
    lines = OrderLineFactory.build_batch(
        2, qty=Decimal(1), price=Decimal("1.005"), discount_value=Decimal(0)
    )

    assert check_order(order, lines=lines) is None
