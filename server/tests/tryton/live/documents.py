"""Uploaded records, as the outbox hands them to a connector."""

from decimal import Decimal

from routebook.erp.protocol import Document
from tests.support import uploads
from tests.tryton.live.office import get_today


def build_document(kind, customer_id, **fields):
    data = uploads.build_record(customerId=customer_id, date=get_today().isoformat()) | fields
    return Document(kind, data["id"], 1, data)


def revise_document(document, **fields):
    version = document.sync_version + 1
    data = {**document.data, **fields, "syncVersion": version}
    return Document(document.kind, document.id, version, data)


def build_line(product_id, **fields):
    """3 units at 10.00 less 10%, taxed at 10%."""
    return uploads.build_line(productId=product_id, productName="Spring water", **fields)


def build_order(customer_id, lines, **fields):
    defaults = {
        "deliveryDate": get_today().isoformat(),
        "comment": "",
        "deliveryNote": "",
        "totalNet": "27.00",
        "totalTax": "2.70",
        "lines": lines,
    }
    return build_document("order", customer_id, **defaults | fields)


def build_receipt(customer_id, allocations, payments=None, **fields):
    """`allocations` maps debt ids to amounts and `payments` methods to amounts, by default cash."""
    total = str(sum(map(Decimal, allocations.values())))
    return build_document(
        "receipt",
        customer_id,
        total=total,
        payments=[
            {"method": method, "amount": amount, "reference": ""}
            for method, amount in (payments or {"cash": total}).items()
        ],
        allocations=[
            {"debtId": debt_id, "invoiceNo": "F-1", "amount": amount}
            for debt_id, amount in allocations.items()
        ],
        **fields,
    )
