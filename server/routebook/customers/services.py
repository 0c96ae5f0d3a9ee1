from datetime import datetime

from django.db.models import Q

from routebook.customers.models import Customer, FormerAssignment, Route

ASSIGNMENT_FIELDS = [
    "version",
    "seller_code",
    "assigned_version",
    "assigned_price_list_id",
    "price_list_version",
]


def update_customer_assignments(*, version: int, now: datetime) -> None:
    """Derive the seller of each customer whose row or route was written at version.

    Call it at the end of every revision that writes routes or customers. A customer that gains
    a seller gets assigned_version, which makes the next download send all of its rows.
    """
    route_sellers = dict(Route.objects.filter(deleted=False).values_list("id", "seller_code"))
    changed_routes = Route.objects.filter(version=version).values("id")
    changed_customers = []
    former_assignments = []

    for customer in Customer.objects.filter(Q(version=version) | Q(route_id__in=changed_routes)):
        seller_code = _derive_seller_code(customer, route_sellers)
        price_list_id = customer.price_list_id or ""
        if (seller_code, price_list_id) == (customer.seller_code, customer.assigned_price_list_id):
            continue
        if seller_code != customer.seller_code:
            if customer.seller_code:
                former_assignments.append(
                    FormerAssignment(
                        customer=customer, seller_code=customer.seller_code, ended_at=now
                    )
                )
            customer.seller_code = seller_code
            customer.assigned_version = version
        customer.assigned_price_list_id = price_list_id
        customer.price_list_version = version
        customer.version = version
        changed_customers.append(customer)

    # An upsert is several times faster than the CASE expressions of bulk_update().
    Customer.objects.bulk_create(
        changed_customers,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=ASSIGNMENT_FIELDS,
    )
    FormerAssignment.objects.bulk_create(
        former_assignments,
        update_conflicts=True,
        unique_fields=["customer", "seller_code"],
        update_fields=["ended_at"],
    )


def _derive_seller_code(customer: Customer, route_sellers: dict[str, str]) -> str:
    if customer.deleted:
        return ""
    return route_sellers.get(customer.route_id or "") or customer.erp_seller_code
