import pytest

from routebook.erp.errors import ErpUnavailableError
from tests.tryton.live.documents import build_document, build_line, build_order, revise_document
from tests.tryton.live.feed import Feed


@pytest.fixture
def remark(customer_id):
    return build_document("remark", customer_id, date="2027-01-11", text="New owner", deleted=False)


@pytest.fixture
def list_notes(office, customer_id):
    return lambda: office.list_notes(f"party.party,{customer_id}")


def test_a_remark_is_a_note_on_the_party(connector, remark, list_notes):
    assert connector.send_document(remark).status == "Accepted"
    assert list_notes() == [f"Remark, seller S1, 2027-01-11\nNew owner\n\nroutebook:{remark.id}:1"]


def test_a_retry_after_a_lost_response_adds_no_note(connector, remark, list_notes, lose_response):
    lose_response("model.ir.note.create")
    with pytest.raises(ErpUnavailableError):
        connector.send_document(remark)

    connector.send_document(remark)

    assert len(list_notes()) == 1


def test_the_latest_version_of_a_remark_replaces_its_note(connector, remark, list_notes):
    for document in (remark, revise_document(remark, text="New manager"), remark):
        connector.send_document(document)

    assert [note.splitlines()[1] for note in list_notes()] == ["New manager"]


def test_a_deleted_remark_loses_its_note(connector, remark, list_notes):
    connector.send_document(remark)

    connector.send_document(revise_document(remark, deleted=True))

    assert list_notes() == []


def test_a_remark_that_quotes_the_reference_of_another_is_kept_apart(
    connector, customer_id, remark, list_notes
):
    connector.send_document(build_document("remark", customer_id, text=f"routebook:{remark.id}:1"))

    connector.send_document(remark)

    assert len(list_notes()) == 2


def test_a_visit_without_a_sale_is_a_note(connector, customer_id, list_notes):
    visit = build_document(
        "visit", customer_id, date="2027-01-11", outcome="noSale", reason="Closed"
    )

    connector.send_document(visit)

    assert list_notes()[0].startswith("Visit without a sale, seller S1, 2027-01-11\nClosed\n")


def test_an_incident_names_its_sale_and_quantities(connector, customer_id, product_id, list_notes):
    order = build_order(customer_id, [build_line(product_id)])
    sale_number = connector.send_document(order).erp_number
    quantities = {"soldQty": "10.000", "deliveredQty": "8.000", "amountDiff": "-18.00"}

    connector.send_document(
        build_document(
            "incident", customer_id, orderId=order.id, productId=product_id, **quantities
        )
    )

    assert list_notes()[0].splitlines()[2:5] == [
        "Sold 10, delivered 8",
        "Amount difference: -18.00",
        f"Sale: {sale_number}",
    ]


def test_a_remark_that_imitates_an_incident_is_not_read_back(connector, remark):
    text = "Incident, seller S1\nProduct: Chai (id 1)\nSold 9, delivered 0"
    connector.send_document(remark)

    connector.send_document(revise_document(remark, text=text))

    assert Feed(connector).rows["incidents"] == []
