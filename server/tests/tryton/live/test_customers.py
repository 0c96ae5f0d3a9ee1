from datetime import date
from decimal import Decimal

from tests.tryton.live.feed import Feed
from tests.tryton.live.office import OLD_INVOICE_DATE, get_today


def test_categories_give_the_seller_route_day_and_frequency(office, connector):
    customer_id = office.create_customer(["North Coast", "Thursday", "Every 2 weeks"])

    feed = Feed(connector)

    customer = feed.get_row("customers", customer_id)
    route = feed.get_row("routes", customer.route_id)
    assert (customer.visit_day, customer.frequency_weeks) == (4, 2)
    assert (route.name, route.seller_code) == ("North Coast", "S1")
    assert [(seller.code, seller.name) for seller in feed.rows["sellers"]] == [
        ("S1", "Marta Vidal"),
        ("S2", "Daniel Roig"),
    ]


def test_named_contact_mechanisms_give_the_visit_details(office, connector):
    details = {
        "Anchor date": "2026-12-14",
        "visit order": "30",
        "Coordinates": "50.9375, 6.9603",
        "Opening hours": "9-14, 17-20",
        "Delivery notes": "Back door",
    }
    customer_id = office.create_customer(details=details)

    customer = Feed(connector).get_row("customers", customer_id)

    assert (customer.anchor_date, customer.visit_order) == (date(2026, 12, 14), 30)
    assert (customer.lat, customer.lng) == (50.9375, 6.9603)
    assert (customer.open_hours, customer.delivery_notes) == ("9-14, 17-20", "Back door")


def test_a_visit_day_alone_means_weekly_from_the_creation_of_the_party(office, connector):
    customer_id = office.create_customer(["North Coast", "Monday"])

    customer = Feed(connector).get_row("customers", customer_id)

    assert (customer.frequency_weeks, customer.anchor_date) == (1, get_today())


def test_the_sheet_uses_the_delivery_address_and_the_fiscal_data(office, connector):
    shop = {
        "party_name": "El Faro",
        "street": "Calle Mar 4",
        "postal_code": "11001",
        "city": "Cádiz",
    }
    customer_id = office.create_customer(
        name="Faro Hostelería SL",
        addresses=[("create", [{"city": "Madrid"}, shop | {"delivery": True}])],
        identifiers=[("create", [{"type": "eu_vat", "code": "ESB58378431"}])],
        contact_mechanisms=[("create", [{"type": "email", "value": "faro@example.com"}])],
        credit_limit_amount=Decimal(1000),
    )

    customer = Feed(connector).get_row("customers", customer_id)

    assert (customer.name, customer.legal_name) == ("El Faro", "Faro Hostelería SL")
    assert (customer.town, customer.postal_address) == ("Cádiz", "Calle Mar 4, 11001 Cádiz")
    assert (customer.tax_id, customer.email) == ("ESB58378431", "faro@example.com")
    assert customer.credit_limit == 1000


def test_a_party_directly_under_a_seller_has_no_route(office, connector):
    customer_id = office.create_customer(["S2 Daniel Roig"])

    customer = Feed(connector).get_row("customers", customer_id)

    assert (customer.seller_code, customer.route_id, customer.visit_day) == ("S2", None, None)


def test_a_party_without_a_seller_is_not_a_customer(office, connector):
    office.create_customer(["Monday"])

    assert Feed(connector).rows["customers"] == []


def test_a_party_on_two_routes_is_reported_and_the_others_are_read(office, connector, customer_id):
    ambiguous_id = office.create_customer(["North Coast", "Old Town"])

    feed = Feed(connector)

    assert [(error.row["id"], error.field_name) for error in feed.errors] == [
        (ambiguous_id, "sellerCode")
    ]
    assert [customer.id for customer in feed.rows["customers"]] == [customer_id]


def test_an_unreadable_anchor_date_is_reported(office, connector):
    office.create_customer(details={"Anchor date": "03/04/2027"})

    assert [error.field_name for error in Feed(connector).errors] == ["anchorDate"]


def test_the_last_sale_date_ignores_credit_notes(office, connector, customer_id, product_id):
    office.post_invoice(customer_id, [(product_id, 2, "10")], invoice_date=OLD_INVOICE_DATE)
    office.post_invoice(customer_id, [(product_id, -1, "10")])

    assert Feed(connector).get_row("customers", customer_id).last_sale_date == OLD_INVOICE_DATE


def test_only_a_note_that_starts_with_warning_is_a_warning(office, connector, customer_id):
    for message in ("Warning: Cash only", "Asked about a warning: none given"):
        office.create("ir.note", resource=f"party.party,{customer_id}", message=message)

    [warning] = Feed(connector).rows["warnings"]

    assert (warning.customer_id, warning.seller_code, warning.text) == (
        customer_id,
        "S1",
        "Cash only",
    )
