"""Books a receipt as posted statements.

All statements of a receipt are created in one Tryton transaction, validated in a second and
posted in a third. Validation pays the invoices, so a receipt is never partly paid in, and each
attempt starts from the state of the statements that carry the receipt's reference.
"""

from collections import defaultdict
from typing import Any

from routebook.erp.connectors.tryton.client import Record, TrytonClient
from routebook.erp.connectors.tryton.references import build_attempts_clause, format_reference
from routebook.erp.connectors.tryton.results import (
    STATEMENT_FIELDS,
    describe_rejection,
    describe_statements,
)
from routebook.erp.connectors.tryton.rpc import TrytonRefusalError
from routebook.erp.connectors.tryton.statement_values import build_statement_values
from routebook.erp.errors import ErpResponseError
from routebook.erp.protocol import Document

MODEL = "account.statement"
BOOKED_STATES = {"validated", "posted"}


def book_receipt(client: TrytonClient, document: Document) -> dict[str, Any]:
    """Return the outcome of the receipt."""
    statements = _find_statements(client, document)
    if all(statement["state"] == "draft" for statement in statements):
        # A draft has no effect yet, and its invoices may have been paid since it was made.
        _delete_drafts(client, document)
        if reason := _create_validated_statements(client, document):
            return describe_rejection(reason)
        statements = _find_statements(client, document)
    if draft_ids := _list_ids(statements, "draft"):
        raise ErpResponseError(
            f"Statements {draft_ids} are drafts while others of the same receipt are not; "
            "delete them in Tryton if they duplicate those, else validate them."
        )
    if validated_ids := _list_ids(statements, "validated"):
        # The invoices are paid by now, so a refusal here is an error to retry, not a rejection.
        client.press_button(MODEL, "post", validated_ids)
        statements = _find_statements(client, document)
    outcome = describe_statements(statements)
    if outcome is None:
        raise ErpResponseError(f"Statements {_list_ids(statements)} are not posted after posting.")
    return outcome


def _create_validated_statements(client: TrytonClient, document: Document) -> str | None:
    """Return Tryton's message if it refuses, in which case no statement is left behind."""
    values = build_statement_values(client, document)
    statement_ids = []
    try:
        statement_ids = client.call(MODEL, "create", values)
        client.press_button(MODEL, "validate_statement", statement_ids)
    except TrytonRefusalError as refusal:
        # Tryton deletes no validated statement, so this fails rather than rejecting a payment.
        if statement_ids:
            client.call(MODEL, "delete", statement_ids)
        return str(refusal)
    return None


def _find_statements(client: TrytonClient, document: Document) -> list[Record]:
    """Return the statements of the attempt that was booked, else those of this attempt."""
    domain = [build_attempts_clause("name", document.id)]
    attempts = defaultdict(list)
    for statement in client.search(MODEL, domain, STATEMENT_FIELDS):
        attempts[statement["name"]].append(statement)
    for statements in attempts.values():
        if any(statement["state"] in BOOKED_STATES for statement in statements):
            return statements
    return attempts[format_reference(document)]


def _delete_drafts(client: TrytonClient, document: Document) -> None:
    """Include a rejected attempt that the office reopened, since it could be validated too."""
    domain = [build_attempts_clause("name", document.id), ("state", "=", "draft")]
    if draft_ids := client.call(MODEL, "search", domain):
        client.call(MODEL, "delete", draft_ids)


def _list_ids(statements: list[Record], state: str | None = None) -> list[int]:
    return [item["id"] for item in statements if state in (None, item["state"])]
