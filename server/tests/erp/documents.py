"""Stores records and queues them for the ERP, as an upload does."""

from decimal import Decimal

from django.utils import timezone

from routebook.customers.models import Customer
from routebook.erp.outbox import enqueue_document
from routebook.receivables.models import Debt
from tests import factories


def build_record_values(customer_id):
    customer = Customer.objects.get(id=customer_id)
    return {"customer": customer, "seller_code": customer.seller_code, "date": timezone.localdate()}


def enqueue_record(kind, record, data):
    common_data = {
        "id": record.id,
        "customerId": record.customer_id,
        "customerCode": record.customer_code,
        "customerName": record.customer_name,
        "sellerCode": record.seller_code,
        "syncVersion": record.sync_version,
        "date": record.date.isoformat(),
        "createdAt": record.created_at.isoformat(),
    }
    enqueue_document(
        kind=kind, record_id=record.id, sync_version=record.sync_version, data=common_data | data
    )
    return record


def enqueue_order(order, product_id):
    line = {
        "id": factories.create_uuid(),
        "productId": product_id,
        "productCode": product_id,
        "productName": "Chai",
        "qty": "3.000",
        "unit": "unit",
        "unitsPerPack": 1,
        "price": "10.0000",
        "discountType": "pct",
        "discountValue": "10.0000",
        "taxRate": "0.10000",
        "promo": None,
        "note": "",
    }
    data = {
        "deliveryDate": order.delivery_date.isoformat(),
        "comment": "",
        "deliveryNote": "",
        "totalNet": "27.00",
        "totalTax": "2.70",
        "resolution": None,
        "lines": [line],
    }
    return enqueue_record("order", order, data)


def submit_order(customer_id, product_id="P1", **fields):
    """Three units at 10.00 with a 10% discount and 10% tax: 29.70 in all."""
    values = build_record_values(customer_id) | fields
    return enqueue_order(factories.OrderFactory(delivery_date=values["date"], **values), product_id)


def resubmit_order(order, product_id="P1"):
    order.refresh_from_db()
    order.sync_version += 1
    order.status = "Sent"
    order.rejection_reason = ""
    order.save()
    return enqueue_order(order, product_id)


def submit_receipt(customer_id, debt_id, amount):
    debt = Debt.objects.get(customer_id=customer_id, id=debt_id)
    receipt = factories.ReceiptFactory(total=Decimal(amount), **build_record_values(customer_id))
    factories.ReceiptPaymentFactory(receipt=receipt)
    factories.ReceiptAllocationFactory(receipt=receipt, debt_id=debt_id, invoice_no=debt.invoice_no)
    data = {
        "total": amount,
        "payments": [{"method": "cash", "amount": amount, "reference": ""}],
        "allocations": [{"debtId": debt_id, "invoiceNo": debt.invoice_no, "amount": amount}],
        "resolution": None,
        "resolutionNote": "",
    }
    return enqueue_record("receipt", receipt, data)


def submit_remark(customer_id, **fields):
    remark = factories.RemarkFactory(**build_record_values(customer_id), **fields)
    data = {"text": remark.text, "updatedAt": remark.updated_at.isoformat(), "deleted": False}
    return enqueue_record("remark", remark, data)


def submit_incident(customer_id, product_id="P1"):
    incident = factories.IncidentFactory(product_id=product_id, **build_record_values(customer_id))
    data = {
        "orderId": None,
        "productId": product_id,
        "soldQty": "6.000",
        "deliveredQty": "4.000",
        "amountDiff": "0.00",
        "promoDiff": "0.00",
        "discountDiff": "0.00",
        "note": "Two bottles were broken",
        "resolution": None,
    }
    return enqueue_record("incident", incident, data)


def submit_visit(customer_id):
    visit = factories.VisitFactory(reason="Closed", **build_record_values(customer_id))
    data = {
        "outcome": "noSale",
        "reason": visit.reason,
        "updatedAt": visit.updated_at.isoformat(),
        "deleted": False,
    }
    return enqueue_record("visit", visit, data)
