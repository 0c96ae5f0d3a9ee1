"""Uploads records through the sync API, as the phone of the customer's seller."""

from django.utils import timezone

from routebook.accounts.models import User
from routebook.customers.models import Customer
from routebook.erp.models import OutboxEntry
from routebook.erp.results import RECORD_MODELS
from routebook.receivables.models import Debt
from tests.factories import UserFactory
from tests.support import uploads
from tests.support.client import SyncClient


def upload_record(kind, record):
    seller_code = record["sellerCode"]
    user = User.objects.filter(seller_code=seller_code).first()
    result = SyncClient(user or UserFactory(seller_code=seller_code)).upload_one(f"{kind}s", record)
    assert result["isStored"], result
    return RECORD_MODELS[kind].objects.get(id=record["id"])


def build_record_fields(customer_id):
    customer = Customer.objects.get(id=customer_id)
    return {
        "customerId": customer.id,
        "customerCode": customer.code,
        "customerName": customer.name,
        "sellerCode": customer.seller_code,
        "date": timezone.localdate().isoformat(),
    }


def submit_order(customer_id="C1", product_id="P1", **fields):
    """Three units at 10.00 with a 10% discount and 10% tax: 29.70 in all."""
    values = build_record_fields(customer_id) | fields
    lines = [uploads.build_line(productId=product_id, unitsPerPack=1)]
    order = uploads.build_order(deliveryDate=values["date"], lines=lines, **values)
    return upload_record("order", order)


def resubmit_record(record, **fields):
    """Upload the next version of `record`."""
    entry = OutboxEntry.objects.filter(record_id=record.id).latest("sync_version")
    upload_record(entry.kind, entry.data | {"syncVersion": entry.sync_version + 1} | fields)
    record.refresh_from_db()


def submit_receipt(customer_id="C1", debt_id="D1", amount="40.00"):
    debt = Debt.objects.get(customer_id=customer_id, id=debt_id)
    allocations = [{"debtId": debt_id, "invoiceNo": debt.invoice_no, "amount": amount}]
    fields = build_record_fields(customer_id)
    return upload_record(
        "receipt", uploads.build_receipt(amount, allocations=allocations, **fields)
    )


def submit_remark(customer_id="C1"):
    return upload_record("remark", uploads.build_remark(**build_record_fields(customer_id)))


def submit_incident(customer_id="C1", product_id="P1"):
    fields = build_record_fields(customer_id)
    return upload_record("incident", uploads.build_incident(productId=product_id, **fields))


def submit_visit(customer_id="C1"):
    return upload_record("visit", uploads.build_visit(**build_record_fields(customer_id)))
