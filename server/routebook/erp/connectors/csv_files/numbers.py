"""Numbers as spreadsheets and accounting programs write them."""

import re
import unicodedata
from decimal import Decimal

from routebook.erp.connectors.csv_files.errors import CellError

CURRENCY_SYMBOL = re.compile(r"^([-+(]?)[€$£] ?| ?[€$£](?=[-)]?$)")
NEGATIVE_FORMS = re.compile(r"\((.+)\)|(.+?) ?-")
MINUS_SIGN = "\u2212"
# By decimal separator. A thousands separator counts only between groups of three digits.
NUMBER_PATTERNS = {
    decimal: re.compile(
        rf"(?P<sign>[-+]?)(?=[{decimal}]?\d)"
        rf"(?P<whole>\d*|[1-9]\d{{0,2}}(?P<mark>[{thousands} '\u2019])\d{{3}}(?:(?P=mark)\d{{3}})*)"
        rf"(?:[{decimal}](?P<fraction>\d*))?(?P<exponent>[eE][-+]?\d{{1,2}})?",
        re.ASCII,
    )
    for decimal, thousands in ((".", ","), (",", "."))
}


def parse_number(text: str, decimal_separator: str) -> Decimal:
    """With an empty `decimal_separator`, accept only what has a single reading."""
    plain_text = _normalize_number(text)
    readings = {
        separator: value
        for separator in NUMBER_PATTERNS
        if (value := _read_number(plain_text, separator)) is not None
    }
    if not readings:
        raise CellError(text, "is not a number.")
    if decimal_separator and decimal_separator not in readings:
        raise CellError(
            text,
            f"is not a number with the decimal separator {decimal_separator!r}. "
            "Correct the value or ERP_CSV_DECIMAL_SEPARATOR.",
        )
    if decimal_separator:
        return readings[decimal_separator]
    if len(set(readings.values())) > 1:
        raise CellError(
            text,
            f"is ambiguous: {readings['.']} with a decimal point, or {readings[',']} with a "
            "decimal comma. Set ERP_CSV_DECIMAL_SEPARATOR to point or comma.",
        )
    return readings.popitem()[1]


def parse_integer(text: str, decimal_separator: str) -> int:
    value = parse_number(text, decimal_separator)
    if value != value.to_integral_value():
        raise CellError(text, "is not a whole number.")
    return int(value)


def parse_coordinate(text: str) -> Decimal:
    """Degrees never reach a thousand, so either separator is the decimal one."""
    return parse_number(text, "," if "," in text else ".")


def parse_tax_rate(text: str, decimal_separator: str, unit: str) -> Decimal:
    """Return the rate as a fraction. A percent sign overrides `unit`."""
    value = parse_number(text.removesuffix("%").rstrip(), decimal_separator)
    if text.endswith("%") or unit == "percent":
        if not 0 <= value <= 100:
            raise CellError(text, "is not a percentage from 0 to 100.")
        return value / 100
    if value and not unit:
        raise CellError(
            text,
            "does not say whether it is a percentage (21) or a fraction (0.21). "
            "Set ERP_CSV_TAX_RATE_UNIT to percent or fraction, or add a % sign.",
        )
    if value > 1:
        raise CellError(
            text, "is not a fraction. Set ERP_CSV_TAX_RATE_UNIT to percent, or add a % sign."
        )
    return value


def _normalize_number(text: str) -> str:
    """Remove a currency symbol, and move a negative sign to the front."""
    # NFKC would turn a superscript into a digit.
    if any(unicodedata.category(char) == "No" for char in text):
        return text
    plain_text = unicodedata.normalize("NFKC", text).replace(MINUS_SIGN, "-")
    plain_text = CURRENCY_SYMBOL.sub(r"\1", plain_text, count=1)
    negative = NEGATIVE_FORMS.fullmatch(plain_text)
    return f"-{negative[1] or negative[2]}" if negative else plain_text


def _read_number(text: str, decimal_separator: str) -> Decimal | None:
    match = NUMBER_PATTERNS[decimal_separator].fullmatch(text)
    # Scientific notation has no thousands separator.
    if match is None or (match["mark"] and match["exponent"]):
        return None
    whole = match["whole"].replace(match["mark"], "") if match["mark"] else match["whole"]
    return Decimal(f"{match['sign']}{whole}.{match['fraction'] or ''}{match['exponent'] or ''}")
