from datetime import timedelta
from decimal import Decimal

from tests.tryton.live.documents import build_line, build_order
from tests.tryton.live.feed import Feed
from tests.tryton.live.office import OLD_INVOICE_DATE, get_today


def test_a_credit_note_is_a_negative_debt_and_a_return(office, connector, customer_id, product_id):
    credit_note_id = office.post_invoice(customer_id, [(product_id, -3, "10")])

    feed = Feed(connector)

    debt = feed.get_row("debts", credit_note_id)
    assert (debt.amount, debt.paid) == (-33, 0)
    assert [(row.qty, row.net, row.tax) for row in feed.rows["saleHistory"]] == [(-3, -30, -3)]


def test_a_payment_at_the_office_is_paid_without_a_receipt_id(office, connector, customer_id):
    invoice_id = office.post_debt(customer_id, "100")
    office.pay_invoice(invoice_id, "40")

    debt = Feed(connector).get_row("debts", invoice_id)

    assert (debt.amount, debt.paid, debt.posted_receipt_ids) == (100, 40, [])


def test_the_due_date_is_that_of_the_first_unpaid_instalment(office, connector, customer_id):
    invoice_id = office.post_debt(customer_id, "100", payment_term=office.create_instalment_term())
    office.pay_invoice(invoice_id, "60")

    assert Feed(connector).get_row("debts", invoice_id).due_date == get_today() + timedelta(days=30)


def test_line_taxes_add_up_to_the_tax_of_the_invoice(office, connector, customer_id, product_id):
    office.post_invoice(customer_id, [(product_id, 1, "0.14")] * 3)

    taxes = [line.tax for line in Feed(connector).rows["invoiceLines"]]

    assert taxes == [Decimal("0.02"), Decimal("0.01"), Decimal("0.01")]


def test_an_open_invoice_older_than_the_history_is_still_a_debt(office, connector, customer_id):
    office.post_debt(customer_id, "100", invoice_date=OLD_INVOICE_DATE)

    feed = Feed(connector)

    assert [len(feed.rows[table]) for table in ("debts", "invoiceLines", "saleHistory")] == [
        1,
        1,
        0,
    ]


def test_returnable_packaging_is_its_own_kind_of_history(office, connector, customer_id):
    keg_id = office.create_product(categories=["Returnable packaging"])
    office.post_invoice(customer_id, [(keg_id, 2, "30")])

    assert [row.kind for row in Feed(connector).rows["saleHistory"]] == ["packaging"]


def test_history_has_the_discount_of_the_sale_in_units(office, connector, customer_id):
    product_id = office.create_product(unit="Case of 6")
    connector.send_document(
        build_order(customer_id, [build_line(product_id, unit="pack", unitsPerPack=6)])
    )
    office.post_sale_invoices(customer_id)

    [row] = Feed(connector).rows["saleHistory"]

    assert (row.qty, row.net, row.discount, row.promo_amount) == (18, 27, 3, 0)


def test_a_discount_under_a_promotion_is_a_promotion_amount(
    office, connector, customer_id, product_id
):
    line = build_line(product_id, qty="6", discountType="units", discountValue="1", promo="5 + 1")
    connector.send_document(build_order(customer_id, [line]))
    office.post_sale_invoices(customer_id)

    [row] = Feed(connector).rows["saleHistory"]

    assert (row.net, row.discount, row.promo_amount) == (50, 0, 10)


def test_a_credit_note_returns_its_share_of_the_discount(
    office, connector, customer_id, product_id
):
    connector.send_document(build_order(customer_id, [build_line(product_id)]))
    office.post_sale_invoices(customer_id)
    [sold] = Feed(connector).rows["saleHistory"]
    credit_note_id = office.create_invoice(customer_id, [(product_id, -1, "9")])
    [line_id] = office.read("account.invoice", credit_note_id, "lines")["lines"]
    office.write("account.invoice.line", line_id, origin=f"account.invoice.line,{sold.id}")
    office.press("account.invoice", credit_note_id, "post")

    assert Feed(connector).get_row("saleHistory", str(line_id)).discount == -1
