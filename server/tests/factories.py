"""Each synced row is created in its own revision. Customers and records belong to seller S1."""

import uuid
from datetime import UTC, date, datetime
from decimal import Decimal

from django.utils import timezone
from factory import LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory, Password

from routebook.accounts.models import Role, Seller, User
from routebook.catalogue.models import Family, PriceList, Product, ProductGroup, Rate
from routebook.customers.models import Customer, CustomerWarning, Remark, Route, Visit
from routebook.customers.services import update_customer_assignments
from routebook.receivables.models import (
    Debt,
    InvoiceLine,
    Receipt,
    ReceiptAllocation,
    ReceiptPayment,
)
from routebook.revisions.services import create_revision
from routebook.sales.models import Incident, Order, OrderLine, SaleHistory

TODAY = date(2027, 1, 11)
NOW = datetime(2027, 1, 11, 9, 30, tzinfo=UTC)
PASSWORD = "correct horse battery"


def create_uuid():
    return str(uuid.uuid4())


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.com")
    name = "Marta Vidal"
    password = Password(PASSWORD)
    role = Role.SELLER
    seller_code = "S1"


class ManagerFactory(UserFactory):
    role = Role.MANAGER
    seller_code = ""


class SyncedFactory(DjangoModelFactory):
    @classmethod
    def _create(cls, model_class, **fields):
        with create_revision() as version:
            row = model_class.objects.create(**({"version": version} | fields))
            if model_class is Customer:
                update_customer_assignments(version=version, now=timezone.now())
        row.refresh_from_db()
        return row


class SellerFactory(SyncedFactory):
    class Meta:
        model = Seller

    code = Sequence(lambda index: f"seller-{index}")
    name = "Marta Vidal"


class NamedFactory(SyncedFactory):
    id = Sequence(lambda index: f"id-{index:05}")
    name = Sequence(lambda index: f"Name {index}")


class FamilyFactory(NamedFactory):
    class Meta:
        model = Family


class ProductGroupFactory(NamedFactory):
    class Meta:
        model = ProductGroup


class PriceListFactory(NamedFactory):
    class Meta:
        model = PriceList


class ProductFactory(NamedFactory):
    class Meta:
        model = Product

    code = SelfAttribute("id")
    price = Decimal("10.00")
    tax_rate = Decimal("0.10")


class RateFactory(SyncedFactory):
    class Meta:
        model = Rate

    price_list_id = "L1"
    product_id = Sequence(lambda index: f"product-{index:05}")
    price = Decimal("9.00")


class RouteFactory(NamedFactory):
    class Meta:
        model = Route

    seller_code = "S1"


class CustomerFactory(NamedFactory):
    class Meta:
        model = Customer

    code = SelfAttribute("id")
    erp_seller_code = "S1"


class CustomerRowFactory(SyncedFactory):
    customer = SubFactory(CustomerFactory)
    id = Sequence(lambda index: f"row-{index:05}")


class CustomerWarningFactory(CustomerRowFactory):
    class Meta:
        model = CustomerWarning

    seller_code = "S1"
    text = "Cheque returned"
    created_at = NOW


class DebtFactory(CustomerRowFactory):
    class Meta:
        model = Debt

    invoice_no = SelfAttribute("id")
    issue_date = date(2026, 12, 1)
    due_date = date(2026, 12, 31)
    amount = Decimal("100.00")


class InvoiceLineFactory(CustomerRowFactory):
    class Meta:
        model = InvoiceLine

    invoice_no = "F-1"
    qty = Decimal(1)
    price = Decimal("10.00")


class SaleHistoryFactory(CustomerRowFactory):
    class Meta:
        model = SaleHistory

    product_id = "P1"
    date = LazyFunction(timezone.localdate)
    qty = Decimal(3)
    net = Decimal("27.00")


class UploadedRecordFactory(CustomerRowFactory):
    id = LazyFunction(create_uuid)
    customer_code = SelfAttribute("customer.code")
    customer_name = SelfAttribute("customer.name")
    seller_code = "S1"
    sync_version = 1
    date = TODAY
    created_at = NOW


class OrderFactory(UploadedRecordFactory):
    class Meta:
        model = Order

    delivery_date = date(2027, 1, 12)
    total_net = Decimal("27.00")
    total_tax = Decimal("2.70")


class OrderLineFactory(DjangoModelFactory):
    class Meta:
        model = OrderLine

    order = SubFactory(OrderFactory)
    id = LazyFunction(create_uuid)
    product_id = "P1"
    product_code = "P1"
    product_name = "Chai"
    qty = Decimal(3)
    unit = "unit"
    units_per_pack = 6
    price = Decimal("10.00")
    discount_type = "pct"
    discount_value = Decimal(10)
    tax_rate = Decimal("0.10")


class ReceiptFactory(UploadedRecordFactory):
    class Meta:
        model = Receipt

    total = Decimal("80.00")


class ReceiptPaymentFactory(DjangoModelFactory):
    class Meta:
        model = ReceiptPayment

    receipt = SubFactory(ReceiptFactory)
    method = "cash"
    amount = SelfAttribute("receipt.total")


class ReceiptAllocationFactory(DjangoModelFactory):
    class Meta:
        model = ReceiptAllocation

    receipt = SubFactory(ReceiptFactory)
    debt_id = "D1"
    invoice_no = SelfAttribute("debt_id")
    amount = SelfAttribute("receipt.total")


class RemarkFactory(UploadedRecordFactory):
    class Meta:
        model = Remark

    text = "Ring the back door"
    updated_at = NOW


class VisitFactory(UploadedRecordFactory):
    class Meta:
        model = Visit

    outcome = "noSale"
    updated_at = NOW


class IncidentFactory(UploadedRecordFactory):
    class Meta:
        model = Incident

    product_id = "P1"
    sold_qty = Decimal(6)
    delivered_qty = Decimal(4)
