from contextlib import suppress
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from tests.erp.connector_suite import PDF_FILE, PNG_IMAGE
from tests.erp.rows import build_customer, build_debt, build_product

BOOK_ORDER = ("--book-order", "C1", "P1", "--result-timeout", "0")


@pytest.fixture(autouse=True)
def _fill_erp(erp):
    erp.put_row("sellers", {"code": "S1", "name": "Marta"})
    erp.put_row("customers", build_customer())
    erp.put_row("products", build_product(stock=4))
    erp.set_photo("P1", PNG_IMAGE)
    erp.set_catalogue(PDF_FILE)


def run_command(*arguments):
    output = StringIO()
    with suppress(CommandError):
        call_command("check_erp_endpoint", *arguments, stdout=output)
    return output.getvalue()


def decide_before_each_page(erp):
    read_changes = erp.read_changes
    erp.read_changes = lambda cursor: erp.process_documents() or read_changes(cursor)


def test_a_correct_endpoint_passes_without_receiving_a_document(erp):
    output = run_command()

    assert (output.count("PASS"), output.count("FAIL")) == (8, 0)
    assert "/documents" not in erp.requests


def test_an_outage_fails_the_command(erp):
    with erp.interrupt_link(), pytest.raises(CommandError, match="Failed checks: 2"):
        call_command("check_erp_endpoint", stdout=StringIO())


def test_names_an_invalid_row(erp):
    erp.put_row("products", build_product("P2", taxRate="21"))

    assert "products [id=P2] taxRate: Input should be less than or equal to 1" in run_command()


def test_names_a_missing_reference(erp):
    erp.put_row("debts", build_debt(customerId="C9"))

    assert "debts refers to 'C9', which is not in customers." in run_command()


def test_fails_an_endpoint_that_accepts_any_token(erp):
    erp.overrides["/changes"] = (200, {"cursor": "1", "hasMore": False}, {})

    assert "FAIL A wrong token is refused" in run_command()


def test_fails_a_missing_photo(erp):
    del erp.files["/photos/P1"]

    assert "Product P1 has a photoVersion but got 404." in run_command()


def test_books_one_order_when_asked(erp):
    decide_before_each_page(erp)

    assert "PASS An order sent twice gets one result" in run_command(*BOOK_ORDER)
    assert len(erp.bookings) == 1


def test_fails_an_erp_that_books_a_repeat_again(erp):
    decide_before_each_page(erp)
    erp.decide_document = lambda document: {"status": "Accepted", "erpNumber": len(erp.log)}

    assert "got two different results" in run_command(*BOOK_ORDER)


def test_fails_an_erp_that_never_answers():
    assert "No result for order" in run_command(*BOOK_ORDER)
