import gzip
import json
from datetime import date

import pytest

from routebook.accounts.models import Company
from routebook.sync.download.pages import calculate_history_from
from routebook.sync.download.tables import TABLES
from tests import factories
from tests.factories import NOW, CustomerFactory, DebtFactory, ProductFactory, SaleHistoryFactory
from tests.support.changes import update_row
from tests.support.client import download_everything


@pytest.fixture
def _rows_in_every_table(customer):
    update_row(customer, price_list_id="L1", lat=50.9375, lng=6.9603, credit_limit="1000")
    factories.SellerFactory(code="S1")
    factories.RouteFactory()
    factories.FamilyFactory()
    factories.ProductGroupFactory()
    factories.PriceListFactory(id="L1")
    factories.RateFactory(price_list_id="L1")
    ProductFactory(stock="12.5", stock_at=NOW)
    factories.OrderLineFactory.create_batch(2, order=factories.OrderFactory(customer=customer))
    receipt = factories.ReceiptFactory(customer=customer)
    factories.ReceiptPaymentFactory(receipt=receipt)
    factories.ReceiptAllocationFactory(receipt=receipt, debt_id="other-debt")
    for factory in (
        DebtFactory,
        SaleHistoryFactory,
        factories.CustomerWarningFactory,
        factories.IncidentFactory,
        factories.InvoiceLineFactory,
        factories.RemarkFactory,
        factories.VisitFactory,
    ):
        factory(customer=customer)


@pytest.mark.usefixtures("_rows_in_every_table")
def test_every_table_downloads_exactly_as_its_serializer_renders_it(phone):
    expected = {
        name: table.serializer_class(table.model.objects.all(), many=True).data
        for name, table in TABLES.items()
    }
    expected["debts"][0]["unpostedAllocations"] = []

    assert phone.fetch_page("full")["tables"] == expected


@pytest.mark.usefixtures("_rows_in_every_table")
@pytest.mark.parametrize("page_row_count", [1, 2, 7])
def test_any_page_size_gives_the_same_rows(phone, seller, settings, page_row_count):
    expected = download_everything(seller).get_contents()
    settings.SYNC_PAGE_ROWS = page_row_count

    phone.download("full")

    assert phone.get_contents() == expected


def test_decimals_are_strings_and_instants_are_utc(phone):
    ProductFactory(price="0.4", tax_rate="0.1", stock="12.5", stock_at="2027-01-11T10:30+01:00")

    (product,) = phone.fetch_page()["tables"]["products"]

    assert [product[name] for name in ("price", "taxRate", "stock", "stockAt")] == [
        "0.4000",
        "0.10000",
        "12.500",
        "2027-01-11T09:30:00.000Z",
    ]


def test_the_first_page_carries_the_header(phone, seller, customer, time_machine):
    time_machine.move_to(NOW)
    Company.objects.create(name="Harbour Foods", currency="GBP", erp_imported_at=NOW)

    assert phone.fetch_page("full")["header"] == {
        "isFull": True,
        "user": {
            "id": str(seller.id),
            "email": seller.email,
            "name": "Marta Vidal",
            "role": "seller",
            "sellerCode": "S1",
            "managedSellerCodes": [],
        },
        "company": {"name": "Harbour Foods", "currency": "GBP"},
        "erpImportedAt": "2027-01-11T09:30:00.000Z",
        "historyFrom": "2025-01-11",
        "catalogueVersion": None,
        "visibleIds": {"customers": ["C1"], "routes": [], "priceLists": []},
        "rowCounts": {"customers": 1},
    }


def test_an_empty_database_downloads_without_a_reset(phone):
    phone.download()

    (page,) = phone.download()

    assert (page["reset"], page["tables"]) == (False, {})


