import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from routebook.catalogue.models import Product
from routebook.customers.models import Customer
from routebook.erp.importer.report import MAX_LISTED_ERRORS_PER_TABLE
from routebook.erp.protocol import RowError, SourceLocation
from routebook.receivables.models import Debt
from tests.erp.feed import get_errors, get_live_ids, import_page, import_rows
from tests.erp.rows import build_customer, build_debt, build_product
from tests.support.client import download_everything

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", ""),
        ("name", "Nul\x00"),
        ("name", "Surrogate\ud800"),
        ("price", "12,50"),
        ("price", "NaN"),
        ("price", "-1"),
        ("stock", "1e30"),
        ("taxRate", "21"),
        ("unitsPerPack", 0),
        ("stockAt", "2027-01-11T08:00:00"),
        ("isActive", "maybe"),
    ],
)
def test_an_invalid_row_is_reported_and_skips_only_itself(field_name, value):
    invalid_row = build_product("P2", **{field_name: value})

    run = import_rows(products=[build_product("P1"), invalid_row, build_product("P3")])

    assert get_live_ids(Product) == ["P1", "P3"]
    assert get_errors(run) == [("products", "id=P2", field_name)]


def test_an_invalid_row_keeps_its_previous_value():
    import_rows(products=[build_product(price="10")])

    import_rows(products=[build_product(name="Renamed", price="ten")])

    assert Product.objects.values_list("name", "price").get() == ("Chai", 10)


def test_an_error_names_the_file_line_and_column():
    location = SourceLocation("products.csv", 7, {"taxRate": "VAT"})

    run = import_page(
        tables={"products": [build_product(taxRate="21")]}, locations={"products": [location]}
    )

    error = run.row_errors.get()
    assert error.source == "products.csv, line 7, column VAT"
    assert error.message == "Input should be less than or equal to 1; received '21'."


def test_the_connector_errors_are_reported():
    run = import_page(row_errors=[RowError("products", "Ambiguous.", "price", {"id": "P1"})])

    assert get_errors(run) == [("products", "id=P1", "price")]


def test_a_debt_must_list_its_posted_receipts(customer):
    run = import_rows(debts=[build_debt(postedReceiptIds=None)])

    assert get_errors(run) == [("debts", "customerId=C1, id=D1", "postedReceiptIds")]


def test_a_child_of_an_unknown_customer_is_reported():
    run = import_rows(debts=[build_debt()])

    assert get_errors(run) == [("debts", "customerId=C1, id=D1", "customerId")]
    assert not Debt.objects.exists()


def test_the_debts_of_an_invalid_customer_arrive_once_it_is_corrected(seller):
    import_rows(customers=[build_customer(visitDay=9)], debts=[build_debt()])
    phone = download_everything(seller)
    assert phone.get_contents() == {}

    import_rows(customers=[build_customer(visitDay=1)])

    phone.download()
    assert phone.get_ids("debts") == ["D1"]


def test_a_deletion_without_its_whole_key_deletes_nothing(customer):
    import_rows(debts=[build_debt()])

    run = import_page(deletions={"debts": [{"id": "D1"}]})

    assert get_errors(run) == [("debts", "id=D1", "customerId")]
    assert get_live_ids(Debt) == ["D1"]


def test_an_unknown_table_and_a_row_that_is_no_object_are_reported():
    run = import_rows(clients=[], customers=[None, build_customer()])

    assert get_errors(run) == [("clients", "", ""), ("customers", "", "")]
    assert get_live_ids(Customer) == ["C1"]


def test_errors_beyond_the_listed_ones_are_counted():
    run = import_rows(products=[{}] * 250, debts=[build_debt(index) for index in range(250)])

    assert (run.error_count, run.row_errors.count()) == (500, 2 * MAX_LISTED_ERRORS_PER_TABLE)


@settings(max_examples=25, suppress_health_check=[HealthCheck.too_slow])
@given(
    value=st.one_of(
        st.text(st.characters()),
        st.integers(),
        st.floats(),
        st.booleans(),
        st.decimals().map(str),
        st.lists(st.text(), max_size=2),
    )
)
def test_no_value_in_any_field_fails_the_exchange(value):
    field_names = ("id", "name", "lat", "visitOrder", "anchorDate", "creditLimit", "routeId")

    run = import_rows(customers=[build_customer(key) | {key: value} for key in field_names])

    assert run.status == "succeeded"
