"""Discounts, which Tryton records on the sale line as a base price above the unit price."""

from collections.abc import Iterable
from decimal import Decimal

from routebook.erp.connectors.tryton.client import Record, TrytonClient
from routebook.erp.connectors.tryton.references import parse_related_id

PROMOTION_PREFIX = "Promotion: "
DISCOUNT_FIELDS = ["base_price", "note"]


def split_reduction(
    sale_line: Record | None, quantity: Decimal, net: Decimal
) -> tuple[Decimal, Decimal]:
    """Return the discount and the promotion amount in `net`, for `quantity` of the line's unit."""
    if sale_line is None or sale_line["base_price"] is None:
        return Decimal(0), Decimal(0)
    reduction = round_like_tryton(quantity * sale_line["base_price"]) - net
    is_promotion = (sale_line["note"] or "").startswith(PROMOTION_PREFIX)
    return (Decimal(0), reduction) if is_promotion else (reduction, Decimal(0))


def round_like_tryton(amount: Decimal) -> Decimal:
    """Round half-even, so that a line without a discount shows no difference from Tryton's net."""
    return round(amount, 2)


def fetch_sale_lines(client: TrytonClient, invoice_lines: list[Record]) -> dict[int, Record]:
    """Return the sale line behind each invoice line or credit note line, by the latter's id."""
    origins = {line["id"]: line["origin"] for line in invoice_lines}
    credited_ids = _collect_ids(origins.values(), "account.invoice.line")
    credited_origins = {
        f"account.invoice.line,{line['id']}": line["origin"]
        for line in client.read("account.invoice.line", credited_ids, ["origin"])
    }
    origins = {line_id: credited_origins.get(origin, origin) for line_id, origin in origins.items()}
    sale_line_ids = _collect_ids(origins.values(), "sale.line")
    sale_lines = {
        f"sale.line,{line['id']}": line
        for line in client.read("sale.line", sale_line_ids, DISCOUNT_FIELDS)
    }
    return {
        line_id: sale_lines[origin] for line_id, origin in origins.items() if origin in sale_lines
    }


def _collect_ids(origins: Iterable[str | None], model: str) -> list[int]:
    return sorted({id_ for origin in origins if (id_ := parse_related_id(origin, model))})
