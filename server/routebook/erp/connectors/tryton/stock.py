"""Stock on hand in the warehouse of the connector's user."""

from datetime import datetime
from typing import Any

from routebook.erp.connectors.tryton.client import (
    INCLUDE_INACTIVE,
    Record,
    TrytonClient,
    build_modified_clause,
)
from routebook.erp.connectors.tryton.measures import convert_float
from routebook.erp.connectors.tryton.references import parse_record_id
from routebook.erp.protocol import StockLevel

STOCK_FIELDS = ["quantity", "template.type", "template.consumable"]


def build_stock_context(client: TrytonClient) -> dict[str, Any]:
    """Make a product's `quantity` the content of the storage zone less the assigned moves."""
    return {"locations": [client.warehouse_id], "stock_skip_warehouse": True, "stock_assign": True}


def has_stock(product: Record) -> bool:
    """Tryton reports a quantity of 0 for services and consumables, whose stock it does not keep."""
    template = product["template."]
    return template["type"] == "goods" and not template["consumable"]


def fetch_stock_level(client: TrytonClient, product_id: str) -> StockLevel | None:
    domain = [("id", "=", parse_record_id(product_id)), INCLUDE_INACTIVE]
    products = client.search("product.product", domain, STOCK_FIELDS, build_stock_context(client))
    if not products or not has_stock(products[0]):
        return None
    return StockLevel(convert_float(products[0]["quantity"]), client.session.get_server_time())


def fetch_moved_product_ids(client: TrytonClient, since: datetime) -> set[int]:
    moves = client.search("stock.move", [build_modified_clause(since)], ["product"])
    return {move["product"] for move in moves}
