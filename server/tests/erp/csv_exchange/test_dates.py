from datetime import UTC, date, datetime

import pytest

from routebook.erp.connectors.csv_files.dates import parse_date, parse_instant, parse_weekday
from routebook.erp.connectors.csv_files.errors import CellError


@pytest.mark.parametrize("date_order", ["", "dmy", "mdy"])
@pytest.mark.parametrize(
    "text",
    [
        "2027-04-03",
        "2027/4/3",
        "20270403",
        "2027-04-03 00:00:00.000",
        "2027-04-03T23:30:00-06:00",
        "3 Apr 2027",
        "03-APR-2027",
        "April 3rd, 2027",
        "Saturday, 3 April 2027",
        "3 de abril de 2027",
    ],
)
def test_reads_a_date_whose_order_is_evident(text, date_order):
    assert parse_date(text, date_order) == date(2027, 4, 3)


@pytest.mark.parametrize("text", ["25/12/2026", "12/25/2026", "25.12.2026"])
def test_reads_a_date_that_is_valid_in_one_order_only(text):
    assert parse_date(text, "") == date(2026, 12, 25)


@pytest.mark.parametrize("text", ["03/04/2027", "03.04.2027", "25/12/26", "03-Apr-27"])
def test_refuses_a_date_that_is_valid_in_two_orders(text):
    with pytest.raises(CellError, match=r"is ambiguous: .* Set ERP_CSV_DATE_ORDER"):
        parse_date(text, "")


@pytest.mark.parametrize(
    ("text", "date_order", "expected"),
    [
        ("03/04/2027", "dmy", date(2027, 4, 3)),
        ("03/04/2027", "mdy", date(2027, 3, 4)),
        ("27/04/03", "ymd", date(2027, 4, 3)),
        ("03-Apr-99", "dmy", date(1999, 4, 3)),
    ],
)
def test_lets_the_setting_decide_a_date(text, date_order, expected):
    assert parse_date(text, date_order) == expected


def test_refuses_a_date_that_contradicts_the_setting():
    with pytest.raises(CellError, match="is not a date in the order dmy of ERP_CSV_DATE_ORDER"):
        parse_date("12/25/2026", "dmy")


@pytest.mark.parametrize("text", ["2027-02-30", "2027-25-12", "04/2027", "soon"])
def test_refuses_text_that_is_not_a_date(text):
    with pytest.raises(CellError, match=r"is not a date\. Write it as YYYY-MM-DD"):
        parse_date(text, "")


@pytest.mark.parametrize(
    "text",
    ["2027-01-11T13:30:00Z", "2027-01-11 19:00:00 +0530", "11/01/2027 14:30", "11.1.27 2:30 PM"],
)
def test_reads_an_instant_at_its_offset_or_in_the_server_time_zone(settings, text):
    settings.TIME_ZONE = "Europe/Madrid"

    assert parse_instant(text, "dmy") == datetime(2027, 1, 11, 13, 30, tzinfo=UTC)


def test_refuses_an_invalid_time_of_day():
    with pytest.raises(CellError, match="invalid time of day"):
        parse_instant("2027-01-11 25:00", "")


@pytest.mark.parametrize(
    "text", ["3", "Wednesday", "WED.", "we", "miércoles", "Mittwoch", "quarta"]
)
def test_reads_a_weekday(text):
    assert parse_weekday(text, "") == 3


@pytest.mark.parametrize("text", ["Do", "T", "Mon, Thu"])
def test_refuses_a_weekday_that_is_unclear(text):
    with pytest.raises(CellError, match="is not a weekday"):
        parse_weekday(text, "")


def test_names_a_spreadsheet_day_number_as_the_cause():
    with pytest.raises(CellError, match="is a spreadsheet's day number"):
        parse_date("46398", "")
