"""Reads families, groups, price lists, products and rates."""

from collections.abc import Iterator
from decimal import Decimal

from routebook.erp.connectors.tryton.categories import CategoryTree
from routebook.erp.connectors.tryton.client import (
    INCLUDE_INACTIVE,
    Domain,
    Record,
    TrytonClient,
)
from routebook.erp.connectors.tryton.cursor import Exchange
from routebook.erp.connectors.tryton.files import IMAGE_FIELDS, choose_image, format_file_version
from routebook.erp.connectors.tryton.measures import TaxTable, UnitTable, convert_float
from routebook.erp.connectors.tryton.pages import PageBuilder
from routebook.erp.connectors.tryton.prices import PriceLists, get_tax_ids
from routebook.erp.connectors.tryton.stock import (
    STOCK_FIELDS,
    build_stock_context,
    fetch_moved_product_ids,
    has_stock,
)
from routebook.erp.protocol import ChangePage, Row

FAMILIES_BRANCH = "Families"
GROUPS_BRANCH = "Groups"
PROMOTIONS_BRANCH = "Promotions"
STORAGE_BRANCH = "Storage"
DISCOUNTED_STOCK_BRANCH = "Discounted stock"

TEMPLATE_FIELDS = [
    *("active", "name", "salable", "categories", "default_uom", "sale_uom"),
    *("weight", "weight_uom", "account_category.customer_taxes_used"),
]
PRODUCT_FIELDS = [
    *("active", "code", "list_price_used", "identifiers.type", "identifiers.code"),
    *(f"template.{name}" for name in TEMPLATE_FIELDS),
    *IMAGE_FIELDS,
    *STOCK_FIELDS,
]
PRODUCT_RELATIONS = ("template", "template.images", "identifiers")
# A product that is no longer salable keeps its sale unit. It stays, inactive, to name its history.
WAS_SALABLE = ("template.sale_uom", "!=", None)


class ProductReader:
    def __init__(
        self,
        client: TrytonClient,
        exchange: Exchange,
        tree: CategoryTree,
        units: UnitTable,
        taxes: TaxTable,
    ) -> None:
        self._client = client
        self._exchange = exchange
        self._tree = tree
        self._units = units
        self._taxes = taxes
        branches = (FAMILIES_BRANCH, GROUPS_BRANCH, PROMOTIONS_BRANCH, STORAGE_BRANCH)
        self._names = {branch: tree.get_names(branch) for branch in branches}
        self._discounted_category = tree.find_branch(DISCOUNTED_STOCK_BRANCH)

    def read_pages(self) -> Iterator[ChangePage]:
        client, since = self._client, self._exchange.since
        price_lists = PriceLists(client)
        configuration = [
            self._tree.fingerprint,
            self._units.records,
            self._taxes.records,
            price_lists.fetch_fingerprint(),
            client.warehouse_id,
            # A tax can start or end at midnight without any record being written.
            self._exchange.now.date(),
        ]
        is_snapshot = self._exchange.record_digest("products", configuration)
        domain: Domain = [INCLUDE_INACTIVE, WAS_SALABLE]
        if is_snapshot or since is None:
            yield self._build_lookup_page(price_lists)
        else:
            changed_ids = client.find_modified_ids("product.product", since, PRODUCT_RELATIONS)
            domain.append(
                ("id", "in", sorted(changed_ids | fetch_moved_product_ids(client, since)))
            )
        context = build_stock_context(client)
        for products in client.search_pages("product.product", domain, PRODUCT_FIELDS, context):
            page = PageBuilder()
            page.tables["products"] = [self._build_product(product) for product in products]
            price_lists.add_rates(page, products, is_snapshot=is_snapshot)
            yield page.build()

    def _build_lookup_page(self, price_lists: PriceLists) -> ChangePage:
        names_by_table = {
            "families": self._names[FAMILIES_BRANCH],
            "productGroups": self._names[GROUPS_BRANCH],
            "priceLists": {record["id"]: record["name"] for record in price_lists.records},
        }
        tables = {
            table: [{"id": str(record_id), "name": name} for record_id, name in names.items()]
            for table, names in names_by_table.items()
        }
        return ChangePage(cursor="", tables=tables, snapshot_tables=(*tables, "products", "rates"))

    def _build_product(self, product: Record) -> Row:
        template = product["template."]
        is_stocked = has_stock(product)
        is_active = is_for_sale(product)
        units_per_pack = calculate_units_per_pack(template, self._units)
        promotion_id = self._find_category_id(template, PROMOTIONS_BRANCH)
        storage_id = self._find_category_id(template, STORAGE_BRANCH)
        barcodes = [item["code"] for item in product["identifiers."] if item["type"] == "ean"]
        price = product["list_price_used"]
        return {
            "id": str(product["id"]),
            "code": product["code"] or str(product["id"]),
            "name": template["name"],
            "familyId": self._find_category_id(template, FAMILIES_BRANCH),
            "groupId": self._find_category_id(template, GROUPS_BRANCH),
            # An active product without a price fails validation instead of selling for nothing.
            "price": price if is_active else price or 0,
            "taxRate": self._taxes.calculate_rate(get_tax_ids(product), self._exchange.now.date()),
            "unitsPerPack": units_per_pack,
            "packaging": self._units.get_name(
                template["sale_uom" if units_per_pack > 1 else "default_uom"]
            ),
            "stock": convert_float(product["quantity"]) if is_stocked else None,
            "stockAt": self._exchange.now if is_stocked else None,
            "promo": self._names[PROMOTIONS_BRANCH][promotion_id] if promotion_id else None,
            "discountedStock": (self._discounted_category or {}).get("id")
            in template["categories"],
            "barcode": barcodes[0] if barcodes else None,
            "weightKg": self._calculate_weight_kg(template),
            "storageCondition": self._names[STORAGE_BRANCH][storage_id] if storage_id else None,
            "isActive": is_active,
            "photoVersion": format_file_version(choose_image(product)),
        }

    def _find_category_id(self, template: Record, branch: str) -> int | None:
        return min(self._names[branch].keys() & template["categories"], default=None)

    def _calculate_weight_kg(self, template: Record) -> Decimal | None:
        if template["weight"] is None or template["weight_uom"] is None:
            return None
        # The kilogram is the reference of Tryton's weight units.
        return convert_float(template["weight"]) * self._units.get_factor(template["weight_uom"])


def is_for_sale(product: Record) -> bool:
    template = product["template."]
    return bool(product["active"] and template["active"] and template["salable"])


def calculate_units_per_pack(template: Record, units: UnitTable) -> int:
    """The sale unit is the pack, if it holds a whole number of default units."""
    if template["sale_uom"] is None:
        return 1
    size = units.convert(1, template["sale_uom"], template["default_uom"])
    return int(size) if size == int(size) else 1
