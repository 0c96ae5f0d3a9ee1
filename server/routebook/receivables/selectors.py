from collections import defaultdict
from collections.abc import Collection, Mapping
from decimal import Decimal

from routebook.core.lookups import match_any
from routebook.core.money import ZERO
from routebook.customers.models import RecordStatus
from routebook.receivables.models import Debt, ReceiptAllocation

# (customer_id, debt id)
DebtKey = tuple[str, str]


def get_unposted_allocations(
    posted_receipt_ids: Mapping[DebtKey, Collection[str]],
) -> defaultdict[DebtKey, dict[str, Decimal]]:
    """Return, by debt and receipt id, the Sent or Accepted amounts that paid does not include."""
    allocations = (
        ReceiptAllocation.objects.filter(
            match_any("receipt__customer_id", {key[0] for key in posted_receipt_ids}),
            match_any("debt_id", {key[1] for key in posted_receipt_ids}),
        )
        .exclude(receipt__status=RecordStatus.REJECTED)
        .values_list("receipt__customer_id", "debt_id", "receipt__id", "amount")
    )
    unposted: defaultdict[DebtKey, dict[str, Decimal]] = defaultdict(dict)
    for customer_id, debt_id, receipt_id, amount in allocations:
        key = (customer_id, debt_id)
        if key in posted_receipt_ids and receipt_id not in posted_receipt_ids[key]:
            unposted[key][receipt_id] = amount
    return unposted


def get_outstanding_amounts(debts: Collection[Debt]) -> dict[str, Decimal]:
    """Return, by debt id, what can still be collected on one customer's debts."""
    unposted = get_unposted_allocations(
        {(debt.customer_id, debt.id): debt.posted_receipt_ids for debt in debts}
    )
    return {
        debt.id: max(
            debt.amount - debt.paid - sum(unposted[debt.customer_id, debt.id].values()), ZERO
        )
        for debt in debts
        if not debt.deleted
    }
