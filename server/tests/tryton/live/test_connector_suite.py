from contextlib import contextmanager
from decimal import Decimal

import pytest

from tests.erp.connector_suite import ConnectorSuite
from tests.support.network import find_closed_port

BOOKING_SEARCHES = {"order": ("sale.sale", "reference"), "receipt": ("account.statement", "name")}


class TrytonDriver:
    seller_code = "S1"
    has_live_stock = True

    def __init__(self, office, settings, unreachable_url):
        self.office = office
        self.settings = settings
        self.unreachable_url = unreachable_url

    def create_customer(self, name):
        return self.office.create_customer(name=name)

    def rename_customer(self, customer_id, name):
        self.office.write("party.party", customer_id, name=name)

    def remove_customer(self, customer_id):
        self.office.write("party.party", customer_id, active=False)

    def create_product(self, name, price, stock):
        product_id = self.office.create_product(name=name, price=price)
        self.office.receive_stock(product_id, stock)
        return product_id

    def create_invoice(self, customer_id, product_id, qty, price):
        return self.office.post_invoice(customer_id, [(product_id, qty, price)])

    def set_orders_refused(self, customer_id, is_refused):
        limit = Decimal(0) if is_refused else None
        self.office.write("party.party", customer_id, credit_limit_amount=limit)

    def process_documents(self):
        """Tryton decides on a document while it is delivered."""

    def count_bookings(self, kind, document_id):
        model, field_name = BOOKING_SEARCHES[kind]
        domain = [(field_name, "like", f"%{document_id}%")]
        return self.office.client.call(model, "search_count", domain)

    def set_photo(self, product_id, content):
        template_id = self.office.get_template_id(product_id)
        image_id = self.office.create("product.image", template=template_id, image=content)
        return "image/jpeg", self.office.read("product.image", image_id, "image")["image"]

    def set_catalogue(self, content):
        self.office.attach_catalogue(content)

    @contextmanager
    def interrupt_link(self):
        url, self.settings.TRYTON_URL = self.settings.TRYTON_URL, self.unreachable_url
        yield
        self.settings.TRYTON_URL = url


class TestTrytonConnector(ConnectorSuite):
    @pytest.fixture
    def driver(self, office, settings):
        return TrytonDriver(office, settings, f"http://127.0.0.1:{find_closed_port()}")
