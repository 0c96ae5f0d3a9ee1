from collections.abc import Collection
from datetime import datetime, timedelta

from routebook.customers.models import Customer, FormerAssignment

FORMER_SELLER_PERIOD = timedelta(days=30)


def get_customer_sellers(customer_ids: Collection[str]) -> dict[str, str]:
    """Return the current seller code by customer id."""
    return dict(Customer.objects.filter(id__in=customer_ids).values_list("id", "seller_code"))


def get_former_customer_ids(*, seller_code: str, now: datetime) -> set[str]:
    """Return the customers that the seller lost recently enough to still upload work for."""
    return set(
        FormerAssignment.objects.filter(
            seller_code=seller_code, ended_at__gte=now - FORMER_SELLER_PERIOD
        ).values_list("customer_id", flat=True)
    )
