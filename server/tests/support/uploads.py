"""Wire-shaped records of seller S1 for customer C1."""

from tests.factories import create_uuid


def build_record(**fields):
    return {
        "id": create_uuid(),
        "customerId": "C1",
        "customerCode": "C-1",
        "customerName": "Café Ávila",
        "sellerCode": "S1",
        "syncVersion": 1,
        "date": "2027-01-11",
        "createdAt": "2027-01-11T09:30:00.000Z",
    } | fields


def build_line(**fields):
    return {
        "id": create_uuid(),
        "productId": "P1",
        "productCode": "P-1",
        "productName": "Chai",
        "qty": "3.000",
        "unit": "unit",
        "unitsPerPack": 6,
        "price": "10.0000",
        "discountType": "pct",
        "discountValue": "10.0000",
        "taxRate": "0.10000",
        "promo": None,
        "note": "",
    } | fields


def build_order(**fields):
    order = build_record(
        deliveryDate="2027-01-12",
        comment="",
        deliveryNote="",
        totalNet="27.00",
        totalTax="2.70",
        resolution=None,
        lines=[build_line()],
    )
    return order | fields


def build_receipt(amount="80.00", **fields):
    receipt = build_record(
        total=amount,
        payments=[{"method": "cash", "amount": amount, "reference": ""}],
        allocations=[{"debtId": "D1", "invoiceNo": "F-1", "amount": amount}],
        resolution=None,
        resolutionNote="",
    )
    return receipt | fields


def build_remark(**fields):
    remark = build_record(text="Back door", updatedAt="2027-01-11T09:31:00.000Z", deleted=False)
    return remark | fields


def build_visit(**fields):
    visit = build_record(
        outcome="noSale", reason="Closed", updatedAt="2027-01-11T09:31:00.000Z", deleted=False
    )
    return visit | fields


def build_incident(**fields):
    incident = build_record(
        orderId=None,
        productId="P1",
        soldQty="6.000",
        deliveredQty="4.000",
        amountDiff="-20.00",
        promoDiff="0.00",
        discountDiff="0.00",
        note="",
        resolution=None,
    )
    return incident | fields


RECORD_BUILDERS = {
    "orders": build_order,
    "receipts": build_receipt,
    "remarks": build_remark,
    "incidents": build_incident,
    "visits": build_visit,
}
