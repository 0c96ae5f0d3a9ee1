from decimal import Decimal

import pytest
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.errors import ErpResponseError
from routebook.erp.registry import open_connector
from tests.erp.csv_exchange.exports import SAMPLE_DIRECTORY, read_batch
from tests.erp.rows import RECEIPT_ID

ITEMS = "Item No;Description;Unit Price;Blocked\n007;Chai;18,00;1\n008;Chang;1,234;0\n"
DEBT = "customerId;id;invoiceNo;issueDate;dueDate;amount;postedReceiptIds\n1;D;F;{0};{0};5;{1}\n"


@pytest.fixture
def read_items(exchange, settings):
    settings.ERP_CSV_MAPPING_FILE = str(SAMPLE_DIRECTORY / "mapping.toml")

    def export_and_read(content=ITEMS):
        exchange.write_file("items.txt", content)
        exchange.write_manifest()
        return read_batch()

    return export_and_read


def test_fills_two_fields_from_one_column(read_items):
    [product], _ = read_items()

    assert (product.id, product.code) == ("007", "007")


def test_fills_a_field_from_a_constant(read_items):
    [product], _ = read_items()

    assert product.tax_rate == Decimal("0.10")


def test_replaces_a_listed_value(read_items):
    [product], _ = read_items()

    assert product.is_active is False


def test_names_the_line_the_erp_column_the_value_and_the_fix(read_items):
    _, [error] = read_items()

    assert error == (
        "items.txt, line 3, column Unit Price: '1,234' is ambiguous: 1234 with a decimal point, "
        "or 1.234 with a decimal comma. Set ERP_CSV_DECIMAL_SEPARATOR to point or comma."
    )


def test_refuses_a_file_that_lacks_a_mapped_optional_column(read_items):
    with pytest.raises(ErpResponseError, match="has the columns Blocked"):
        read_items("Item No;Description;Unit Price\n007;Chai;18\n")


def test_refuses_an_unreadable_constant(exchange, set_mapping):
    set_mapping('customers.constants.visitDay = "often"')

    with pytest.raises(ErpResponseError, match="the constant for visitDay"):
        exchange.read_table("customers", "id,code,name\n1,1,Bar\n")


def test_tells_a_percentage_column_from_its_amount(exchange, set_mapping, settings):
    settings.ERP_CSV_TAX_RATE_UNIT = "percent"
    set_mapping('products.columns.taxRate = "VAT %"')

    rows, _ = exchange.read_table("products", "id,code,name,price,VAT %,VAT\n1,1,Chai,10,21,2.1\n")

    assert rows[0].tax_rate == Decimal("0.21")


def test_reads_a_null_marker_as_absent(exchange):
    rows, _ = exchange.read_table("customers", "id,code,name,town,creditLimit\n1,1,Null,NULL,\\N\n")

    assert (rows[0].name, rows[0].town, rows[0].credit_limit) == ("Null", "", None)


def test_takes_the_null_markers_from_the_setting(exchange, settings):
    settings.ERP_CSV_NULL_MARKERS = ["00/00/0000"]

    rows, _ = exchange.read_table("customers", "id,code,name,anchorDate\n1,1,NULL,00/00/0000\n")

    assert (rows[0].name, rows[0].anchor_date) == ("NULL", None)


def test_applies_the_date_order_setting(exchange, settings):
    settings.ERP_CSV_DATE_ORDER = "DMY"

    rows, _ = exchange.read_table("debts", DEBT.format("03/04/2027", ""))

    assert rows[0].due_date.isoformat() == "2027-04-03"


def test_reads_several_receipt_ids_from_one_cell(exchange):
    other_id = "5f0c9a52-6d0e-4b8e-9a43-0d6a3f1c7b21"

    rows, _ = exchange.read_table("debts", DEBT.format("2027-04-03", f"{RECEIPT_ID}, {other_id}"))

    assert rows[0].posted_receipt_ids == [RECEIPT_ID, other_id]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("[clients]", "'clients' is not a table"),
        ('customers.columns.city = "City"', "customers has no field 'city'"),
        ('customers.colums.town = "City"', "customers.colums: Extra inputs"),
        ("products.constants.taxRate = 0.1", "products.constants.taxRate: Input should be a valid"),
        ('[routes]\ncolumns.id = "a"\nconstants.id = "b"', "both a column and a constant"),
        ("[customers", "ERP_CSV_MAPPING_FILE: Expected"),
    ],
)
def test_names_the_mistake_in_a_mapping(exchange, set_mapping, text, expected_message):
    set_mapping(text)

    with pytest.raises(ImproperlyConfigured, match=expected_message):
        open_connector()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("ERP_CSV_DIRECTORY", ""),
        ("ERP_CSV_MAPPING_FILE", "missing.toml"),
        ("ERP_CSV_DATE_ORDER", "european"),
        ("ERP_CSV_DECIMAL_SEPARATOR", ";"),
        ("ERP_CSV_TAX_RATE_UNIT", "21"),
        ("ERP_CSV_OUTPUT_DELIMITER", "pipe"),
        ("ERP_CSV_ENCODINGS", ["unknown"]),
    ],
)
def test_names_the_setting_that_is_wrong(exchange, settings, name, value):
    setattr(settings, name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        exchange.read_table("routes", "id,name\n")
