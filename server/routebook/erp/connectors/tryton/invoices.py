"""Reads debts, invoice lines and sales history from customer invoices."""

from collections.abc import Iterator
from datetime import datetime
from decimal import Decimal

from routebook.erp.connectors.tryton.categories import CategoryTree
from routebook.erp.connectors.tryton.client import (
    Domain,
    Record,
    TrytonClient,
    build_modified_clause,
)
from routebook.erp.connectors.tryton.cursor import Exchange
from routebook.erp.connectors.tryton.debts import fetch_debts
from routebook.erp.connectors.tryton.discounts import (
    fetch_sale_lines,
    round_like_tryton,
    split_reduction,
)
from routebook.erp.connectors.tryton.measures import TaxTable, UnitTable, convert_float
from routebook.erp.connectors.tryton.pages import PageBuilder
from routebook.erp.connectors.tryton.references import parse_related_id
from routebook.erp.connectors.tryton.territory import Territory
from routebook.erp.protocol import ChangePage

PACKAGING_BRANCH = "Returnable packaging"
POSTED_STATES = ["posted", "paid"]
INVOICES_PER_PAGE = 200
LINE_FIELDS = [
    *("quantity", "unit", "unit_price", "amount", "taxes", "description", "origin"),
    *(f"product.template.{name}" for name in ("name", "default_uom", "categories")),
]
INVOICE_FIELDS = [
    *("number", "party", "state", "invoice_date", "tax_amount"),
    *(f"line_lines.{name}" for name in LINE_FIELDS),
]


def get_invoice_domain(client: TrytonClient) -> Domain:
    return [*client.get_company_domain(), ("type", "=", "out")]


class InvoiceReader:
    def __init__(
        self,
        client: TrytonClient,
        exchange: Exchange,
        product_tree: CategoryTree,
        units: UnitTable,
        taxes: TaxTable,
    ) -> None:
        self._client = client
        self._exchange = exchange
        self._units = units
        self._taxes = taxes
        self._packaging_category_id = (product_tree.find_branch(PACKAGING_BRANCH) or {}).get("id")

    def read_pages(self, territory: Territory) -> Iterator[ChangePage]:
        since = self._exchange.since
        is_relevant = [
            "OR",
            ("state", "=", "posted"),
            [("state", "=", "paid"), ("invoice_date", ">=", self._exchange.history_from)],
        ]
        domain = [
            *get_invoice_domain(self._client),
            ("party", "where", territory.get_customer_domain()),
        ]
        if since is None:
            yield ChangePage(cursor="", snapshot_tables=("debts", "invoiceLines", "saleHistory"))
            domain.append(is_relevant)
        else:
            is_reassigned = ("party", "where", territory.get_reassigned_domain(since))
            domain.append(("state", "in", [*POSTED_STATES, "cancelled"]))
            domain.append(["OR", self._build_changed_domain(since), [is_reassigned, is_relevant]])
        pages = self._client.search_pages(
            "account.invoice", domain, INVOICE_FIELDS, page_size=INVOICES_PER_PAGE
        )
        for invoices in pages:
            yield self._build_page(invoices)

    def _build_changed_domain(self, since: datetime) -> Domain:
        # Cancelling a statement removes its payments without writing to their invoices.
        domain = [("statement.state", "in", ["cancelled", "draft"])]
        lines = self._client.search(
            "account.statement.line",
            [*domain, build_modified_clause(since, "statement")],
            ["related_to"],
        )
        invoice_ids = {parse_related_id(line["related_to"], "account.invoice") for line in lines}
        return ["OR", build_modified_clause(since), ("id", "in", sorted(filter(None, invoice_ids)))]

    def _build_page(self, invoices: list[Record]) -> ChangePage:
        open_ids = [invoice["id"] for invoice in invoices if invoice["state"] == "posted"]
        debts = fetch_debts(self._client, open_ids)
        sale_lines = fetch_sale_lines(
            self._client, [line for invoice in invoices for line in invoice["line_lines."]]
        )
        page = PageBuilder()
        for invoice in invoices:
            is_open = invoice["id"] in debts
            if is_open:
                page.tables["debts"].append(debts[invoice["id"]])
            else:
                self._add_deletion(page, "debts", _build_key(invoice, invoice))
            for line, tax in zip(invoice["line_lines."], self._split_tax(invoice), strict=True):
                self._add_line(page, invoice, line | {"tax": tax}, sale_lines, is_open=is_open)
        return page.build()

    def _add_line(
        self,
        page: PageBuilder,
        invoice: Record,
        line: Record,
        sale_lines: dict[int, Record],
        *,
        is_open: bool,
    ) -> None:
        key = _build_key(invoice, line)
        template = line["product."]["template."] if line["product."] else None
        unit_size = Decimal(1)
        if template and line["unit"]:
            unit_size = self._units.convert(1, line["unit"], template["default_uom"])
        quantity = convert_float(line["quantity"])
        row: Record = key | {
            "productId": str(line["product."]["id"]) if template else None,
            "qty": quantity * unit_size,
            "net": line["amount"],
            "tax": line["tax"],
        }
        if is_open:
            description = template["name"] if template else line["description"]
            price = line["unit_price"] / unit_size
            page.tables["invoiceLines"].append(
                row | {"invoiceNo": invoice["number"], "description": description, "price": price}
            )
        else:
            self._add_deletion(page, "invoiceLines", key)
        if template is None:
            return
        if invoice["state"] == "cancelled":
            self._add_deletion(page, "saleHistory", key)
        elif invoice["invoice_date"] >= self._exchange.history_from:
            discount, promotion = split_reduction(
                sale_lines.get(line["id"]), quantity, line["amount"]
            )
            is_packaging = self._packaging_category_id in template["categories"]
            page.tables["saleHistory"].append(
                row
                | {
                    "date": invoice["invoice_date"],
                    "kind": "packaging" if is_packaging else "sale",
                    "discount": discount,
                    "promoAmount": promotion,
                }
            )

    def _add_deletion(self, page: PageBuilder, table: str, key: Record) -> None:
        # A snapshot deletes by omission.
        if self._exchange.since is not None:
            page.deletions[table].append(key)

    def _split_tax(self, invoice: Record) -> list[Decimal]:
        """Tryton rounds tax per invoice. The line with the most tax absorbs the difference."""
        tax_date = invoice["invoice_date"] or self._exchange.now.date()
        amounts = [
            round_like_tryton(
                line["amount"] * self._taxes.calculate_rate(line["taxes"], tax_date)
                + convert_float(line["quantity"])
                * self._taxes.calculate_fixed_amount(line["taxes"], tax_date)
            )
            for line in invoice["line_lines."]
        ]
        if amounts:
            amounts[amounts.index(max(amounts, key=abs))] += invoice["tax_amount"] - sum(amounts)
        return amounts


def _build_key(invoice: Record, record: Record) -> Record:
    return {"customerId": str(invoice["party"]), "id": str(record["id"])}
