"""Open receivables: posted invoices and credit notes with an amount left to pay."""

from datetime import date
from decimal import Decimal

from routebook.erp.connectors.tryton.client import Record, TrytonClient
from routebook.erp.connectors.tryton.references import parse_reference, parse_related_id
from routebook.erp.protocol import Row

# One call reads the balance and the payments, so `paid` and postedReceiptIds always agree.
DEBT_FIELDS = [
    *("number", "party", "invoice_date", "total_amount", "amount_to_pay"),
    *(f"lines_to_pay.{name}" for name in ("maturity_date", "debit", "credit", "reconciliation")),
    "payment_lines.origin",
]


def fetch_debts(client: TrytonClient, invoice_ids: list[int]) -> dict[int, Row]:
    """Return the debts among `invoice_ids`, by invoice id."""
    invoices = client.read("account.invoice", invoice_ids, DEBT_FIELDS)
    open_invoices = [invoice for invoice in invoices if invoice["amount_to_pay"]]
    line_ids = {invoice["id"]: _list_statement_line_ids(invoice) for invoice in open_invoices}
    receipt_ids = _fetch_receipt_ids(client, [id_ for ids in line_ids.values() for id_ in ids])
    return {
        invoice["id"]: {
            "customerId": str(invoice["party"]),
            "id": str(invoice["id"]),
            "invoiceNo": invoice["number"],
            "issueDate": invoice["invoice_date"],
            "dueDate": _find_due_date(invoice),
            "amount": invoice["total_amount"],
            "paid": invoice["total_amount"] - invoice["amount_to_pay"],
            "postedReceiptIds": sorted(
                {receipt_ids[id_] for id_ in line_ids[invoice["id"]] if id_ in receipt_ids}
            ),
        }
        for invoice in open_invoices
    }


def _list_statement_line_ids(invoice: Record) -> list[int]:
    origins = (line["origin"] for line in invoice["payment_lines."])
    return [
        id_ for origin in origins if (id_ := parse_related_id(origin, "account.statement.line"))
    ]


def _fetch_receipt_ids(client: TrytonClient, statement_line_ids: list[int]) -> dict[int, str]:
    lines = client.read("account.statement.line", statement_line_ids, ["statement.name"])
    references = {line["id"]: parse_reference(line["statement."]["name"]) for line in lines}
    return {line_id: reference.id for line_id, reference in references.items() if reference}


def _find_due_date(invoice: Record) -> date:
    """Return the date of the first instalment that the payments so far do not cover."""
    instalments: list[tuple[date, Decimal]] = sorted(
        (line["maturity_date"] or invoice["invoice_date"], abs(line["debit"] - line["credit"]))
        for line in invoice["lines_to_pay."]
        if not line["reconciliation"]
    )
    covered = sum(amount for _, amount in instalments) - abs(invoice["amount_to_pay"])
    for due_date, amount in instalments:
        if covered < amount:
            return due_date
        covered -= amount
    issue_date: date = invoice["invoice_date"]
    return issue_date
