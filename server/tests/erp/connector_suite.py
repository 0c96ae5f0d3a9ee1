"""The behaviour that every connector must show, through the real importer and outbox.

Subclass ConnectorSuite as `Test...` and give it a `driver` fixture that points the settings at
the ERP under test and returns an ErpDriver. The ERP may already hold other data.
"""

import base64
from contextlib import AbstractContextManager
from decimal import Decimal
from typing import Protocol

import pytest

from routebook.catalogue.models import CataloguePdf, Product, ProductPhoto
from routebook.customers.models import Customer
from routebook.erp.delivery import deliver_pending
from routebook.erp.errors import ErpUnavailableError
from routebook.erp.exchange import run_import
from routebook.erp.files import copy_due_files
from routebook.erp.models import LinkState
from routebook.erp.registry import open_connector
from routebook.receivables.models import Debt, InvoiceLine
from routebook.sales.models import SaleHistory
from tests.erp import documents

PNG_IMAGE = base64.b64decode(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg=="
)
PDF_FILE = b"%PDF-1.4\n%%EOF\n"


class ErpDriver(Protocol):
    """Acts as the ERP's own users. A change is visible to the connector when its call returns."""

    seller_code: str
    has_live_stock: bool

    def create_customer(self, name: str) -> str:
        """Create a customer of `seller_code`, and return its id in the feed."""

    def rename_customer(self, customer_id: str, name: str) -> None: ...

    def remove_customer(self, customer_id: str) -> None:
        """Delete or deactivate the customer."""

    def create_product(self, name: str, price: str, stock: int) -> str:
        """Create a product with 10% tax, and return its id in the feed."""

    def create_invoice(self, customer_id: str, product_id: str, qty: int, price: str) -> str:
        """Sell and invoice one line with 10% tax, and return the id of the debt in the feed."""

    def set_orders_refused(self, customer_id: str, is_refused: bool) -> None:
        """Make the ERP reject, or accept again, the customer's orders."""

    def process_documents(self) -> None:
        """Decide on the delivered documents, and post accepted receipts to their debts."""

    def count_bookings(self, kind: str, document_id: str) -> int:
        """Return how many times the ERP has booked this order or receipt."""

    def set_photo(self, product_id: str, content: bytes) -> tuple[str, bytes] | None:
        """Return the content type and the bytes that the ERP holds, if it converts the image."""

    def set_catalogue(self, content: bytes) -> None: ...

    def interrupt_link(self) -> AbstractContextManager[None]:
        """Make the ERP unreachable inside the `with` block."""


class LostResponseConnector:
    """Delivers each document, then fails as if the response had been lost."""

    def __init__(self, connector):
        self.connector = connector

    def send_document(self, document):
        self.connector.send_document(document)
        raise ErpUnavailableError("The response was lost.")


def import_changes():
    run = run_import()
    assert (run.status, run.error) == ("succeeded", "")
    assert list(run.row_errors.values_list("table", "field_name", "message")) == []
    return run


def deliver_documents(wrap=lambda connector: connector):
    with open_connector() as connector:
        return deliver_pending(wrap(connector), ignore_backoff=True)


def exchange_documents(driver, *records):
    assert deliver_documents().last_error == ""
    driver.process_documents()
    import_changes()
    for record in records:
        record.refresh_from_db()


def copy_files():
    import_changes()
    with open_connector() as connector:
        copy_due_files(connector)


