"""Seeded random ERP changes between the pages of a download."""

import random

import pytest

from routebook.customers.models import Customer, Route
from routebook.sales.models import Incident
from tests import factories
from tests.support.changes import update_row
from tests.support.client import SyncClient, download_everything

SELLER_CODES = ["S1", "S1", "S2"]


def create_rows():
    rows = [factories.RouteFactory(id="R1"), factories.RouteFactory(id="R2", seller_code="S2")]
    for list_id in ("L1", "L2"):
        rows += [
            factories.PriceListFactory(id=list_id),
            factories.RateFactory(price_list_id=list_id),
        ]
    for customer in factories.CustomerFactory.create_batch(3):
        rows += [customer] * 3
        rows += factories.DebtFactory.create_batch(2, customer=customer)
        rows.append(factories.IncidentFactory(customer=customer, seller_code=""))
        factories.RemarkFactory(customer=customer, seller_code="S2")
    return rows


def change_row(row, generator):
    changes = [{"deleted": True}, {"deleted": False}, {"deleted": False}]
    if isinstance(row, Customer):
        changes += [
            {"erp_seller_code": generator.choice(SELLER_CODES)},
            {"route_id": generator.choice(["R1", "R2", None])},
            {"price_list_id": generator.choice(["L1", "L2", None])},
        ] * 2
    elif isinstance(row, Route):
        changes += [{"seller_code": generator.choice(SELLER_CODES)}] * 3
    elif isinstance(row, Incident):
        changes.append({"sold_qty": generator.randrange(100)})
    elif hasattr(row, "paid"):
        changes.append({"paid": generator.randrange(100)})
    update_row(row, **generator.choice(changes))


@pytest.mark.parametrize("seed", range(8))
def test_changes_only_ends_equal_to_a_full_download(seller, settings, seed):
    generator = random.Random(seed)
    rows = create_rows()
    phone = SyncClient(seller)

    for _ in range(3):
        settings.SYNC_PAGE_ROWS = 2
        for _ in range(10):
            for row in generator.choices(rows, k=generator.randrange(4)):
                change_row(row, generator)
            phone.fetch_page()
        settings.SYNC_PAGE_ROWS = 100
        # The first download may have begun before the last changes.
        phone.download()
        phone.download()

        assert phone.get_contents() == download_everything(seller).get_contents()
