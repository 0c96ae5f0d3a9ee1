"""Builds, for each field, the function that turns a cell's text into the field's value."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from datetime import date
from decimal import Decimal
from functools import lru_cache, partial
from typing import Any, Literal, get_args, get_origin

from pydantic import AwareDatetime

from routebook.erp.connectors.csv_files import dates, numbers
from routebook.erp.connectors.csv_files.errors import CellError
from routebook.erp.connectors.csv_files.fields import FieldSpec
from routebook.erp.connectors.csv_files.names import normalize_name
from routebook.erp.connectors.csv_files.options import CsvOptions

CellParser = Callable[[str], Any]

# Dates, ids and quantities repeat, so most cells of a large file are parsed once.
CACHED_CELLS_PER_COLUMN = 8192
BOOLEANS = {
    **dict.fromkeys(("1", "true", "t", "yes", "y", "x", "si", "s", "sim", "oui", "ja", "j"), True),
    **dict.fromkeys(("0", "false", "f", "no", "n", "nao", "non", "nein", "nee"), False),
}
LIST_ITEM = re.compile(r"""[^\s,;|\[\]{}"']+""")
# The usual way to make a spreadsheet keep leading zeros.
TEXT_FORMULA = re.compile(r'="([^"]*)"')
CODE_FIELD = re.compile(r"id|code|barcode|phone|.+(Id|Code|No|Number)")
ROUNDED_CODE = re.compile(r"\d[.,]\d+E\+\d+")
REPLACEMENT_CHARACTER = "\ufffd"


def create_cell_parser(
    field: FieldSpec, replacements: Mapping[str, str], options: CsvOptions
) -> CellParser:
    """The parser returns None for an absent value, and raises CellError for an unreadable one."""
    parse_value = _select_value_parser(field, options)
    replacements = {clean_cell(old).casefold(): new.strip() for old, new in replacements.items()}

    @lru_cache(maxsize=CACHED_CELLS_PER_COLUMN)
    def parse_cell(cell: str) -> Any:
        text = clean_cell(cell)
        text = replacements.get(text.casefold(), "" if text in options.null_markers else text)
        if REPLACEMENT_CHARACTER in text:
            raise CellError(text, "has an undecodable character. Export the file as UTF-8.")
        return parse_value(text) if text or parse_value is parse_list else None

    return parse_cell


def clean_cell(cell: str) -> str:
    # Fixed-width exports pad with NUL.
    text = unicodedata.normalize("NFC", cell).replace("\xa0", " ").rstrip("\0").strip()
    formula = TEXT_FORMULA.fullmatch(text)
    return formula[1] if formula else text.replace("\r\n", "\n")


def parse_list(text: str) -> list[str]:
    return LIST_ITEM.findall(text)


def parse_code(text: str) -> str:
    if ROUNDED_CODE.fullmatch(text):
        raise CellError(text, "is a code that a spreadsheet rounded. Export the column as text.")
    return text


def parse_choice(text: str, choices: Mapping[str, Any], expected: str) -> Any:
    name = normalize_name(text)
    if name not in choices:
        raise CellError(
            text, f"is not one of {expected}. Correct it, or list it in ERP_CSV_MAPPING_FILE."
        )
    return choices[name]


def _select_value_parser(field: FieldSpec, options: CsvOptions) -> CellParser:
    separator = options.decimal_separator
    if get_origin(field.value_type) is Literal:
        words = get_args(field.value_type)
        choices = {normalize_name(word): word for word in words}
        return partial(parse_choice, choices=choices, expected=", ".join(words))
    parsers_by_name: dict[str, CellParser] = {
        "visitDay": partial(dates.parse_weekday, decimal_separator=separator),
        "taxRate": partial(
            numbers.parse_tax_rate, decimal_separator=separator, unit=options.tax_rate_unit
        ),
        "lat": numbers.parse_coordinate,
        "lng": numbers.parse_coordinate,
        "postedReceiptIds": parse_list,
        "currency": str.upper,
    }
    parsers_by_type: dict[Any, CellParser] = {
        Decimal: partial(numbers.parse_number, decimal_separator=separator),
        int: partial(numbers.parse_integer, decimal_separator=separator),
        date: partial(dates.parse_date, date_order=options.date_order),
        AwareDatetime: partial(dates.parse_instant, date_order=options.date_order),
        bool: partial(parse_choice, choices=BOOLEANS, expected="yes, no, true, false, 1, 0"),
    }
    parse_text = parse_code if CODE_FIELD.fullmatch(field.name) else str
    return parsers_by_name.get(field.name) or parsers_by_type.get(field.value_type) or parse_text
