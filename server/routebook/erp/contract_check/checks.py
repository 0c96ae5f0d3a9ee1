"""Checks an ERP's endpoint against docs/erp-http.md. It reads and writes no database."""

import secrets
import uuid
from collections import Counter, defaultdict
from collections.abc import Callable, Iterator
from contextlib import closing
from dataclasses import dataclass
from itertools import chain

from routebook.erp.connectors.http_connector import HttpConnector, RefusedTokenError
from routebook.erp.errors import ErpError
from routebook.erp.files import check_pdf, get_image_type
from routebook.erp.live_stock import fetch_live_stock
from routebook.erp.protocol import ChangePage, RowError
from routebook.erp.schemas import TABLE_SCHEMAS, DocumentResult, FeedRow, ProductRow
from routebook.erp.validation import format_row_key, validate_deletions, validate_page

MAX_LISTED_PROBLEMS = 20
REQUIRED_TABLES = ("sellers", "customers", "products")
# Field name -> the table whose key it holds.
REFERENCE_FIELDS = {
    "customer_id": "customers",
    "seller_code": "sellers",
    "route_id": "routes",
    "price_list_id": "priceLists",
    "family_id": "families",
    "group_id": "productGroups",
}


class ContractViolationError(Exception):
    """The endpoint answered, but not as the contract requires."""


@dataclass(frozen=True)
class CheckOutcome:
    name: str
    is_passed: bool
    detail: str


def run_check(name: str, check: Callable[[], str]) -> CheckOutcome:
    try:
        return CheckOutcome(name, True, check())
    except (ErpError, ContractViolationError) as error:
        return CheckOutcome(name, False, str(error))


def raise_problems(problems: list[str], problem_count: int) -> None:
    lines = problems[:MAX_LISTED_PROBLEMS]
    if problem_count > len(lines):
        lines.append(f"... and {problem_count - len(lines)} more.")
    if lines:
        raise ContractViolationError("\n".join(lines))


class ContractCheck:
    def __init__(self, connector: HttpConnector) -> None:
        self.connector = connector
        self.cursor = ""
        self.catalogue_version: str | None = None
        self.row_counts: Counter[str] = Counter()
        self.problems: list[str] = []
        self.problem_count = 0
        # Only the small, referenced tables are kept in memory.
        self.rows: defaultdict[str, dict[str, FeedRow]] = defaultdict(dict)
        self.references: set[tuple[str, str, str]] = set()

    def run_read_only_checks(self) -> Iterator[CheckOutcome]:
        yield run_check("A wrong token is refused", self.check_wrong_token)
        feed = run_check("The full feed can be read", self.read_full_feed)
        yield feed
        if feed.is_passed:
            yield run_check("Rows are valid", self.check_rows)
            yield run_check("References exist", self.check_references)
            yield run_check("The last cursor continues the feed", self.check_cursor)
            yield run_check("Live stock", self.check_stock)
            yield run_check("Photos", self.check_photo)
            yield run_check("PDF catalogue", self.check_catalogue)

    def check_wrong_token(self) -> str:
        with closing(HttpConnector(token=secrets.token_hex())) as connector:
            try:
                next(connector.fetch_changes(""))
            except RefusedTokenError:
                return ""
        raise ContractViolationError("GET /changes answered a wrong token; expected 401.")

    def read_full_feed(self) -> str:
        for page in self.connector.fetch_changes(""):
            self.read_page(page)
        return ", ".join(f"{count} {table}" for table, count in self.row_counts.items())

    def read_page(self, page: ChangePage) -> list[DocumentResult]:
        self.cursor = page.cursor
        self.catalogue_version = page.catalogue_version or self.catalogue_version
        results = []
        for table, row in chain(validate_page(page), validate_deletions(page)):
            if isinstance(row, RowError):
                self.problem_count += 1
                if len(self.problems) < MAX_LISTED_PROBLEMS:
                    location = f"{table} [{format_row_key(row)}] {row.field_name}".strip()
                    self.problems.append(f"{location}: {row.message}")
            elif isinstance(row, DocumentResult):
                results.append(row)
            elif type(row) is TABLE_SCHEMAS.get(table):
                self._read_row(table, row)
        return results

    def _read_row(self, table: str, row: FeedRow) -> None:
        self.row_counts[table] += 1
        if len(row.key_fields) == 1:
            self.rows[table][getattr(row, row.key_fields[0])] = row
        for name, value in row:
            if name in REFERENCE_FIELDS and value:
                self.references.add((table, REFERENCE_FIELDS[name], value))

    def check_rows(self) -> str:
        empty = [f"{table}: there is no row." for table in REQUIRED_TABLES if not self.rows[table]]
        raise_problems(empty + self.problems, len(empty) + self.problem_count)
        return ""

    def check_references(self) -> str:
        problems = [
            f"{table} refers to {key!r}, which is not in {parent}."
            for table, parent, key in sorted(self.references)
            if key not in self.rows[parent]
        ]
        raise_problems(problems, len(problems))
        return ""

    def check_cursor(self) -> str:
        pages = self.connector.fetch_changes(self.cursor)
        return f"{sum(len(rows) for page in pages for rows in page.tables.values())} rows"

    def _get_products(self) -> list[ProductRow]:
        return [row for row in self.rows["products"].values() if isinstance(row, ProductRow)]

    def check_stock(self) -> str:
        if fetch_live_stock(f"unknown-{uuid.uuid4()}") is not None:
            raise ContractViolationError("An unknown product has stock; expected 404.")
        product = next((row for row in self._get_products() if row.stock is not None), None)
        if product is None:
            return "no product in the feed has stock"
        level = fetch_live_stock(product.id)
        if level is None:
            raise ContractViolationError(f"Product {product.id} has stock in the feed but got 404.")
        return f"{level.stock} of {product.id}"

    def check_photo(self) -> str:
        product = next((row for row in self._get_products() if row.photo_version), None)
        if product is None:
            return "no product has a photoVersion"
        content = self.connector.fetch_photo(product.id)
        if content is None:
            raise ContractViolationError(f"Product {product.id} has a photoVersion but got 404.")
        return f"{get_image_type(content)} for {product.id}"

    def check_catalogue(self) -> str:
        if not self.catalogue_version:
            return "the feed has no catalogueVersion"
        content = self.connector.fetch_catalogue()
        if content is None:
            raise ContractViolationError("The feed has a catalogueVersion but the PDF got 404.")
        check_pdf(content)
        return f"{len(content)} bytes"
