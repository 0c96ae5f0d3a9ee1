"""The outcome of orders and receipts, as the state of their sales and statements shows it."""

from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal
from typing import Any

from routebook.erp.connectors.tryton.client import Record, TrytonClient, build_modified_clause
from routebook.erp.connectors.tryton.cursor import Exchange
from routebook.erp.connectors.tryton.references import REFERENCE_PREFIX, parse_reference
from routebook.erp.protocol import ChangePage, Document
from routebook.erp.schemas import DocumentResult

MAX_REASON_LENGTH = 2000
CANCELLED_REASON = "The office cancelled it in Tryton."
CONFIRMED_SALE_STATES = {"confirmed", "processing", "done"}
INVOICED_STATES = {"awaiting payment", "partially paid", "paid"}
SALE_FIELDS = ["reference", "state", "number", "total_amount", "invoice_state"]
STATEMENT_FIELDS = ["name", "state", "total_amount", "lines.move.number"]


class InvalidDocumentError(Exception):
    """The document cannot be expressed in Tryton. The message is shown to the seller."""


def build_result(document: Document, outcome: dict[str, Any]) -> DocumentResult:
    key = {"kind": document.kind, "id": document.id, "syncVersion": document.sync_version}
    return DocumentResult.model_validate(key | outcome)


def describe_rejection(reason: str) -> dict[str, Any]:
    return {"status": "Rejected", "reason": reason[:MAX_REASON_LENGTH]}


def describe_sale(sale: Record) -> dict[str, Any] | None:
    """Return the outcome of an order, or None while its sale is neither confirmed nor cancelled."""
    if sale["state"] == "cancelled":
        return describe_rejection(CANCELLED_REASON)
    if sale["state"] not in CONFIRMED_SALE_STATES:
        return None
    return {
        "status": "Accepted",
        "erpNumber": sale["number"],
        "erpTotal": sale["total_amount"],
        "isInvoiced": sale["state"] == "done" or sale["invoice_state"] in INVOICED_STATES,
    }


def describe_statements(statements: list[Record]) -> dict[str, Any] | None:
    """Return the outcome of a receipt, or None until all its statements are posted or cancelled."""
    states = {statement["state"] for statement in statements}
    if states == {"cancelled"}:
        return describe_rejection(CANCELLED_REASON)
    if not states <= {"posted", "cancelled"}:
        return None
    posted = [statement for statement in statements if statement["state"] == "posted"]
    return {
        "status": "Accepted",
        # A statement has no number, so the receipt takes that of its first account move.
        "erpNumber": posted[0]["lines."][0]["move."]["number"],
        "erpTotal": sum((statement["total_amount"] for statement in posted), Decimal(0)),
    }


def read_results(client: TrytonClient, exchange: Exchange) -> Iterator[ChangePage]:
    since = exchange.get_earliest_unread_time()
    domain = [("company", "=", client.context["company"]), build_modified_clause(since)]

    sale_domain = [*domain, ("reference", "like", f"{REFERENCE_PREFIX}%")]
    for sales in client.search_pages("sale.sale", sale_domain, SALE_FIELDS):
        yield _build_page("order", [(sale["reference"], describe_sale(sale)) for sale in sales])

    statement_domain = [*domain, ("name", "like", f"{REFERENCE_PREFIX}%")]
    for changed in client.search_pages("account.statement", statement_domain, ["name"]):
        # A receipt has one statement for each payment method, changed or not.
        names = sorted({statement["name"] for statement in changed})
        groups = defaultdict(list)
        for item in client.search("account.statement", [("name", "in", names)], STATEMENT_FIELDS):
            groups[item["name"]].append(item)
        outcomes = [(name, describe_statements(group)) for name, group in groups.items()]
        yield _build_page("receipt", outcomes)


def _build_page(kind: str, outcomes: list[tuple[str, dict[str, Any] | None]]) -> ChangePage:
    results = [
        {"kind": kind, "id": reference.id, "syncVersion": reference.sync_version} | outcome
        for text, outcome in outcomes
        if outcome and (reference := parse_reference(text))
    ]
    return ChangePage(cursor="", results=results)
