from routebook.receivables.models import Debt, Receipt


def mark_allocated_debts_changed(*, receipt: Receipt, version: int) -> None:
    """Make the receipt's debts download again, because their unposted allocations changed."""
    Debt.objects.filter(
        customer_id=receipt.customer_id,
        id__in=receipt.allocations.values("debt_id"),
        deleted=False,
    ).update(version=version)
