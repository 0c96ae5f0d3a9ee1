"""Reads incidents: sale lines whose delivered quantity differs from the quantity sold."""

from collections.abc import Iterator
from decimal import Decimal

from routebook.erp.connectors.tryton.client import (
    Domain,
    Record,
    TrytonClient,
    build_modified_clause,
)
from routebook.erp.connectors.tryton.cursor import Exchange
from routebook.erp.connectors.tryton.discounts import (
    DISCOUNT_FIELDS,
    round_like_tryton,
    split_reduction,
)
from routebook.erp.connectors.tryton.measures import UnitTable, convert_float
from routebook.erp.connectors.tryton.pages import PageBuilder
from routebook.erp.connectors.tryton.references import parse_reference
from routebook.erp.connectors.tryton.territory import Territory
from routebook.erp.protocol import ChangePage

INCOMPLETE_SHIPMENT_STATES = ["partially shipped", "exception"]
SALE_LINE_FIELDS = [
    *DISCOUNT_FIELDS,
    *("quantity", "unit", "unit_price", "moves_ignored", "moves_recreated"),
    "product.template.default_uom",
    *(f"sale.{name}" for name in ("party", "number", "reference", "sale_date")),
    *(f"moves.{name}" for name in ("state", "quantity", "unit", "effective_date")),
]


def read_deliveries(
    client: TrytonClient, exchange: Exchange, territory: Territory, units: UnitTable
) -> Iterator[ChangePage]:
    if exchange.since is None:
        yield ChangePage(cursor="", snapshot_tables=("incidents",))
    domain = _build_domain(client, exchange, territory)
    for lines in client.search_pages("sale.line", domain, SALE_LINE_FIELDS):
        page = PageBuilder()
        for line in lines:
            key = {"customerId": str(line["sale."]["party"]), "id": str(line["id"])}
            if incident := _build_incident(line, units):
                page.tables["incidents"].append(key | incident)
            elif exchange.since is not None:
                page.deletions["incidents"].append(key)
        yield page.build()


def _build_domain(client: TrytonClient, exchange: Exchange, territory: Territory) -> Domain:
    sale_domain = [
        *client.get_company_domain(),
        ("party", "where", territory.get_customer_domain()),
        ("shipment_state", "in", [*INCOMPLETE_SHIPMENT_STATES, "sent", "none"]),
        ("state", "in", ["processing", "done"]),
    ]
    is_recent_or_incomplete = [
        "OR",
        ("sale.sale_date", ">=", exchange.recent_from.date()),
        ("sale.shipment_state", "in", INCOMPLETE_SHIPMENT_STATES),
    ]
    domain = [("sale", "where", sale_domain), ("product", "!=", None), ("quantity", ">", 0)]
    if exchange.since is None:
        return [*domain, is_recent_or_incomplete]
    is_reassigned = ("sale.party", "where", territory.get_reassigned_domain(exchange.since))
    is_changed = [
        "OR",
        build_modified_clause(exchange.since, "sale"),
        build_modified_clause(exchange.since, "moves"),
        [is_reassigned, is_recent_or_incomplete],
    ]
    return [*domain, is_changed]


def _build_incident(line: Record, units: UnitTable) -> Record | None:
    sale, moves = line["sale."], line["moves."]
    done_moves = [move for move in moves if move["state"] == "done"]
    sold = convert_float(line["quantity"])
    delivered = sum(
        (units.convert(move["quantity"], move["unit"], line["unit"]) for move in done_moves),
        Decimal(0),
    )
    unit_size = units.convert(1, line["unit"], line["product."]["template."]["default_uom"])
    difference = delivered - sold
    if not moves or not round(difference * unit_size, 3):
        return None
    amount_difference = round_like_tryton(difference * line["unit_price"])
    discount, promotion = split_reduction(line, difference, amount_difference)
    note, is_open = _describe_remainder(line, difference)
    reference = parse_reference(sale["reference"] or "")
    return {
        "orderId": reference.id if reference else sale["number"],
        "productId": str(line["product."]["id"]),
        "date": max((move["effective_date"] for move in done_moves), default=sale["sale_date"]),
        "soldQty": sold * unit_size,
        "deliveredQty": delivered * unit_size,
        "amountDiff": amount_difference,
        "promoDiff": promotion,
        "discountDiff": discount,
        "note": note,
        "isOpen": is_open,
    }


def _describe_remainder(line: Record, difference: Decimal) -> tuple[str, bool]:
    """Return the text for the seller, and whether the office still has something to do."""
    if difference > 0:
        return "More was delivered than sold.", False
    handled_ids = {*line["moves_ignored"], *line["moves_recreated"]}
    states = {move["state"] for move in line["moves."] if move["id"] not in handled_ids}
    if "cancelled" in states:
        return "The delivery was cancelled.", True
    if states - {"done"}:
        return "The rest is still to be delivered.", True
    return "The rest will not be delivered.", False
