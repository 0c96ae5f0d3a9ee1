"""Minimal valid feed rows. Keyword arguments are the feed's camelCase field names."""


def build_customer(customer_id="C1", **fields):
    row = {"id": customer_id, "code": customer_id, "name": "Harbour Café", "sellerCode": "S1"}
    return row | fields


def build_product(product_id="P1", **fields):
    row = {"id": product_id, "code": product_id, "name": "Chai", "price": "10", "taxRate": "0.10"}
    return row | fields


def build_route(route_id="R1", **fields):
    return {"id": route_id, "name": "North Coast", "sellerCode": "S1"} | fields


def build_debt(debt_id="D1", **fields):
    return {
        "customerId": "C1",
        "id": debt_id,
        "invoiceNo": f"F-{debt_id}",
        "issueDate": "2026-12-01",
        "dueDate": "2026-12-31",
        "amount": "100.00",
        "paid": "0.00",
        "postedReceiptIds": [],
    } | fields


def build_sale(**fields):
    row = {"customerId": "C1", "productId": "P1", "date": "2027-01-04", "qty": "3", "net": "27"}
    return row | fields


def build_incident(incident_id="I1", **fields):
    row = {"customerId": "C1", "id": incident_id, "productId": "P1"}
    return row | {"soldQty": "6", "deliveredQty": "4"} | fields


def build_result(record, status="Accepted", **fields):
    return {
        "kind": type(record).__name__.lower(),
        "id": record.id,
        "syncVersion": record.sync_version,
        "status": status,
    } | fields


RECEIPT_ID = "0b0e5c1e-7d1f-4c59-9f0a-3c2f7a1b9d10"
NAMED_ROW = {"id": "1", "name": "Tea"}
EVERY_TABLE = {
    "sellers": [{"code": "S1", "name": "Marta"}],
    "routes": [build_route()],
    "families": [NAMED_ROW],
    "productGroups": [NAMED_ROW],
    "priceLists": [NAMED_ROW],
    "products": [build_product(price="1.00005", stock=4, stockAt="2027-01-11T08:00:00+01:00")],
    "rates": [{"priceListId": "1", "productId": "P1", "price": "9"}],
    "customers": [build_customer(routeId="R1", lat=43.123456789, lng=-8.1, priceListId="1")],
    "debts": [build_debt(postedReceiptIds=[RECEIPT_ID])],
    "invoiceLines": [{"customerId": "C1", "invoiceNo": "F-D1", "qty": 1, "price": 0.1 + 0.2}],
    "warnings": [
        {"customerId": "C1", "id": "W1", "text": "Late", "createdAt": "2027-01-01T00:00Z"}
    ],
    "saleHistory": [build_sale(), build_sale()],
    "incidents": [build_incident()],
}
