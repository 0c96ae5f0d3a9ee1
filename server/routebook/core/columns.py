"""Keyword arguments of the column types that several models share."""

from typing import Final, TypedDict


class DecimalOptions(TypedDict):
    max_digits: int
    decimal_places: int


class KeyOptions(TypedDict):
    max_length: int
    db_collation: str


# At most 14 digits, so the app's scaled integers stay exact in JavaScript.
AMOUNT: Final[DecimalOptions] = {"max_digits": 14, "decimal_places": 2}
PRICE: Final[DecimalOptions] = {"max_digits": 14, "decimal_places": 4}
QUANTITY: Final[DecimalOptions] = {"max_digits": 12, "decimal_places": 3}
TAX_RATE: Final[DecimalOptions] = {"max_digits": 6, "decimal_places": 5}

# Keys compare bytewise, so paging order does not depend on the database's locale.
KEY: Final[KeyOptions] = {"max_length": 100, "db_collation": "C"}

MAX_TEXT_LENGTH: Final = 2000
MAX_INTEGER: Final = 2**31 - 1
