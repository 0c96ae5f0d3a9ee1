"""What an exchange reads after the first."""

import json
from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from tests.tryton.live.feed import Feed


def shift_cursor(cursor, field_name, delta):
    fields = json.loads(cursor)
    fields[field_name] = (datetime.fromisoformat(fields[field_name]) + delta).isoformat()
    return json.dumps(fields)


def test_an_exchange_without_changes_reads_no_rows(office, connector, customer_id):
    office.post_debt(customer_id, "100")
    office.wait_for_next_second()

    feed = Feed(connector, Feed(connector).cursor)

    assert (list(feed.rows), list(feed.deletions), feed.snapshot_tables) == (["company"], [], set())


def test_an_edited_address_rereads_only_its_customer(office, connector, customer_id, create_cursor):
    office.create_customer()
    cursor = create_cursor()
    [address_id] = office.read("party.party", customer_id, "addresses")["addresses"]
    office.write("party.address", address_id, city="Bonn")

    customers = Feed(connector, cursor).rows["customers"]

    assert [(customer.id, customer.town) for customer in customers] == [(customer_id, "Bonn")]


def test_a_deactivated_contact_mechanism_is_dropped(office, connector, create_cursor):
    customer_id = office.create_customer(details={"Visit order": "30"})
    cursor = create_cursor()
    party = office.read("party.party", customer_id, "contact_mechanisms")
    office.write("party.contact_mechanism", party["contact_mechanisms"][0], active=False)

    assert Feed(connector, cursor).get_row("customers", customer_id).visit_order is None


def test_a_deactivated_party_is_deleted(office, connector, customer_id, create_cursor):
    cursor = create_cursor()
    office.write("party.party", customer_id, active=False)

    assert Feed(connector, cursor).deletions["customers"] == [{"id": customer_id}]


def test_a_party_that_gets_a_route_brings_its_invoices(office, connector, create_cursor):
    party_id = office.create_customer(categories=[])
    invoice_id = office.post_debt(party_id, "100")
    cursor = create_cursor()
    route_id = office.find_id("party.category", "Old Town")
    office.write("party.party", party_id, categories=[("add", [route_id])])

    assert [debt.id for debt in Feed(connector, cursor).rows["debts"]] == [invoice_id]


def test_a_category_moved_under_a_seller_brings_its_customers(office, connector, create_cursor):
    route_id = office.create("party.category", name="Harbour")
    party_id = office.create_customer(categories=["Harbour"])
    invoice_id = office.post_debt(party_id, "100")
    cursor = create_cursor()
    office.write(
        "party.category", route_id, parent=office.find_id("party.category", "S2 Daniel Roig")
    )

    feed = Feed(connector, cursor)

    assert feed.get_row("customers", party_id).seller_code == "S2"
    assert [debt.id for debt in feed.rows["debts"]] == [invoice_id]


def test_a_stock_move_rereads_only_its_product(office, connector, product_id, create_cursor):
    office.create_product()
    cursor = create_cursor()
    office.receive_stock(product_id, 12)

    products = Feed(connector, cursor).rows["products"]

    assert [(product.id, product.stock) for product in products] == [(product_id, 12)]


def test_a_deactivated_product_becomes_inactive(office, connector, product_id, create_cursor):
    cursor = create_cursor()
    office.write("product.template", office.get_template_id(product_id), active=False)

    assert not Feed(connector, cursor).get_row("products", product_id).is_active


def test_a_new_list_price_changes_the_rates(office, connector, product_id, create_cursor):
    office.create_price_list("list_price * 0.9")
    cursor = create_cursor()
    office.write("product.template", office.get_template_id(product_id), list_price=Decimal(20))

    assert [rate.price for rate in Feed(connector, cursor).rows["rates"]] == [18]


@pytest.mark.usefixtures("product_id")
def test_an_edited_price_list_line_changes_the_rates(office, connector, create_cursor):
    price_list_id = office.create_price_list("list_price * 0.9")
    cursor = create_cursor()
    [line_id] = office.read("product.price_list", price_list_id, "lines")["lines"]
    office.write("product.price_list.line", line_id, formula="list_price * 0.5")

    assert [rate.price for rate in Feed(connector, cursor).rows["rates"]] == [5]


def test_a_paid_invoice_stops_being_a_debt_and_stays_history(
    office, connector, customer_id, create_cursor
):
    invoice_id = office.post_debt(customer_id, "100")
    cursor = create_cursor()
    office.pay_invoice(invoice_id, "100")

    feed = Feed(connector, cursor)

    assert feed.deletions["debts"] == [{"customerId": customer_id, "id": invoice_id}]
    assert (len(feed.deletions["invoiceLines"]), len(feed.rows["saleHistory"])) == (1, 1)


def test_a_cancelled_invoice_leaves_the_history(office, connector, customer_id, create_cursor):
    invoice_id = office.post_debt(customer_id, "100")
    cursor = create_cursor()
    office.press("account.invoice", invoice_id, "cancel")

    feed = Feed(connector, cursor)

    assert (len(feed.deletions["debts"]), len(feed.deletions["saleHistory"])) == (1, 1)


def test_a_cancelled_statement_reopens_the_debt(office, connector, customer_id, create_cursor):
    invoice_id = office.post_debt(customer_id, "100")
    statement_id = office.pay_invoice(invoice_id, "40")
    cursor = create_cursor()
    office.press("account.statement", statement_id, "cancel")

    assert Feed(connector, cursor).get_row("debts", invoice_id).paid == 0


def test_a_deleted_warning_is_missing_from_a_new_snapshot(
    office, connector, customer_id, create_cursor
):
    note_id = office.create("ir.note", resource=f"party.party,{customer_id}", message="Warning: x")
    cursor = create_cursor()
    office.delete("ir.note", note_id)

    feed = Feed(connector, cursor)

    assert (feed.snapshot_tables, feed.rows["warnings"]) == ({"warnings"}, [])


def test_a_record_stamped_before_the_cursor_is_read_within_the_overlap(
    connector, customer_id, create_cursor, settings
):
    cursor = create_cursor()
    settings.TRYTON_OVERLAP_SECONDS = 300

    assert [customer.id for customer in Feed(connector, cursor).rows["customers"]] == [customer_id]


def test_everything_is_read_again_once_a_day(connector, create_cursor):
    cursor = shift_cursor(create_cursor(), "refreshed_at", timedelta(hours=-24))

    assert {"customers", "products", "debts"} <= Feed(connector, cursor).snapshot_tables


def test_the_cursor_of_another_connector_reads_everything(connector):
    assert {"customers", "products", "debts"} <= Feed(connector, "batch-17").snapshot_tables
