"""Each check returns the reason for rejecting a record, in the seller's words, or None."""

from collections.abc import Sequence

from routebook.sales.models import Incident, Order, OrderLine
from routebook.sales.totals import LineTotals, calculate_line_totals


def check_order(order: Order, *, lines: Sequence[OrderLine]) -> str | None:
    if not lines:
        return "Add at least one product to the order."
    if order.delivery_date < order.date:
        return "The delivery date is before the order date."
    if len({line.id for line in lines}) < len(lines):
        return "The same line is on the order twice. Remove it and add it again."

    line_totals = [calculate_line_totals(line) for line in lines]
    for line, totals in zip(lines, line_totals, strict=True):
        if problem := _check_line(line, totals):
            return f"{line.product_name or line.product_id}: {problem}"

    total_net = sum(totals.net for totals in line_totals)
    total_tax = sum(totals.tax for totals in line_totals)
    if (total_net, total_tax) != (order.total_net, order.total_tax):
        return (
            f"The total doesn't match the lines, which come to {total_net} plus {total_tax} tax. "
            "Open the order and save it again."
        )
    return None


def _check_line(line: OrderLine, totals: LineTotals) -> str | None:
    if line.qty <= 0:
        return "the quantity must be more than zero."
    if line.price < 0 or line.discount_value < 0:
        return "the price and the discount can't be negative."
    if not 0 <= line.tax_rate <= 1:
        return "the tax rate must be between 0% and 100%."
    if totals.net < 0:
        return "the discount is more than the line is worth."
    return None


def check_incident(incident: Incident) -> str | None:
    if incident.sold_qty < 0 or incident.delivered_qty < 0:
        return "The sold and delivered quantities can't be negative."
    return None
