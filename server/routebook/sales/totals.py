from dataclasses import dataclass
from decimal import Decimal, localcontext

from routebook.core.money import round_amount
from routebook.sales.models import DiscountType, OrderLine

# Enough digits for the exact product of a quantity, a price, a percentage and a tax rate.
EXACT_PRECISION = 60


@dataclass(frozen=True)
class LineTotals:
    gross: Decimal
    discount: Decimal
    net: Decimal
    tax: Decimal


def calculate_line_totals(line: OrderLine) -> LineTotals:
    """Round net once, from the exact discount; the discount shown is what remains of gross."""
    with localcontext(prec=EXACT_PRECISION):
        exact_gross = line.qty * line.price
        gross = round_amount(exact_gross)
        net = round_amount(exact_gross - _calculate_exact_discount(line))
        return LineTotals(gross, gross - net, net, round_amount(net * line.tax_rate))


def _calculate_exact_discount(line: OrderLine) -> Decimal:
    if line.discount_type == DiscountType.PERCENTAGE:
        return line.qty * line.price * line.discount_value / 100
    if line.discount_type == DiscountType.UNITS:
        return line.price * line.discount_value
    return line.discount_value
