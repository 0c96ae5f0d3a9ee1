import pytest

from tests.factories import (
    CustomerFactory,
    DebtFactory,
    IncidentFactory,
    InvoiceLineFactory,
    ManagerFactory,
    OrderFactory,
    PriceListFactory,
    RateFactory,
    RemarkFactory,
    RouteFactory,
    SaleHistoryFactory,
    SellerFactory,
)
from tests.support.changes import update_row
from tests.support.client import download_everything
from tests.support.uploads import build_order


@pytest.fixture
def _priced_lists(db):
    for list_id in ("L1", "L2"):
        PriceListFactory(id=list_id)
        RateFactory(price_list_id=list_id, product_id="P1")


@pytest.mark.usefixtures("_priced_lists")
def test_a_seller_receives_nothing_of_another_seller(other_phone, customer, debt):
    SellerFactory(code="S1")
    RouteFactory(seller_code="S1")
    update_row(customer, price_list_id="L1")
    for factory in (OrderFactory, RemarkFactory, IncidentFactory, SaleHistoryFactory):
        factory(customer=customer)

    assert other_phone.fetch_page("full")["tables"] == {}


def test_a_manager_receives_the_managed_sellers(db):
    for seller_code in ("S1", "S2", "S3"):
        customer = CustomerFactory(id=f"of-{seller_code}", erp_seller_code=seller_code)
        OrderFactory(customer=customer, seller_code=seller_code)

    phone = download_everything(ManagerFactory(managed_seller_codes=["S1", "S3"]))

    assert phone.get_ids("customers") == ["of-S1", "of-S3"]
    assert [order["sellerCode"] for order in phone.get_rows("orders")] == ["S1", "S3"]


def test_an_unassigned_customer_belongs_to_nobody(db):
    CustomerFactory(erp_seller_code="")

    assert download_everything(ManagerFactory(managed_seller_codes=[""])).get_contents() == {}


def test_a_reassigned_customer_moves_with_old_debts_and_history(phone, other_phone, customer, debt):
    SaleHistoryFactory(customer=customer, id="H1")
    InvoiceLineFactory(customer=customer, id="I1")
    phone.download()
    other_phone.download()

    update_row(customer, erp_seller_code="S2")
    phone.download()
    other_phone.download()

    assert phone.get_contents() == {}
    table_names = ["customers", "debts", "invoiceLines", "saleHistory"]
    assert [other_phone.get_ids(name) for name in table_names] == [["C1"], ["D1"], ["I1"], ["H1"]]


def test_an_unsent_order_arrives_after_reassignment_and_stays_with_its_author(
    phone, other_phone, customer
):
    order = build_order()
    update_row(customer, erp_seller_code="S2")

    result = phone.upload_one("orders", order)
    phone.download()
    other_phone.download()

    assert result["status"] == "Sent"
    assert (phone.get_ids("orders"), other_phone.get_ids("orders")) == ([order["id"]], [])


def test_a_remark_reaches_both_its_author_and_the_new_seller(seller, other_phone, customer):
    remark = RemarkFactory(customer=customer)
    other_phone.download()

    update_row(customer, erp_seller_code="S2")
    other_phone.download()

    assert other_phone.get_ids("remarks") == [remark.id]
    assert download_everything(seller).get_ids("remarks") == [remark.id]


def test_a_route_that_changes_seller_takes_its_customers(phone, other_phone, customer, debt):
    route = RouteFactory(id="R1", seller_code="S1")
    update_row(customer, route_id="R1")
    phone.download()
    other_phone.download()

    update_row(route, seller_code="S2")
    phone.download()
    other_phone.download()

    assert phone.get_contents() == {}
    assert (other_phone.get_ids("routes"), other_phone.get_ids("debts")) == (["R1"], ["D1"])


def test_an_undeleted_customer_returns_with_its_rows(phone, customer, debt):
    update_row(customer, deleted=True)
    phone.download()

    update_row(customer, deleted=False)
    phone.download()

    assert phone.get_ids("debts") == ["D1"]


@pytest.mark.usefixtures("_priced_lists")
def test_a_newly_visible_price_list_sends_all_its_rates(phone, customer):
    update_row(customer, price_list_id="L1")
    phone.download()

    update_row(customer, price_list_id="L2")
    phone.download()

    assert [rate["priceListId"] for rate in phone.get_rows("rates")] == ["L2"]


@pytest.mark.usefixtures("_priced_lists")
def test_a_price_list_that_was_already_visible_is_not_sent_again(phone, customer):
    update_row(customer, price_list_id="L1")
    phone.download()
    CustomerFactory(price_list_id="L1")

    assert list(phone.fetch_page()["tables"]) == ["customers"]


def test_a_customer_that_comes_and_goes_during_paging_leaves_no_rows(phone, customer, settings):
    settings.SYNC_PAGE_ROWS = 1
    DebtFactory(customer=customer, id="D1")
    visitor = CustomerFactory(id="C2", erp_seller_code="S2")
    DebtFactory(customer=visitor, id="D2")
    phone.fetch_page()

    update_row(visitor, erp_seller_code="S1")
    pages = phone.download()

    assert [debt["id"] for page in pages for debt in page["tables"].get("debts", [])] == ["D1"]