@pytest.mark.django_db
class ConnectorSuite:
    @pytest.fixture
    def customer_id(self, driver):
        return driver.create_customer("Café Müller & Söhne")

    @pytest.fixture
    def product_id(self, driver):
        return driver.create_product("Chai", price="10.00", stock=40)

    @pytest.fixture
    def debt_id(self, driver, customer_id, product_id):
        return driver.create_invoice(customer_id, product_id, qty=10, price="10.00")

    @pytest.fixture
    def order(self, customer_id, product_id):
        import_changes()
        return documents.submit_order(customer_id, product_id)

    @pytest.fixture
    def receipt(self, customer_id, debt_id):
        import_changes()
        return documents.submit_receipt(customer_id, debt_id, "40.00")

    def test_imports_a_customer_with_its_seller_and_accents(self, driver, customer_id):
        import_changes()

        customer = Customer.objects.get(id=customer_id, deleted=False)
        assert (customer.name, customer.seller_code) == ("Café Müller & Söhne", driver.seller_code)

    def test_imports_a_product_with_its_price_tax_and_stock(self, product_id):
        import_changes()

        product = Product.objects.get(id=product_id)
        assert (product.price, product.tax_rate, product.stock) == (10, Decimal("0.10"), 40)

    def test_imports_an_invoice_as_a_debt_with_lines_and_history(self, customer_id, debt_id):
        import_changes()

        debt = Debt.objects.get(customer_id=customer_id, id=debt_id)
        line = InvoiceLine.objects.get(customer_id=customer_id, invoice_no=debt.invoice_no)
        sale = SaleHistory.objects.get(customer_id=customer_id)
        assert (debt.amount, debt.paid) == (110, 0)
        assert (line.qty, line.price, line.tax) == (10, 10, 10)
        assert (sale.qty, sale.net, sale.tax) == (10, 100, 10)

    def test_imports_a_later_change(self, driver, customer_id):
        import_changes()
        driver.rename_customer(customer_id, "Harbour Café")

        import_changes()

        assert Customer.objects.get(id=customer_id).name == "Harbour Café"

    def test_deletes_a_removed_customer(self, driver, customer_id):
        driver.create_customer("Remaining customer")
        import_changes()
        driver.remove_customer(customer_id)

        import_changes()

        assert Customer.objects.get(id=customer_id).deleted

    def test_changes_nothing_when_everything_is_sent_again(self, debt_id):
        import_changes()
        LinkState.update(is_full_import_requested=True)

        run = import_changes()

        assert run.received_count > 0
        assert (run.changed_count, run.deleted_count) == (0, 0)

    def test_accepts_an_order_with_the_erp_number_and_total(self, driver, order):
        exchange_documents(driver, order)

        assert (order.status, order.erp_total) == ("Accepted", Decimal("29.70"))
        assert order.erp_number != ""
        assert driver.count_bookings("order", order.id) == 1

    def test_books_an_order_once_when_the_response_is_lost(self, driver, order):
        deliver_documents(LostResponseConnector)
        driver.process_documents()

        exchange_documents(driver, order)

        assert order.status == "Accepted"
        assert driver.count_bookings("order", order.id) == 1

    def test_rejects_an_order_with_the_erp_reason(self, driver, customer_id, order):
        driver.set_orders_refused(customer_id, True)

        exchange_documents(driver, order)

        assert order.status == "Rejected"
        assert "without giving a reason" not in order.rejection_reason
        assert driver.count_bookings("order", order.id) == 0

    def test_accepts_a_rejected_order_that_is_sent_again(self, driver, customer_id, order):
        driver.set_orders_refused(customer_id, True)
        exchange_documents(driver)
        driver.set_orders_refused(customer_id, False)
        documents.resubmit_record(order)

        exchange_documents(driver, order)

        assert (order.status, order.rejection_reason) == ("Accepted", "")
        assert driver.count_bookings("order", order.id) == 1

    def test_delivers_an_order_after_an_outage(self, driver, order):
        with driver.interrupt_link():
            assert deliver_documents().failed_count == 1

        exchange_documents(driver, order)

        assert order.status == "Accepted"

    def test_posts_a_receipt_to_its_debt(self, driver, customer_id, debt_id, receipt):
        exchange_documents(driver, receipt)

        debt = Debt.objects.get(customer_id=customer_id, id=debt_id)
        assert receipt.status == "Accepted"
        assert (debt.paid, debt.posted_receipt_ids) == (40, [receipt.id])

    def test_books_a_receipt_once_when_the_response_is_lost(self, driver, customer_id, receipt):
        deliver_documents(LostResponseConnector)
        driver.process_documents()

        exchange_documents(driver)

        assert driver.count_bookings("receipt", receipt.id) == 1
        assert Debt.objects.get(customer_id=customer_id).paid == 40

    def test_accepts_remarks_incidents_and_visits(self, driver, customer_id, product_id):
        import_changes()
        records = [
            documents.submit_remark(customer_id),
            documents.submit_incident(customer_id, product_id),
            documents.submit_visit(customer_id),
        ]

        exchange_documents(driver, *records)

        assert [record.status for record in records] == ["Accepted"] * 3

    def test_fails_an_import_during_an_outage_and_keeps_the_data(self, driver, customer_id):
        import_changes()

        with driver.interrupt_link():
            run = run_import()

        assert run.status == "failed"
        assert not run.error.startswith("Unexpected")
        assert not Customer.objects.get(id=customer_id).deleted

    def test_returns_the_stock_and_whether_it_is_live(self, driver, product_id):
        import_changes()

        with open_connector() as connector:
            level = connector.fetch_stock(product_id)

        assert (level.stock, level.is_live) == (40, driver.has_live_stock)
        assert level.stock_at.tzinfo is not None

    @pytest.mark.parametrize("unknown_id", ["999999", "../changes", ".."])
    def test_has_no_stock_or_photo_for_an_unknown_product(self, product_id, unknown_id):
        import_changes()

        with open_connector() as connector:
            assert connector.fetch_stock(unknown_id) is None
            assert connector.fetch_photo(unknown_id) is None

    def test_copies_a_photo(self, driver, product_id):
        expected = driver.set_photo(product_id, PNG_IMAGE) or ("image/png", PNG_IMAGE)

        copy_files()

        photo = ProductPhoto.objects.get(product_id=product_id)
        with photo.file.open() as file:
            assert (photo.content_type, file.read()) == expected

    def test_copies_the_catalogue(self, driver, product_id):
        driver.set_catalogue(PDF_FILE)

        copy_files()

        with CataloguePdf.objects.get().file.open() as file:
            assert file.read() == PDF_FILE
