import pytest

from routebook.sales.models import Order
from tests.support.uploads import build_line, build_order, build_remark

pytestmark = pytest.mark.usefixtures("customer")


def post_upload(phone, body):
    return phone.http.post("/sync/upload", body, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    ["", "{", "[]", "null", '{"orders": 1}', '{"invoices": []}', '{"orders": [NaN]}', b"\xff"],
)
def test_a_malformed_body_gets_a_json_400(phone, body):
    response = post_upload(phone, body)

    assert response.status_code == 400
    assert response.json().keys() == {"code", "message"}


def test_a_deeply_nested_body_gets_a_400(phone):
    assert post_upload(phone, "[" * 100_000).status_code == 400


def test_a_body_over_5_mb_gets_a_json_413(phone):
    response = post_upload(phone, {"remarks": [build_remark(text="x" * 5 * 1024 * 1024)]})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_200_records_are_accepted(phone):
    results = phone.upload(remarks=[build_remark() for _ in range(200)])

    assert {result["status"] for result in results} == {"Sent"}


def test_201_records_get_a_413(phone):
    response = post_upload(phone, {"remarks": [build_remark()] * 200, "orders": [build_order()]})

    assert response.status_code == 413
    assert response.json()["message"] == "The request holds 201 records; the limit is 200."


def test_an_order_of_1000_lines_is_sent(phone):
    lines = [build_line() for _ in range(1000)]
    order = build_order(lines=lines, totalNet="27000.00", totalTax="2700.00")

    assert phone.upload_one("orders", order)["status"] == "Sent"


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        (
            {"lines": [build_line()] * 1001},
            "An order can have at most 1,000 lines. Split it in two.",
        ),
        ({"comment": "x" * 2001}, "The comment is longer than 2,000 characters."),
        ({"lines": [build_line(note="x" * 2001)]}, "A note is longer than 2,000 characters."),
        ({"comment": "\x00"}, "The comment has a character that can't be saved. Type it again."),
        ({"comment": "\ud83c"}, "The comment has a character that can't be saved. Type it again."),
        ({"totalNet": "1e30"}, "A number in this order is too large (totalNet)."),
        ({"date": "2027-02-30"}, "This order couldn't be read (date). Open it and save it again."),
    ],
)
def test_a_malformed_record_gets_a_reason_and_is_not_stored(phone, fields, expected_reason):
    order = build_order(**fields)

    result = phone.upload_one("orders", order)

    assert (result["id"], result["rejectionReason"]) == (order["id"], expected_reason)
    assert (result["status"], result["isStored"]) == ("Rejected", False)
    assert not Order.objects.exists()


@pytest.mark.parametrize(
    "record",
    [
        None,
        "order",
        {},
        build_order(id="not-a-uuid"),
        build_order(id="\ud83c"),
        build_order(customerId="\x00"),
        build_order(syncVersion=0),
        build_order(syncVersion=2**70),
        build_order(resolution=""),
        build_order(totalNet="NaN"),
        build_order(createdAt="0001-01-01T00:00:00+14:00"),
        build_order(lines=[None]),
        build_order(lines=[build_line(unitsPerPack=0)]),
    ],
)
def test_an_unreadable_record_does_not_block_the_others(phone, record):
    results = phone.upload(orders=[build_order(), record, build_order()])

    assert [result["isStored"] for result in results] == [True, False, True]


def test_a_phone_cannot_set_the_fields_that_the_server_owns(phone):
    phone.upload_one("orders", build_order(status="Accepted", erpNumber="SO-1", deleted=True))

    order = Order.objects.get()
    assert (order.status, order.erp_number, order.deleted) == ("Sent", "", False)
