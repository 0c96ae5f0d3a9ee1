from datetime import timedelta
from decimal import Decimal

import pytest

from routebook.erp.errors import ErpUnavailableError
from tests.tryton.live.documents import build_line, build_order, revise_document
from tests.tryton.live.feed import Feed
from tests.tryton.live.office import get_today


@pytest.fixture
def order(customer_id, product_id):
    return build_order(customer_id, [build_line(product_id)])


def list_sale_states(office, customer_id):
    return [sale["state"] for sale in office.list_sales(customer_id)]


def test_an_order_is_accepted_with_the_number_and_total_of_its_sale(
    office, connector, customer_id, order
):
    result = connector.send_document(order)

    [sale] = office.list_sales(customer_id, "number")
    assert (result.status, result.erp_number) == ("Accepted", sale["number"])
    assert (result.erp_total, result.is_invoiced) == (Decimal("29.70"), False)


def test_the_total_is_trytons_own_when_it_rounds_differently(connector, customer_id, product_id):
    # Routebook rounds the tax of each line, 0.025, up to 0.03 and arrives at 0.56.
    lines = [build_line(product_id, qty="1", price="0.25", discountValue="0") for _ in range(2)]

    assert connector.send_document(build_order(customer_id, lines)).erp_total == Decimal("0.55")


def test_dates_and_texts_reach_the_sale(office, connector, customer_id, product_id):
    sale_date, delivery_date = get_today() - timedelta(days=1), get_today() + timedelta(days=2)
    connector.send_document(
        build_order(
            customer_id,
            [build_line(product_id, note="Long date")],
            date=sale_date.isoformat(),
            deliveryDate=delivery_date.isoformat(),
            comment="Call first",
        )
    )

    [sale] = office.list_sales(customer_id, "sale_date", "shipping_date", "comment", "lines.note")

    assert (sale["sale_date"], sale["shipping_date"]) == (sale_date, delivery_date)
    assert (sale["comment"], sale["lines."][0]["note"]) == ("Call first", "Long date")


def test_the_delivery_note_reaches_the_shipment(office, connector, customer_id, product_id):
    connector.send_document(
        build_order(customer_id, [build_line(product_id)], deliveryNote="Back door")
    )

    [note] = office.list_notes(f"stock.shipment.out,{office.find_open_shipment(customer_id)['id']}")

    assert note.splitlines()[0] == "Back door"


@pytest.mark.parametrize(
    ("units_per_pack", "expected"), [(6, ("Case of 6", 3, 9)), (4, ("Unit", 12, Decimal("2.25")))]
)
def test_packs_are_sold_in_the_sale_unit_only_if_it_has_their_size(
    office, connector, customer_id, units_per_pack, expected
):
    product_id = office.create_product(unit="Case of 6")
    line = build_line(product_id, unit="pack", unitsPerPack=units_per_pack)
    connector.send_document(build_order(customer_id, [line]))

    [sale] = office.list_sales(customer_id, "lines.unit.name", "lines.quantity", "lines.unit_price")

    [sold] = sale["lines."]
    assert (sold["unit."]["name"], sold["quantity"], sold["unit_price"]) == expected


def test_each_line_takes_the_tax_of_its_product(office, connector, customer_id, product_id):
    lines = [build_line(product_id), build_line(office.create_product(tax="VAT 21"))]

    assert connector.send_document(build_order(customer_id, lines)).erp_total == Decimal("62.37")


def test_the_tax_rule_of_the_customer_applies(office, connector, product_id):
    exemption = {"origin_tax": office.find_id("account.tax", "VAT 10"), "tax": None}
    rule_id = office.create("account.tax.rule", name="Exempt", lines=[("create", [exemption])])
    customer_id = office.create_customer(customer_tax_rule=int(rule_id))

    assert (
        connector.send_document(build_order(customer_id, [build_line(product_id)])).erp_total == 27
    )


@pytest.mark.parametrize("method", ["create", "quote", "confirm"])
def test_a_retry_after_a_lost_response_completes_the_same_sale(
    office, connector, customer_id, order, lose_response, method
):
    lose_response(f"model.sale.sale.{method}")
    with pytest.raises(ErpUnavailableError):
        connector.send_document(order)

    assert connector.send_document(order).status == "Accepted"
    assert list_sale_states(office, customer_id) == ["processing"]


