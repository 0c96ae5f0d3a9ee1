"""Which seller an imported customer belongs to."""

import pytest

from routebook.customers import services
from routebook.customers.models import Customer, FormerAssignment
from routebook.erp.importer import pipeline
from routebook.erp.protocol import ChangePage
from tests.erp.feed import import_page, import_pages, import_rows
from tests.erp.rows import build_customer, build_route

pytestmark = pytest.mark.django_db


def get_seller_codes():
    return list(Customer.objects.order_by("id").values_list("seller_code", flat=True))


def test_a_customer_that_leaves_a_reassigned_route_never_reaches_its_new_seller():
    import_rows(
        routes=[build_route("R1"), build_route("R2")], customers=[build_customer(routeId="R1")]
    )

    import_rows(
        routes=[build_route("R1", sellerCode="S2")], customers=[build_customer(routeId="R2")]
    )

    assert (get_seller_codes(), FormerAssignment.objects.count()) == (["S1"], 0)


def test_the_customers_of_a_deleted_route_take_their_own_seller_code():
    customer = build_customer(routeId="R1", sellerCode="S2")
    import_rows(routes=[build_route("R1")], customers=[customer])

    import_page(deletions={"routes": [{"id": "R1"}]})

    assert get_seller_codes() == ["S2"]


def test_a_large_route_is_reassigned_in_several_revisions(monkeypatch):
    monkeypatch.setattr(services, "CUSTOMERS_PER_REVISION", 2)
    customers = [build_customer(f"C{index}", routeId="R1") for index in range(3)]
    import_rows(routes=[build_route("R1")], customers=customers)

    import_rows(routes=[build_route("R1", sellerCode="S2")])

    assert get_seller_codes() == ["S2", "S2", "S2"]
    assert Customer.objects.values("assigned_version").distinct().count() == 2


def test_the_repeat_of_an_interrupted_import_completes_the_reassignment(monkeypatch):
    def stop_import(*args):
        raise ConnectionError

    import_rows(routes=[build_route("R1")], customers=[build_customer(routeId="R1")])
    page = ChangePage("cursor-2", tables={"routes": [build_route("R1", sellerCode="S2")]})
    with monkeypatch.context() as patch:
        patch.setattr(pipeline.deletions, "release_received_rows", stop_import)
        assert import_pages([page]).status == "failed"

    import_pages([page])

    assert get_seller_codes() == ["S2"]
