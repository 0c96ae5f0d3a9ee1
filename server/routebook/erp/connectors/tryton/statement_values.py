"""Translates a receipt into the values of one Tryton statement for each payment method."""

from collections import defaultdict, deque
from collections.abc import Iterator, Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from django.conf import settings

from routebook.erp.connectors.tryton.client import Record, TrytonClient
from routebook.erp.connectors.tryton.invoices import get_invoice_domain
from routebook.erp.connectors.tryton.parties import require_party_id
from routebook.erp.connectors.tryton.references import format_reference, parse_record_id
from routebook.erp.connectors.tryton.results import InvalidDocumentError
from routebook.erp.errors import ErpResponseError
from routebook.erp.protocol import Document

Item = Mapping[str, Any]


def build_statement_values(client: TrytonClient, document: Document) -> list[Record]:
    receipt = document.data
    party_id = require_party_id(client, receipt, allow_inactive=True)
    account_ids = _fetch_account_ids(client, party_id, receipt["allocations"])
    receipt_date = date.fromisoformat(receipt["date"])
    lines_by_method: dict[str, list[Record]] = defaultdict(list)
    for payment, debt_id, amount in split_payments(receipt["payments"], receipt["allocations"]):
        lines_by_method[payment["method"]].append(
            {
                # Lines with the same number share one account move.
                "number": " ".join(payment.get("reference", "").split()) or document.id[:8],
                "date": receipt_date,
                "amount": amount,
                "party": party_id,
                "account": account_ids[debt_id],
                "related_to": f"account.invoice,{debt_id}",
                "description": f"Routebook receipt of seller {receipt['sellerCode']}",
            }
        )
    return [
        {
            "name": format_reference(document),
            "company": client.company["id"],
            "journal": _find_journal_id(client, method),
            "date": receipt_date,
            "total_amount": sum(line["amount"] for line in lines),
            "lines": [("create", lines)],
        }
        for method, lines in lines_by_method.items()
    ]


def split_payments(
    payments: Sequence[Item], allocations: Sequence[Item]
) -> Iterator[tuple[Item, str, Decimal]]:
    """Yield (payment, debt id, amount), using up payments and allocations in their order."""
    paid = sum(Decimal(payment["amount"]) for payment in payments)
    allocated = sum(Decimal(allocation["amount"]) for allocation in allocations)
    if paid != allocated or paid <= 0:
        raise InvalidDocumentError("The payments do not add up to the amounts collected.")
    remaining = deque((item["debtId"], Decimal(item["amount"])) for item in allocations)
    for payment in payments:
        available = Decimal(payment["amount"])
        while available > 0:
            debt_id, outstanding = remaining.popleft()
            amount = min(available, outstanding)
            available -= amount
            if outstanding > amount:
                remaining.appendleft((debt_id, outstanding - amount))
            if amount:
                yield payment, debt_id, amount


def _fetch_account_ids(
    client: TrytonClient, party_id: int, allocations: Sequence[Item]
) -> dict[str, int]:
    """Return each invoice's receivable account, after checking that it can take its amount.

    Tryton itself compares payments only with the invoice's total, not with what is left of it.
    """
    invoice_ids = [parse_record_id(allocation["debtId"]) for allocation in allocations]
    domain = [
        *get_invoice_domain(client),
        ("party", "=", party_id),
        ("id", "in", list(filter(None, invoice_ids))),
    ]
    records = client.search("account.invoice", domain, ["number", "account", "amount_to_pay"])
    invoices = {str(invoice["id"]): invoice for invoice in records}
    for allocation in allocations:
        invoice = invoices.get(allocation["debtId"])
        if invoice is None:
            number = allocation.get("invoiceNo") or allocation["debtId"]
            raise InvalidDocumentError(f"This customer has no invoice {number} in Tryton.")
        if Decimal(allocation["amount"]) > invoice["amount_to_pay"]:
            raise InvalidDocumentError(
                f"Invoice {invoice['number']} has {invoice['amount_to_pay']:.2f} "
                "left to pay in Tryton."
            )
    return {debt_id: invoice["account"] for debt_id, invoice in invoices.items()}


def _find_journal_id(client: TrytonClient, method: str) -> int:
    name = settings.TRYTON_STATEMENT_JOURNALS[method]
    domain = [*client.get_company_domain(), ("name", "=", name), ("validation", "=", "amount")]
    journals = client.search("account.statement.journal", domain, ["id"])
    if len(journals) != 1:
        # The seller cannot correct this, so the receipt waits instead of being rejected.
        raise ErpResponseError(
            f"Expected one statement journal named {name!r} with the validation type Amount "
            f"for the payment method {method!r}; Tryton has {len(journals)}."
        )
    return int(journals[0]["id"])
