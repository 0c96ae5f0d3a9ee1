"""Books an order as one confirmed sale.

Creating, quoting and confirming are separate Tryton transactions and any response can be lost,
so each attempt starts from the state of the sale that carries the order's reference.
"""

from typing import Any

from routebook.erp.connectors.tryton.client import Record, TrytonClient
from routebook.erp.connectors.tryton.notes import save_note
from routebook.erp.connectors.tryton.references import build_attempts_clause, format_reference
from routebook.erp.connectors.tryton.results import (
    CONFIRMED_SALE_STATES,
    SALE_FIELDS,
    describe_rejection,
    describe_sale,
)
from routebook.erp.connectors.tryton.rpc import TrytonRefusalError
from routebook.erp.connectors.tryton.sale_values import build_sale_values
from routebook.erp.errors import ErpResponseError
from routebook.erp.protocol import Document

MODEL = "sale.sale"


def book_order(client: TrytonClient, document: Document) -> dict[str, Any]:
    """Return the outcome of the order."""
    _cancel_other_attempts(client, document)
    sale = _find_sale(client, document)
    if sale is None:
        values = build_sale_values(client, document)
        try:
            [sale_id] = client.call(MODEL, "create", [values])
        except TrytonRefusalError as refusal:
            return describe_rejection(str(refusal))
        sale = {"id": sale_id, "state": "draft"}
    elif outcome := describe_sale(sale):
        return outcome

    _delete_duplicate_drafts(client, document, sale)
    if sale["state"] == "draft" and (delivery_note := document.data.get("deliveryNote")):
        resource = f"{MODEL},{sale['id']}"
        save_note(client, document, resource, delivery_note, copy_to=["stock.shipment.out"])
    reason = _confirm_sale(client, sale)

    # A refusal can also mean that an earlier call, or the office, has confirmed the sale since.
    [sale] = client.read(MODEL, [sale["id"]], SALE_FIELDS)
    if outcome := describe_sale(sale):
        return outcome
    if reason is None:
        raise ErpResponseError(f"Sale {sale['id']} is in state {sale['state']!r} after confirming.")
    _delete_sale(client, sale)
    return describe_rejection(reason)


def _cancel_other_attempts(client: TrytonClient, document: Document) -> None:
    """The office may have reopened the sale of a rejected attempt, and could confirm it too."""
    domain = [
        build_attempts_clause("reference", document.id),
        ("reference", "!=", format_reference(document)),
        ("state", "in", ["draft", "quotation"]),
    ]
    if sale_ids := client.call(MODEL, "search", domain):
        client.press_button(MODEL, "cancel", sale_ids)


def _find_sale(client: TrytonClient, document: Document) -> Record | None:
    """Prefer a confirmed sale of any attempt, then the sale of this attempt that got furthest."""
    sales = client.search(MODEL, [build_attempts_clause("reference", document.id)], SALE_FIELDS)
    confirmed = [sale for sale in sales if sale["state"] in CONFIRMED_SALE_STATES]
    attempts = [sale for sale in sales if sale["reference"] == format_reference(document)]
    attempts.sort(key=lambda sale: sale["state"] == "draft")
    return next(iter([*confirmed, *attempts]), None)


def _delete_duplicate_drafts(client: TrytonClient, document: Document, sale: Record) -> None:
    """A create call that timed out can commit after its retry has searched for the sale."""
    domain = [("reference", "=", format_reference(document)), ("state", "=", "draft")]
    if duplicate_ids := client.call(MODEL, "search", [*domain, ("id", "!=", sale["id"])]):
        client.call(MODEL, "delete", duplicate_ids)


def _confirm_sale(client: TrytonClient, sale: Record) -> str | None:
    """Return Tryton's message if it refuses."""
    try:
        if sale["state"] == "draft":
            client.press_button(MODEL, "quote", [sale["id"]])
        client.press_button(MODEL, "confirm", [sale["id"]])
    except TrytonRefusalError as refusal:
        return str(refusal)
    return None


def _delete_sale(client: TrytonClient, sale: Record) -> None:
    """The seller corrects and resends a rejected order, so the office must not confirm it too."""
    if sale["state"] != "draft":
        client.press_button(MODEL, "draft", [sale["id"]])
    client.call(MODEL, "delete", [sale["id"]])
