"""Rates, evaluated by Tryton because a price list is a list of formulas."""

from collections import defaultdict
from typing import Any

from routebook.erp.connectors.tryton.client import Record, TrytonClient
from routebook.erp.connectors.tryton.pages import PageBuilder


class PriceLists:
    def __init__(self, client: TrytonClient) -> None:
        self._client = client
        domain = [("company", "=", client.context["company"])]
        fields = ["name", "tax_included", "last_modified_at"]
        self.records = client.search("product.price_list", domain, fields)

    def fetch_fingerprint(self) -> list[Any]:
        """Return a value that changes whenever a list or a line is added, edited or deleted."""
        return [
            self.records,
            self._client.call("product.price_list.line", "search_count", []),
            self._client.find_latest("product.price_list.line", []),
        ]

    def add_rates(self, page: PageBuilder, products: list[Record], *, is_snapshot: bool) -> None:
        """Add each list's price for one unit of `products`, where it is not the list price."""
        list_prices = {product["id"]: product["list_price_used"] for product in products}
        for price_list in self.records:
            for priced in self._fetch_prices(price_list, products):
                key = {"priceListId": str(price_list["id"]), "productId": str(priced["id"])}
                if priced["sale_price_uom"] not in (None, list_prices[priced["id"]]):
                    page.tables["rates"].append(key | {"price": priced["sale_price_uom"]})
                elif not is_snapshot:
                    page.deletions["rates"].append(key)

    def _fetch_prices(self, price_list: Record, products: list[Record]) -> list[Record]:
        # Tryton takes the unit, and the taxes to remove from a gross price, from the context.
        groups: dict[tuple[int, tuple[int, ...]], list[int]] = defaultdict(list)
        for product in products:
            tax_ids = get_tax_ids(product) if price_list["tax_included"] else ()
            groups[product["template."]["default_uom"], tax_ids].append(product["id"])
        return [
            priced
            for (unit_id, tax_ids), product_ids in groups.items()
            for priced in self._client.read(
                "product.product",
                product_ids,
                ["sale_price_uom"],
                {"price_list": price_list["id"], "quantity": 1, "uom": unit_id, "taxes": tax_ids},
            )
        ]


def get_tax_ids(product: Record) -> tuple[int, ...]:
    category = product["template."]["account_category."]
    return tuple(category["customer_taxes_used"]) if category else ()
