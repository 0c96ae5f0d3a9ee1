"""From the phone's HTTP routes to Tryton and back, through the outbox and the importer."""

from decimal import Decimal

import pytest

from tests.erp.connector_suite import deliver_documents, import_changes
from tests.support.client import SyncClient, download_everything
from tests.tryton.live.documents import build_document, build_line, build_order, build_receipt


@pytest.fixture
def phone(seller):
    return SyncClient(seller)


@pytest.fixture
def debt_id(office, customer_id):
    debt_id = office.post_debt(customer_id, "100")
    import_changes()
    return debt_id


@pytest.fixture
def order(customer_id, product_id):
    import_changes()
    return build_order(customer_id, [build_line(product_id)]).data


def download_row(phone, table_name):
    phone.download()
    [row] = phone.get_rows(table_name)
    return row


def download_outstanding(phone):
    debt = download_row(phone, "debts")
    unposted = sum(Decimal(allocation["amount"]) for allocation in debt["unpostedAllocations"])
    return Decimal(debt["amount"]) - Decimal(debt["paid"]) - unposted


def test_a_customer_and_an_invoice_made_in_tryton_reach_the_phone(office, phone, product_id):
    import_changes()
    phone.download("full")
    customer_id = office.create_customer(["North Coast", "Monday"], name="El Faro")
    office.post_invoice(customer_id, [(product_id, 10, "10")])

    import_changes()

    customer, debt, line = (
        download_row(phone, name) for name in ("customers", "debts", "invoiceLines")
    )
    assert (customer["name"], customer["visitDay"]) == ("El Faro", 1)
    assert (debt["customerId"], debt["amount"], debt["paid"]) == (customer_id, "110.00", "0.00")
    assert (line["invoiceNo"], line["qty"], line["net"]) == (debt["invoiceNo"], "10.000", "100.00")


def test_moving_a_party_to_another_route_moves_it_between_phones(
    office, phone, other_seller, customer_id, debt_id
):
    phone.download("full")
    old_id, new_id = (
        office.find_id("party.category", name) for name in ("North Coast", "Old Town")
    )
    office.write("party.party", customer_id, categories=[("remove", [old_id]), ("add", [new_id])])

    import_changes()

    phone.download()
    assert phone.get_ids("debts") == []
    assert download_everything(other_seller).get_ids("debts") == [debt_id]


@pytest.mark.parametrize("method", ["create", "confirm"])
def test_an_uploaded_order_becomes_one_sale_when_the_first_response_is_lost(
    office, phone, customer_id, order, lose_response, method
):
    phone.upload_one("orders", order)
    lose_response(f"model.sale.sale.{method}")
    assert deliver_documents().failed_count == 1

    deliver_documents()

    [sale] = office.list_sales(customer_id, "number")
    row = download_row(phone, "orders")
    assert (row["status"], row["erpNumber"], row["erpTotal"]) == (
        "Accepted",
        sale["number"],
        "29.70",
    )


def test_trytons_refusal_reaches_the_phone(office, phone, customer_id, order):
    office.write("party.party", customer_id, credit_limit_amount=Decimal(20))
    phone.upload_one("orders", order)

    deliver_documents()

    row = download_row(phone, "orders")
    assert row["status"] == "Rejected"
    assert "credit limit" in row["rejectionReason"]


def test_an_uploaded_receipt_lowers_the_receivable_and_is_counted_once(
    office, phone, seller, customer_id, debt_id
):
    phone.upload_one("receipts", build_receipt(customer_id, {debt_id: "40.00"}).data)
    outstanding = [download_outstanding(phone)]

    for step in (deliver_documents, import_changes):
        step()
        outstanding.append(download_outstanding(phone))

    assert office.read("party.party", customer_id, "receivable")["receivable"] == 60
    assert [*outstanding, download_outstanding(SyncClient(seller))] == [60, 60, 60, 60]
    assert download_row(phone, "debts")["paid"] == "40.00"


def test_a_receipt_is_counted_once_when_an_import_sees_it_half_booked(
    phone, customer_id, debt_id, lose_response
):
    phone.upload_one("receipts", build_receipt(customer_id, {debt_id: "40.00"}).data)
    lose_response("model.account.statement.validate_statement")
    deliver_documents()

    import_changes()

    assert (download_outstanding(phone), download_row(phone, "receipts")["status"]) == (60, "Sent")


def test_a_receipt_for_the_whole_amount_removes_the_debt(office, phone, customer_id, debt_id):
    phone.upload_one("receipts", build_receipt(customer_id, {debt_id: "100.00"}).data)
    phone.download("full")

    deliver_documents()
    import_changes()

    assert download_row(phone, "receipts")["status"] == "Accepted"
    assert phone.get_rows("debts") == []


def test_the_office_closes_an_incident_by_editing_its_note(office, phone, customer_id, product_id):
    import_changes()
    figures = {"soldQty": "6.000", "deliveredQty": "4.000", "amountDiff": "-20.00"}
    figures |= {"promoDiff": "0.00", "discountDiff": "0.00", "note": "Broken", "orderId": None}
    phone.upload_one(
        "incidents", build_document("incident", customer_id, productId=product_id, **figures).data
    )
    deliver_documents()
    domain = [("resource", "=", f"party.party,{customer_id}")]
    [note] = office.client.search("ir.note", domain, ["message"])
    office.write("ir.note", note["id"], message=f"Closed, credited.\n{note['message']}")

    import_changes()

    incident = download_row(phone, "incidents")
    assert (incident["isOpen"], incident["note"]) == (False, "Broken")


def test_live_stock_comes_from_tryton(office, phone, product_id):
    import_changes()
    office.receive_stock(product_id, 12)

    body = phone.http.get(f"/stock/{product_id}").json()

    assert (body["stock"], body["isLive"]) == ("12.000", True)
