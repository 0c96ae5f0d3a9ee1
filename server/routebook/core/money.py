from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")
ZERO = Decimal("0.00")


def round_amount(value: Decimal) -> Decimal:
    """Round to two places, with halves away from zero."""
    return value.quantize(CENT, rounding=ROUND_HALF_UP)
