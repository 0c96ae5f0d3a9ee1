from decimal import Decimal

import pytest

from routebook.erp.errors import ErpResponseError, ErpUnavailableError
from tests.tryton.live.documents import build_receipt, revise_document
from tests.tryton.live.feed import Feed


@pytest.fixture
def debt_id(office, customer_id):
    return office.post_debt(customer_id, "100")


@pytest.fixture
def receipt(customer_id, debt_id):
    return build_receipt(customer_id, {debt_id: "40.00"}, {"cash": "25.00", "card": "15.00"})


def list_statement_states(office, customer_id):
    return [statement["state"] for statement in office.list_statements(customer_id)]


def test_several_methods_pay_several_invoices(office, connector, customer_id, debt_id):
    newer_debt_id = office.post_debt(customer_id, "50")
    receipt = build_receipt(
        customer_id,
        {debt_id: "100.00", newer_debt_id: "20.00"},
        {"cash": "70.00", "cheque": "50.00"},
    )

    result = connector.send_document(receipt)

    statements = office.list_statements(customer_id, "journal.name", "total_amount")
    assert (result.status, result.erp_total) == ("Accepted", 120)
    assert [(item["journal."]["name"], item["total_amount"]) for item in statements] == [
        ("Routebook cash", 70),
        ("Routebook cheque", 50),
    ]
    assert office.read("account.invoice", debt_id, "state")["state"] == "paid"
    assert office.get_amount_to_pay(newer_debt_id) == 30


def test_the_receipt_takes_the_number_of_its_account_move(office, connector, customer_id, receipt):
    result = connector.send_document(receipt)

    [line] = office.list_statements(customer_id, "lines.move.number")[0]["lines."]
    assert result.erp_number == line["move."]["number"]


def test_a_cheque_number_reaches_the_statement_line(office, connector, customer_id, receipt):
    payments = [{"method": "cheque", "amount": "40.00", "reference": "0012345"}]
    connector.send_document(revise_document(receipt, payments=payments))

    [statement] = office.list_statements(customer_id, "lines.number")

    assert [line["number"] for line in statement["lines."]] == ["0012345"]


def test_the_debt_lists_the_receipt_that_its_paid_amount_includes(
    connector, debt_id, receipt, create_cursor
):
    cursor = create_cursor()
    connector.send_document(receipt)

    feed = Feed(connector, cursor)

    debt = feed.get_row("debts", debt_id)
    assert (debt.paid, debt.posted_receipt_ids) == (40, [receipt.id])
    assert feed.get_row("results", receipt.id).status == "Accepted"


def test_a_receipt_that_settles_an_instalment_is_listed_too(office, connector, customer_id):
    debt_id = office.post_debt(customer_id, "100", payment_term=office.create_instalment_term())
    receipt = build_receipt(customer_id, {debt_id: "50.00"})
    connector.send_document(receipt)

    debt = Feed(connector).get_row("debts", debt_id)

    assert (debt.paid, debt.posted_receipt_ids) == (50, [receipt.id])


@pytest.mark.parametrize("method", ["create", "validate_statement", "post"])
def test_a_retry_after_a_lost_response_pays_once(
    office, connector, customer_id, debt_id, receipt, lose_response, method
):
    lose_response(f"model.account.statement.{method}")
    with pytest.raises(ErpUnavailableError):
        connector.send_document(receipt)

    assert connector.send_document(receipt).status == "Accepted"
    assert list_statement_states(office, customer_id) == ["posted", "posted"]
    assert office.get_amount_to_pay(debt_id) == 60


def test_a_later_version_of_an_accepted_receipt_pays_nothing(office, connector, debt_id, receipt):
    connector.send_document(receipt)

    assert connector.send_document(revise_document(receipt)).status == "Accepted"
    assert office.get_amount_to_pay(debt_id) == 60


def test_a_later_version_replaces_the_reopened_statements_of_an_earlier_one(
    office, connector, customer_id, receipt, lose_response
):
    lose_response("model.account.statement.validate_statement")
    with pytest.raises(ErpUnavailableError):
        connector.send_document(receipt)
    for statement in office.list_statements(customer_id):
        office.press("account.statement", statement["id"], "cancel", "draft")

    assert connector.send_document(revise_document(receipt)).status == "Accepted"
    assert list_statement_states(office, customer_id) == ["posted", "posted"]


def test_a_receipt_for_more_than_is_left_is_rejected(office, connector, debt_id, receipt):
    office.pay_invoice(debt_id, "70")
    number = office.read("account.invoice", debt_id, "number")["number"]

    result = connector.send_document(receipt)

    assert result.reason == f"Invoice {number} has 30.00 left to pay in Tryton."
    assert office.get_amount_to_pay(debt_id) == 30


def test_a_receipt_for_the_invoice_of_another_customer_is_rejected(office, connector, debt_id):
    result = connector.send_document(build_receipt(office.create_customer(), {debt_id: "10.00"}))

    assert result.reason == "This customer has no invoice F-1 in Tryton."


def test_a_refused_receipt_has_trytons_message_and_leaves_no_statement(
    office, connector, customer_id, debt_id
):
    result = connector.send_document(
        build_receipt(customer_id, {debt_id: "10.00"}, date="2001-01-01")
    )

    assert result.status == "Rejected"
    assert "period" in result.reason
    assert office.list_statements(customer_id) == []


def test_a_missing_journal_is_an_error_to_retry(office, connector, debt_id, receipt, settings):
    settings.TRYTON_STATEMENT_JOURNALS = {"cash": "Routebook cash", "card": "Terminal"}

    with pytest.raises(ErpResponseError, match="'Terminal'"):
        connector.send_document(receipt)

    assert office.get_amount_to_pay(debt_id) == Decimal(100)
