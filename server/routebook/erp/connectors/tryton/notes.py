"""Writes remarks, incidents and visits as notes on the customer's party."""

from collections.abc import Sequence
from typing import Any

from routebook.erp.connectors.tryton.client import Record, TrytonClient
from routebook.erp.connectors.tryton.incident_notes import INCIDENT_TITLE, format_incident
from routebook.erp.connectors.tryton.parties import require_party_id
from routebook.erp.connectors.tryton.references import (
    format_reference,
    format_reference_prefix,
    parse_reference,
)
from routebook.erp.protocol import Document

MODEL = "ir.note"
REMARK_TITLE = "Remark"


def book_note(client: TrytonClient, document: Document) -> dict[str, Any]:
    """Return the outcome of a remark, incident or visit."""
    resource = f"party.party,{require_party_id(client, document.data, allow_inactive=True)}"
    if not document.data.get("deleted"):
        save_note(client, document, resource, _format_text(client, document))
    elif note := _find_note(client, document, resource):
        client.call(MODEL, "delete", [note["id"]])
    return {"status": "Accepted"}


def save_note(
    client: TrytonClient, document: Document, resource: str, text: str, copy_to: Sequence[str] = ()
) -> None:
    """Create the document's note on `resource`, or update it if it is of an earlier version."""
    values = {"message": f"{text}\n\n{format_reference(document)}"}
    note = _find_note(client, document, resource)
    if note is None:
        client.call(
            MODEL, "create", [values | {"resource": resource, "copy_to_resources": copy_to}]
        )
        return
    reference = parse_reference(note["message"])
    if reference and reference.sync_version < document.sync_version:
        client.call(MODEL, "write", [note["id"]], values)


def _find_note(client: TrytonClient, document: Document, resource: str) -> Record | None:
    pattern = f"%{format_reference_prefix(document.id)}%"
    domain = [("resource", "=", resource), ("message", "like", pattern)]
    for note in client.search(MODEL, domain, ["message"]):
        # The text of another note may quote this reference; its own always comes last.
        reference = parse_reference(note["message"])
        if reference and reference.id == document.id:
            return note
    return None


def _format_text(client: TrytonClient, document: Document) -> str:
    record = document.data
    match document.kind:
        case "remark":
            title, body = REMARK_TITLE, record["text"]
        case "visit":
            title, body = "Visit without a sale", record.get("reason", "")
        case _:
            title, body = INCIDENT_TITLE, format_incident(client, record)
    return f"{title}, seller {record['sellerCode']}, {record['date']}\n{body}".strip()
