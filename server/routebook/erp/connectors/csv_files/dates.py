"""Dates, times and weekdays in the spellings that ERPs export."""

import re
from contextlib import suppress
from datetime import date, datetime, time

from django.utils import timezone

from routebook.erp.connectors.csv_files.calendar_names import get_month_numbers, get_weekday_numbers
from routebook.erp.connectors.csv_files.errors import CellError
from routebook.erp.connectors.csv_files.names import normalize_name
from routebook.erp.connectors.csv_files.numbers import parse_integer

DATE_AND_TIME = re.compile(
    r"(?P<date>.+?)(?:(?:T|,? +)(?P<hour>\d{1,2})(?P<rest>:\d\d(?::\d\d(?:[.,]\d+)?)?)"
    r"\s?(?P<meridiem>[AP]M)? ?(?P<offset>Z|UTC|[-+]\d\d(?::?\d\d)?)?)?",
    re.IGNORECASE | re.DOTALL,
)
COMPACT_DATE = re.compile(r"((?:19|20)\d\d)(\d\d)(\d\d)")
# Its day depends on whether the workbook counts from 1900 or from 1904.
SERIAL_DATE = re.compile(r"\d{5}(?:[.,]\d+)?")
DATE_PART = re.compile(r"\d+|[^\W\d_]+")
IGNORED_WORDS = {"de", "of", "st", "nd", "rd", "th"}
# As in POSIX, 68 is 2068 and 69 is 1969.
FIRST_TWO_DIGIT_YEAR = 1969


def parse_date(text: str, date_order: str) -> date:
    """Return the calendar date as written, whatever time follows it."""
    return _parse_date_and_time(text, date_order).date()


def parse_instant(text: str, date_order: str) -> datetime:
    """A time without an offset is in TIME_ZONE, and a date without a time means midnight."""
    value = _parse_date_and_time(text, date_order)
    return value if timezone.is_aware(value) else timezone.make_aware(value)


def parse_weekday(text: str, decimal_separator: str) -> int:
    if text[0].isdigit():
        return parse_integer(text, decimal_separator)
    if number := get_weekday_numbers().get(normalize_name(text)):
        return number
    raise CellError(
        text,
        "is not a weekday, or names different days in different languages. Write the full "
        "name or 1 (Monday) to 7, or list the value in ERP_CSV_MAPPING_FILE.",
    )


def _parse_date_and_time(text: str, date_order: str) -> datetime:
    if SERIAL_DATE.fullmatch(text):
        raise CellError(text, "is a spreadsheet's day number. Format the column as a date.")
    match = DATE_AND_TIME.fullmatch(text)
    readings = _find_readings(match["date"], date_order) if match else []
    if match is None or not readings:
        expected = f" in the order {date_order} of ERP_CSV_DATE_ORDER" if date_order else ""
        raise CellError(text, f"is not a date{expected}. Write it as YYYY-MM-DD.")
    if len(readings) > 1:
        raise CellError(
            text,
            f"is ambiguous: {' or '.join(map(str, readings))}. "
            "Set ERP_CSV_DATE_ORDER to dmy, mdy or ymd.",
        )
    try:
        return datetime.combine(readings[0], _read_time(match))
    except ValueError as error:
        raise CellError(text, "has an invalid time of day.") from error


def _read_time(match: re.Match[str]) -> time:
    hour = int(match["hour"] or 0)
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"].upper() == "PM" else 0)
    offset = (match["offset"] or "").upper().replace("UTC", "Z")
    return time.fromisoformat(f"{hour:02}{match['rest'] or ''}{offset}")


def _find_readings(text: str, date_order: str) -> list[date]:
    """Return every distinct date that `text` can mean."""
    compact = COMPACT_DATE.fullmatch(text)
    words = compact.groups() if compact else DATE_PART.findall(text)
    parts = [word for word in words if word.lower() not in IGNORED_WORDS]
    if len(parts) == 4 and normalize_name(parts[0]) in get_weekday_numbers():
        del parts[0]
    if len(parts) != 3:
        return []
    readings = {
        order: value
        for order in ("dmy", "mdy", "ymd")
        if (value := _build_date(dict(zip(order, parts, strict=True))))
    }
    if date_order in readings:
        return [readings[date_order]]
    # A leading four-digit year or a month name shows the order, whatever the setting says.
    is_order_evident = len(parts[0]) == 4 or not "".join(parts).isdecimal()
    return sorted(set(readings.values())) if is_order_evident or not date_order else []


def _build_date(parts: dict[str, str]) -> date | None:
    year, month, day = parts["y"], parts["m"], parts["d"]
    if len(year) not in (2, 4) or len(day) > 2:
        return None
    with suppress(ValueError, OverflowError):
        year_number = int(year)
        if len(year) == 2:
            year_number = FIRST_TWO_DIGIT_YEAR + (year_number - FIRST_TWO_DIGIT_YEAR) % 100
        month_number = (
            month if month.isdecimal() else get_month_numbers().get(normalize_name(month))
        )
        return date(year_number, int(month_number or 0), int(day))
    return None