def test_pages_are_bounded_and_report_progress(phone, customer, settings):
    settings.SYNC_PAGE_ROWS = 2
    DebtFactory.create_batch(4, customer=customer)

    pages = phone.download("full")

    assert [page["progress"] for page in pages] == [
        {"done": 2, "total": 5},
        {"done": 4, "total": 5},
        {"done": 5, "total": 5},
    ]


def test_order_lines_count_towards_the_page_bound(phone, customer, settings):
    settings.SYNC_PAGE_ROWS = 20
    for order in factories.OrderFactory.create_batch(3, customer=customer):
        factories.OrderLineFactory.create_batch(8, order=order)

    pages = phone.download("full")

    assert [len(page["tables"]["orders"]) for page in pages] == [2, 1]


def test_a_page_can_be_fetched_again_after_a_lost_response(phone, customer, settings):
    settings.SYNC_PAGE_ROWS = 1
    DebtFactory.create_batch(2, customer=customer)
    cursor = phone.fetch_page("full")["cursor"]
    lost_page = phone.fetch_page("full")

    phone.cursor = cursor

    assert phone.fetch_page("diff") == lost_page


def test_changes_only_sends_only_changed_rows(phone):
    changed_product, _ = ProductFactory.create_batch(2)
    phone.download()
    update_row(changed_product, name="Renamed")

    (page,) = phone.download()

    assert [product["name"] for product in page["tables"]["products"]] == ["Renamed"]
    assert "visibleIds" not in page["header"]


def test_no_change_fits_in_a_kilobyte(phone):
    CustomerFactory.create_batch(30)
    phone.download()

    response = phone.http.get("/sync/download", {"mode": "diff", "cursor": phone.cursor})

    assert response.json()["tables"] == {}
    assert len(response.content) < 1024


def test_full_mode_starts_afresh_from_a_completed_cursor(phone, customer):
    phone.download()

    (page,) = phone.download("full")

    assert (page["header"]["isFull"], page["reset"]) == (True, False)
    assert len(page["tables"]["customers"]) == 1


def test_a_deleted_row_downloads_as_its_key(phone, debt):
    phone.download()
    update_row(debt, deleted=True)

    (page,) = phone.download()

    assert (page["tables"], page["deletions"]) == (
        {},
        {"debts": [{"customerId": "C1", "id": "D1"}]},
    )


def test_a_full_download_carries_no_deletions(phone, debt):
    update_row(debt, deleted=True)

    assert phone.fetch_page("full")["deletions"] == {}


def test_a_deleted_remark_downloads_whole(phone, customer):
    factories.RemarkFactory(customer=customer, deleted=True)

    assert phone.fetch_page("full")["tables"]["remarks"][0]["deleted"] is True


def test_history_starts_on_the_first_day_of_the_window(phone, customer, time_machine):
    time_machine.move_to(NOW)
    SaleHistoryFactory(customer=customer, id="outside", date="2025-01-10")
    SaleHistoryFactory(customer=customer, id="inside", date="2025-01-11")

    assert [row["id"] for row in phone.fetch_page()["tables"]["saleHistory"]] == ["inside"]


def test_a_history_row_redated_out_of_the_window_leaves_the_phone(phone, customer):
    row = SaleHistoryFactory(customer=customer)
    phone.download()
    update_row(row, date="2001-01-01")

    phone.download()

    assert phone.get_rows("saleHistory") == []


def test_the_history_window_clamps_to_the_end_of_a_month(settings):
    settings.HISTORY_MONTHS = 3

    assert calculate_history_from(date(2027, 5, 31)) == date(2027, 2, 28)


def test_a_page_is_gzipped_for_a_client_that_accepts_it(phone, customer):
    response = phone.http.get("/sync/download?mode=full", headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content))["progress"] == {"done": 1, "total": 1}


@pytest.mark.parametrize("query", ["", "mode=all", "mode=diff&cursor=%00"])
def test_a_malformed_query_gets_a_json_400(phone, query):
    response = phone.http.get(f"/sync/download?{query}")

    assert (response.status_code, response.json()["code"]) == (400, "invalid")
