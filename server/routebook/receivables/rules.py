"""Each check returns the reason for rejecting a receipt, in the seller's words, or None."""

from collections.abc import Sequence

from routebook.receivables.models import Debt, Receipt, ReceiptAllocation, ReceiptPayment
from routebook.receivables.selectors import get_outstanding_amounts


def check_receipt(
    receipt: Receipt,
    *,
    payments: Sequence[ReceiptPayment],
    allocations: Sequence[ReceiptAllocation],
) -> str | None:
    """Call it inside create_revision(), whose lock keeps two uploads from paying the same cent."""
    if receipt.total <= 0 or any(payment.amount <= 0 for payment in payments):
        return "Each payment must be more than zero."
    if sum(payment.amount for payment in payments) != receipt.total:
        return "The payments don't add up to the receipt's total."
    if any(allocation.amount <= 0 for allocation in allocations):
        return "Each invoice on the receipt must be paid more than zero."
    if sum(allocation.amount for allocation in allocations) != receipt.total:
        return "The amounts paid to the invoices don't add up to the receipt's total."
    if len({allocation.debt_id for allocation in allocations}) < len(allocations):
        return "The same invoice is on the receipt twice."
    return _check_outstanding_amounts(receipt, allocations)


def _check_outstanding_amounts(
    receipt: Receipt, allocations: Sequence[ReceiptAllocation]
) -> str | None:
    debt_ids = [allocation.debt_id for allocation in allocations]
    debts = list(Debt.objects.filter(customer_id=receipt.customer_id, id__in=debt_ids))
    if any(receipt.id in debt.posted_receipt_ids for debt in debts):
        # The ERP booked this receipt before a database restore, so paid already includes it.
        return None

    outstanding_amounts = get_outstanding_amounts(debts)
    for allocation in allocations:
        invoice_no = allocation.invoice_no or allocation.debt_id
        outstanding = outstanding_amounts.get(allocation.debt_id)
        if not outstanding:
            return f"Invoice {invoice_no} has nothing left to pay."
        if allocation.amount > outstanding:
            return f"Only {outstanding} is still open on invoice {invoice_no}."
    return None
