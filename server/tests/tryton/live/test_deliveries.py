import pytest

from tests.tryton.live.documents import build_line, build_order
from tests.tryton.live.feed import Feed


@pytest.fixture
def order(connector, customer_id, product_id):
    order = build_order(customer_id, [build_line(product_id, qty="10")])
    connector.send_document(order)
    return order


@pytest.mark.usefixtures("order")
def test_an_order_that_awaits_its_first_shipment_is_no_incident(connector):
    assert Feed(connector).rows["incidents"] == []


def test_a_short_delivery_is_an_open_incident(office, connector, customer_id, order, create_cursor):
    cursor = create_cursor()
    office.ship(customer_id, 6)

    [incident] = Feed(connector, cursor).rows["incidents"]

    assert (incident.order_id, incident.sold_qty, incident.delivered_qty) == (order.id, 10, 6)
    assert (incident.amount_diff, incident.discount_diff, incident.is_open) == (-36, -4, True)


@pytest.mark.usefixtures("order")
def test_delivering_the_rest_removes_the_incident(office, connector, customer_id, create_cursor):
    office.ship(customer_id, 6)
    [incident] = Feed(connector).rows["incidents"]
    cursor = create_cursor()
    office.ship(customer_id, 4)

    feed = Feed(connector, cursor)

    assert feed.deletions["incidents"] == [{"customerId": customer_id, "id": incident.id}]


@pytest.mark.usefixtures("order")
def test_ignoring_the_cancelled_rest_closes_the_incident(office, connector, customer_id):
    office.ship(customer_id, 6)
    office.press("stock.shipment.out", office.find_open_shipment(customer_id)["id"], "cancel")
    [sale] = office.list_sales(customer_id, "lines.moves.state")
    [line] = sale["lines."]
    cancelled_ids = [move["id"] for move in line["moves."] if move["state"] == "cancelled"]
    office.write("sale.line", line["id"], moves_ignored=[("add", cancelled_ids)])
    office.press("sale.sale", sale["id"], "process")

    [incident] = Feed(connector).rows["incidents"]

    assert (incident.note, incident.is_open) == ("The rest will not be delivered.", False)
