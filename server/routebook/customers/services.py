from datetime import datetime

from routebook.customers.models import Customer, FormerAssignment, Route
from routebook.revisions.services import create_revision

# Uploads wait for the revision lock, so a batch takes well under a second.
CUSTOMERS_PER_REVISION = 500
ASSIGNMENT_FIELDS = [
    "version",
    "seller_code",
    "assigned_version",
    "assigned_price_list_id",
    "price_list_version",
]


def update_customer_assignments(*, version: int, now: datetime) -> None:
    """Derive the seller of each customer that was written at version.

    Call it at the end of every revision that writes customers. A customer that gains a seller
    gets assigned_version, which makes the next download send all of its rows.
    """
    route_sellers = _get_route_sellers()
    changed_customers = []
    former_assignments = []

    for customer in Customer.objects.filter(version=version):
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


def reassign_route_customers(*, now: datetime) -> None:
    """Move the customers whose route has changed seller or was deleted.

    Call it once both routes and customers are written. Any earlier, a customer that is leaving a
    route would briefly belong to the route's new seller.
    """
    route_sellers = _get_route_sellers()
    customers = Customer.objects.only("deleted", "route_id", "erp_seller_code", "seller_code")
    customer_ids = [
        customer.id
        for customer in customers
        if customer.seller_code != _derive_seller_code(customer, route_sellers)
    ]
    for offset in range(0, len(customer_ids), CUSTOMERS_PER_REVISION):
        with create_revision() as version:
            batch_ids = customer_ids[offset : offset + CUSTOMERS_PER_REVISION]
            Customer.objects.filter(id__in=batch_ids).update(version=version)
            update_customer_assignments(version=version, now=now)


def _get_route_sellers() -> dict[str, str]:
    return dict(Route.objects.filter(deleted=False).values_list("id", "seller_code"))


def _derive_seller_code(customer: Customer, route_sellers: dict[str, str]) -> str:
    if customer.deleted:
        return ""
    return route_sellers.get(customer.route_id or "") or customer.erp_seller_code
