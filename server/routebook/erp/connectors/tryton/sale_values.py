"""Translates an order into the values of a Tryton sale."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from typing import Any

from routebook.erp.connectors.tryton.client import INCLUDE_INACTIVE, Record, TrytonClient
from routebook.erp.connectors.tryton.discounts import PROMOTION_PREFIX
from routebook.erp.connectors.tryton.measures import UnitTable
from routebook.erp.connectors.tryton.parties import require_party_id
from routebook.erp.connectors.tryton.products import calculate_units_per_pack, is_for_sale
from routebook.erp.connectors.tryton.references import format_reference, parse_record_id
from routebook.erp.connectors.tryton.results import InvalidDocumentError
from routebook.erp.protocol import Document
from routebook.sales.models import OrderLine
from routebook.sales.totals import calculate_line_totals

# What Tryton's own form fills in when the party is chosen.
PARTY_DEFAULT_FIELDS = (
    *("invoice_address", "shipment_address", "payment_term", "price_list"),
    *("invoice_method", "shipment_method"),
)
PRODUCT_FIELDS = [
    *("active", "template.active"),
    *(f"template.{name}" for name in ("salable", "default_uom", "sale_uom", "account_category")),
]
# Tryton's default for its `price_decimal` option.
PRICE_PLACES = 4


def build_sale_values(client: TrytonClient, document: Document) -> Record:
    order = document.data
    header = {
        "company": client.company["id"],
        "currency": client.company["currency"],
        "warehouse": client.warehouse_id,
        "party": require_party_id(client, order),
        "sale_date": date.fromisoformat(order["date"]),
    }
    defaults = client.call("sale.sale", "on_change", header, ["party"])
    delivery_date = order.get("deliveryDate")
    return (
        header
        | {name: defaults[name] for name in PARTY_DEFAULT_FIELDS if name in defaults}
        | {
            "reference": format_reference(document),
            "description": f"Routebook order of seller {order['sellerCode']}",
            "comment": order.get("comment", ""),
            "shipping_date": date.fromisoformat(delivery_date) if delivery_date else None,
            "lines": [("create", _build_lines(client, header, order["lines"]))],
        }
    )


def _build_lines(
    client: TrytonClient, header: Record, lines: list[Mapping[str, Any]]
) -> list[Record]:
    product_ids = [parse_record_id(line["productId"]) for line in lines]
    domain = [("id", "in", sorted(set(filter(None, product_ids)))), INCLUDE_INACTIVE]
    products = {
        item["id"]: item for item in client.search("product.product", domain, PRODUCT_FIELDS)
    }
    units = UnitTable(client)
    tax_ids_by_category: dict[int | None, list[int]] = {}
    values = []
    for sequence, (line, product_id) in enumerate(zip(lines, product_ids, strict=True), start=1):
        product = products.get(product_id)
        if product is None or not is_for_sale(product):
            name = line.get("productName") or line["productId"]
            raise InvalidDocumentError(f"{name} is not for sale in Tryton.")
        category_id = product["template."]["account_category"]
        if category_id not in tax_ids_by_category:
            tax_ids_by_category[category_id] = _fetch_tax_ids(client, header, product["id"])
        values.append(
            _convert_amounts(line, product["template."], units)
            | {
                "sequence": sequence,
                "product": product["id"],
                "taxes": [("add", tax_ids_by_category[category_id])],
                "note": _format_note(line),
            }
        )
    return values


def _fetch_tax_ids(client: TrytonClient, header: Record, product_id: int) -> list[int]:
    """Let Tryton choose the taxes, since the party's tax rule can replace the product's."""
    line = {"type": "line", "product": product_id, "sale": header}
    changes = client.call("sale.line", "on_change", line, ["sale"])
    return [tax["id"] for _, tax in changes.get("taxes", {}).get("add", [])]


def _convert_amounts(line: Mapping[str, Any], template: Record, units: UnitTable) -> Record:
    """Tryton has no discount field: the unit price is net, and the base price is the gross one."""
    quantity, price = Decimal(line["qty"]), Decimal(line["price"])
    discount = {
        "discount_type": line["discountType"],
        "discount_value": Decimal(line["discountValue"]),
    }
    net = calculate_line_totals(OrderLine(qty=quantity, price=price, tax_rate=0, **discount)).net
    unit_id = template["default_uom"]
    if line["unit"] == "pack":
        units_per_pack = calculate_units_per_pack(template, units)
        if units_per_pack > 1 and line["unitsPerPack"] == units_per_pack:
            unit_id = template["sale_uom"]
        else:
            # The pack size changed after the seller wrote the line, which keeps its own.
            quantity *= line["unitsPerPack"]
            price /= line["unitsPerPack"]
    return {
        "unit": unit_id,
        "quantity": float(quantity),
        "base_price": round(price, PRICE_PLACES),
        "unit_price": round(net / quantity, PRICE_PLACES),
    }


def _format_note(line: Mapping[str, Any]) -> str:
    promotion = f"{PROMOTION_PREFIX}{line['promo']}" if line.get("promo") else ""
    return "\n".join(filter(None, [promotion, line.get("note")]))
