from decimal import Decimal

import pytest

from routebook.erp.connectors.csv_files.errors import CellError
from routebook.erp.connectors.csv_files.numbers import (
    parse_coordinate,
    parse_integer,
    parse_number,
    parse_tax_rate,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12.5", "12.5"),
        ("12,5", "12.5"),
        (",5", "0.5"),
        ("0,125", "0.125"),
        ("1234.567", "1234.567"),
        ("1,234.50", "1234.5"),
        ("1.234,50", "1234.5"),
        ("1.234.567", "1234567"),
        ("1\u202f234,5", "1234.5"),
        ("1'234.5", "1234.5"),
        ("-30", "-30"),
        ("\u221230", "-30"),
        ("30,00-", "-30"),
        ("($30.00)", "-30"),
        ("-30,00 €", "-30"),
        ("1.2E+3", "1200"),
        ("-3.515E+01", "-35.15"),
    ],
)
def test_reads_a_number_that_has_one_reading(text, expected):
    assert parse_number(text, "") == Decimal(expected)


@pytest.mark.parametrize("text", ["1,234", "1.234", "-12.500"])
def test_refuses_a_number_that_has_two_readings(text):
    with pytest.raises(CellError, match=r"is ambiguous: .* Set ERP_CSV_DECIMAL_SEPARATOR"):
        parse_number(text, "")


@pytest.mark.parametrize(("separator", "expected"), [(".", "1234"), (",", "1.234")])
def test_lets_the_setting_decide_a_number(separator, expected):
    assert parse_number("1,234", separator) == Decimal(expected)


def test_refuses_a_number_that_contradicts_the_setting():
    with pytest.raises(CellError, match="Correct the value or ERP_CSV_DECIMAL_SEPARATOR"):
        parse_number("12,5", ".")


@pytest.mark.parametrize(
    "text", ["NaN", "inf", "#DIV/0!", "about 5", "1,23,4", "1 2", "--5", "(-5)", ".", "1e999", "2²"]
)
def test_refuses_text_that_is_not_a_number(text):
    with pytest.raises(CellError, match="is not a number"):
        parse_number(text, "")


def test_reads_a_whole_number_with_decimals():
    assert parse_integer("12,00", "") == 12


def test_does_not_round_a_fraction_to_a_whole_number():
    with pytest.raises(CellError, match="is not a whole number"):
        parse_integer("12.5", "")


@pytest.mark.parametrize("text", ["43.545", "43,545"])
def test_reads_a_coordinate_with_three_decimals(text):
    assert parse_coordinate(text) == Decimal("43.545")


@pytest.mark.parametrize(
    ("text", "unit", "expected"),
    [
        ("21%", "", "0.21"),
        ("5,5 %", "fraction", "0.055"),
        ("21", "percent", "0.21"),
        ("0.5", "percent", "0.005"),
        ("0.21", "fraction", "0.21"),
        ("0", "", "0"),
    ],
)
def test_reads_a_tax_rate_as_a_fraction(text, unit, expected):
    assert parse_tax_rate(text, "", unit) == Decimal(expected)


@pytest.mark.parametrize(("text", "unit"), [("21", ""), ("0.21", ""), ("21", "fraction")])
def test_names_the_setting_that_decides_a_tax_rate(text, unit):
    with pytest.raises(CellError, match="Set ERP_CSV_TAX_RATE_UNIT"):
        parse_tax_rate(text, "", unit)
