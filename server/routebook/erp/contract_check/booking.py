"""The one check that writes to the ERP."""

import time
import uuid

from django.utils import timezone

from routebook.core.money import round_amount
from routebook.erp.contract_check.checks import ContractCheck, ContractViolationError
from routebook.erp.protocol import Document
from routebook.erp.schemas import CustomerRow, DocumentResult, ProductRow

RESULT_POLL_INTERVAL_SECONDS = 2


def book_order(
    check: ContractCheck, customer_id: str, product_id: str, *, timeout_seconds: float
) -> str:
    """Send a real order for one unit twice, and require one decision on it."""
    customer = check.rows["customers"].get(customer_id)
    product = check.rows["products"].get(product_id)
    if not isinstance(customer, CustomerRow) or not isinstance(product, ProductRow):
        raise ContractViolationError("The customer or the product is not in the feed.")
    route = check.rows["routes"].get(customer.route_id or "")
    seller_code = getattr(route, "seller_code", "") or customer.seller_code
    document = build_test_order(customer, product, seller_code)
    check.connector.send_document(document)
    check.connector.send_document(document)

    deadline = time.monotonic() + timeout_seconds
    while not (results := _fetch_results(check, document)):
        if time.monotonic() >= deadline:
            raise ContractViolationError(
                f"No result for order {document.id} within {timeout_seconds:g} s."
            )
        time.sleep(RESULT_POLL_INTERVAL_SECONDS)
    results += _fetch_results(check, document)
    if len({(result.sync_version, result.status, result.erp_number) for result in results}) > 1:
        raise ContractViolationError(f"Order {document.id} got two different results.")
    if results[0].status == "Rejected":
        raise ContractViolationError(f"The ERP rejected the order: {results[0].reason}")
    return f"booked as {results[0].erp_number!r}; check that it exists once, then cancel it"


def _fetch_results(check: ContractCheck, document: Document) -> list[DocumentResult]:
    pages = check.connector.fetch_changes(check.cursor)
    results = [result for page in pages for result in check.read_page(page)]
    return [result for result in results if str(result.id) == document.id]


def build_test_order(customer: CustomerRow, product: ProductRow, seller_code: str) -> Document:
    order_id = str(uuid.uuid4())
    today = timezone.localdate().isoformat()
    net = round_amount(product.price)
    line = {
        "id": str(uuid.uuid4()),
        "productId": product.id,
        "productCode": product.code,
        "productName": product.name,
        "qty": "1.000",
        "unit": "unit",
        "unitsPerPack": product.units_per_pack,
        "price": f"{product.price:.4f}",
        "discountType": "pct",
        "discountValue": "0.0000",
        "taxRate": f"{product.tax_rate:.5f}",
        "promo": None,
        "note": "",
    }
    data = {
        "id": order_id,
        "customerId": customer.id,
        "customerCode": customer.code,
        "customerName": customer.name,
        "sellerCode": seller_code,
        "syncVersion": 1,
        "date": today,
        "createdAt": timezone.now().isoformat(),
        "deliveryDate": today,
        "comment": "Routebook contract check. Do not deliver.",
        "deliveryNote": "",
        "totalNet": str(net),
        "totalTax": str(round_amount(net * product.tax_rate)),
        "resolution": None,
        "lines": [line],
    }
    return Document("order", order_id, 1, data)