def test_a_later_version_of_an_accepted_order_books_nothing(office, connector, customer_id, order):
    connector.send_document(order)

    assert connector.send_document(revise_document(order)).status == "Accepted"
    assert list_sale_states(office, customer_id) == ["processing"]


def test_a_sale_that_the_office_confirms_first_is_accepted(
    office, connector, customer_id, order, intercept_call
):
    def confirm_first(forward):
        office.press("sale.sale", office.list_sales(customer_id)[0]["id"], "confirm")
        return forward()

    intercept_call("model.sale.sale.confirm", confirm_first)

    assert connector.send_document(order).status == "Accepted"
    assert list_sale_states(office, customer_id) == ["processing"]


def test_an_order_over_the_credit_limit_is_rejected_with_trytons_message(
    office, connector, customer_id, order
):
    office.write("party.party", customer_id, credit_limit_amount=Decimal(20))

    result = connector.send_document(order)

    assert result.status == "Rejected"
    assert "credit limit" in result.reason
    assert office.list_sales(customer_id) == []


def test_a_corrected_order_is_booked_once(office, connector, customer_id, product_id, order):
    office.write("party.party", customer_id, credit_limit_amount=Decimal(20))
    connector.send_document(order)

    result = connector.send_document(
        revise_document(order, lines=[build_line(product_id, qty="1")])
    )

    assert (result.status, result.sync_version, result.erp_total) == (
        "Accepted",
        2,
        Decimal("9.90"),
    )
    assert list_sale_states(office, customer_id) == ["processing"]


def test_a_user_who_may_exceed_credit_limits_passes_the_warning(
    office, connector, customer_id, order
):
    office.write("party.party", customer_id, credit_limit_amount=Decimal(20))

    with office.change_connector_group("add", "Account Credit Limit"):
        assert connector.send_document(order).status == "Accepted"


def test_a_fraction_of_an_indivisible_unit_is_rejected(connector, customer_id, product_id):
    result = connector.send_document(build_order(customer_id, [build_line(product_id, qty="1.5")]))

    assert result.status == "Rejected"
    assert "Quantity" in result.reason


def test_a_product_that_is_not_salable_is_rejected(office, connector, product_id, order):
    office.write("product.template", office.get_template_id(product_id), salable=False)

    assert connector.send_document(order).reason == "Spring water is not for sale in Tryton."


def test_an_order_of_a_deactivated_customer_is_rejected(office, connector, customer_id, order):
    office.write("party.party", customer_id, active=False)

    assert connector.send_document(order).reason == "This customer is no longer active in Tryton."


def test_a_sale_cancelled_by_the_office_is_not_booked_again(
    office, connector, customer_id, order, lose_response
):
    lose_response("model.sale.sale.quote")
    with pytest.raises(ErpUnavailableError):
        connector.send_document(order)
    office.press("sale.sale", office.list_sales(customer_id)[0]["id"], "cancel")

    assert connector.send_document(order).reason == "The office cancelled it in Tryton."
    assert list_sale_states(office, customer_id) == ["cancelled"]


def test_a_later_version_cancels_the_reopened_sale_of_an_earlier_one(
    office, connector, customer_id, order, lose_response
):
    lose_response("model.sale.sale.quote")
    with pytest.raises(ErpUnavailableError):
        connector.send_document(order)
    office.press("sale.sale", office.list_sales(customer_id)[0]["id"], "cancel", "draft")

    assert connector.send_document(revise_document(order)).status == "Accepted"
    assert list_sale_states(office, customer_id) == ["cancelled", "processing"]


def test_a_create_that_commits_during_its_retry_leaves_one_sale(
    office, connector, customer_id, order, intercept_call
):
    def create_twice(forward):
        forward()
        return forward()

    intercept_call("model.sale.sale.create", create_twice)

    assert connector.send_document(order).status == "Accepted"
    assert list_sale_states(office, customer_id) == ["processing"]


def test_posting_the_invoice_marks_the_order_invoiced(
    office, connector, customer_id, order, create_cursor
):
    connector.send_document(order)
    cursor = create_cursor()
    office.post_sale_invoices(customer_id)

    assert Feed(connector, cursor).get_row("results", order.id).is_invoiced
