from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from routebook.accounts.models import Company
from routebook.catalogue.models import Family, Product
from routebook.customers.models import Customer, FormerAssignment
from routebook.erp.importer.tables import IMPORTED_TABLES
from routebook.erp.protocol import ChangePage
from routebook.receivables.models import Debt
from routebook.sales.models import Incident, SaleHistory
from tests.erp.documents import submit_incident
from tests.erp.feed import count_revisions, get_live_ids, import_page, import_pages, import_rows
from tests.erp.rows import (
    EVERY_TABLE,
    RECEIPT_ID,
    build_customer,
    build_debt,
    build_incident,
    build_product,
    build_route,
    build_sale,
)
from tests.support.client import SyncClient

pytestmark = pytest.mark.django_db


def test_every_table_reaches_the_phone(seller):
    import_rows(**EVERY_TABLE)

    phone = SyncClient(seller)
    phone.download("full")

    assert phone.get_contents().keys() == IMPORTED_TABLES.keys()


def test_an_unchanged_export_bumps_no_version():
    import_rows(**EVERY_TABLE)
    revision_count = count_revisions()

    import_page(tables=EVERY_TABLE, snapshot_tables=list(EVERY_TABLE))

    assert count_revisions() == revision_count


def test_only_the_changed_row_gets_a_new_version():
    import_rows(products=[build_product("P1"), build_product("P2")])

    import_rows(products=[build_product("P1"), build_product("P2", price="11")])

    first, second = Product.objects.order_by("id")
    assert (second.price, second.version > first.version) == (11, True)


def test_a_new_stock_time_alone_is_no_change():
    import_rows(products=[build_product(stock=4, stockAt="2027-01-10T08:00:00Z")])

    run = import_rows(products=[build_product(stock=4, stockAt="2027-01-11T08:00:00Z")])

    assert run.changed_count == 0


def test_extra_decimals_are_rounded_half_up(customer):
    import_rows(debts=[build_debt(amount="-0.125", paid="0.105")])

    assert Debt.objects.values_list("amount", "paid").get() == (Decimal("-0.13"), Decimal("0.11"))


def test_text_is_stored_as_written():
    name = 'O\'Brien\\N\t"100%" %(version)s\n; DROP TABLE x; \N{GRINNING FACE}'

    import_rows(customers=[build_customer("007", name=name)])

    assert Customer.objects.get(id="007").name == name


def test_null_and_empty_values_take_the_defaults():
    import_rows(products=[build_product(packaging=None, familyId="", unitsPerPack=None)])

    product = Product.objects.get()
    assert (product.packaging, product.family_id, product.units_per_pack) == ("", None, 1)


def test_a_large_table_is_written_in_several_revisions(monkeypatch):
    monkeypatch.setitem(
        IMPORTED_TABLES, "families", replace(IMPORTED_TABLES["families"], batch_size=2)
    )

    import_rows(families=[{"id": index, "name": "Tea"} for index in range(5)])

    assert (Family.objects.count(), count_revisions()) == (5, 3)


def test_the_last_row_of_a_key_wins():
    import_rows(customers=[build_customer(name="Old"), build_customer(name="New")])

    assert Customer.objects.get().name == "New"


def test_a_row_on_a_later_page_overrides_its_deletion(customer):
    import_pages(
        [
            ChangePage("1", deletions={"customers": [{"id": "C1"}]}),
            ChangePage("2", tables={"customers": [build_customer()]}),
        ]
    )

    assert get_live_ids(Customer) == ["C1"]


def test_a_child_may_arrive_before_its_customer():
    import_pages(
        [
            ChangePage("1", tables={"debts": [build_debt()]}),
            ChangePage("2", tables={"customers": [build_customer()]}),
        ]
    )

    assert get_live_ids(Debt) == ["D1"]


def test_a_deleted_row_can_return(customer):
    import_page(deletions={"customers": [{"id": "C1"}]})

    import_rows(customers=[build_customer(name=customer.name)])

    assert Customer.objects.values_list("deleted", "seller_code").get() == (False, "S1")


def test_the_company_and_the_import_time_are_stored():
    import_page(company={"name": "Ellery Food", "currency": "GBP"})

    company = Company.objects.get()
    assert (company.name, company.currency) == ("Ellery Food", "GBP")
    assert company.erp_imported_at is not None


def test_identical_history_rows_are_both_kept(customer):
    import_rows(saleHistory=[build_sale(), build_sale()])

    assert len(get_live_ids(SaleHistory)) == 2


def test_a_corrected_amount_keeps_the_derived_id(customer):
    import_rows(saleHistory=[build_sale(net="27")])

    import_rows(saleHistory=[build_sale(net="30")])

    assert SaleHistory.objects.get().net == 30


def test_a_customer_takes_the_seller_of_its_route():
    import_rows(routes=[build_route(sellerCode="S2")], customers=[build_customer(routeId="R1")])

    assert Customer.objects.get().seller_code == "S2"


def test_a_reassigned_route_moves_its_customers_with_their_debts(seller, other_seller):
    import_rows(**EVERY_TABLE)
    phone, other_phone = SyncClient(seller), SyncClient(other_seller)
    phone.download()
    other_phone.download()

    import_rows(routes=[build_route(sellerCode="S2")])

    phone.download()
    other_phone.download()
    assert (phone.get_ids("debts"), other_phone.get_ids("debts")) == ([], ["D1"])
    assert FormerAssignment.objects.get().seller_code == "S1"


def test_a_receipt_once_listed_stays_posted(customer):
    import_rows(debts=[build_debt(paid="40", postedReceiptIds=[RECEIPT_ID.upper()])])

    import_rows(debts=[build_debt(paid="50", postedReceiptIds=[])])

    assert Debt.objects.values_list("paid", "posted_receipt_ids").get() == (50, [RECEIPT_ID])


def test_an_erp_incident_is_accepted_and_has_no_author(customer):
    import_rows(incidents=[build_incident(date="2027-01-05")])

    values = Incident.objects.values_list("status", "seller_code", "customer_name", "date").get()
    assert values == ("Accepted", "", customer.name, date(2027, 1, 5))


def test_the_erp_can_close_but_not_rewrite_a_seller_incident(customer):
    incident = submit_incident()

    import_rows(incidents=[build_incident(incident.id, soldQty="99", isOpen=False)])

    incident.refresh_from_db()
    assert (incident.is_open, incident.sold_qty, incident.seller_code) == (False, 6, "S1")
