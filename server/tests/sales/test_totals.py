from dataclasses import asdict
from decimal import Decimal

import pytest

from routebook.sales.models import OrderLine
from routebook.sales.totals import calculate_line_totals
from tests.support.cases import load_cases


@pytest.mark.parametrize("case", load_cases("lineTotals.json"))
def test_line_totals_match_the_shared_case(case):
    values = case["line"]
    line = OrderLine(
        qty=Decimal(values["qty"]),
        price=Decimal(values["price"]),
        discount_type=values["discountType"],
        discount_value=Decimal(values["discountValue"]),
        tax_rate=Decimal(values["taxRate"]),
    )

    totals = asdict(calculate_line_totals(line))

    assert {name: str(amount) for name, amount in totals.items()} == case["expected"]
