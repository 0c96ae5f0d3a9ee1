"""Names and abbreviations of weekdays and months, from the Unicode locale data."""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache

from babel import Locale

from routebook.erp.connectors.csv_files.names import normalize_name

LANGUAGES = ("en", "en_GB", "es", "ca", "pt", "fr", "it", "de", "nl")


@cache
def get_weekday_numbers() -> dict[str, int]:
    """Return 1 for Monday to 7 for Sunday, by normalized name."""
    return _index_unambiguous_names(
        # Portuguese weekdays are usually written without their common suffix.
        (spelling, index + 1)
        for language in LANGUAGES
        for width in ("wide", "abbreviated", "short")
        for index, name in Locale.parse(language).days["stand-alone"][width].items()
        for spelling in (name, name.removesuffix("-feira"))
    )


@cache
def get_month_numbers() -> dict[str, int]:
    return _index_unambiguous_names(
        (name, number)
        for language in LANGUAGES
        for width in ("wide", "abbreviated")
        for number, name in Locale.parse(language).months["stand-alone"][width].items()
    )


def _index_unambiguous_names(pairs: Iterable[tuple[str, int]]) -> dict[str, int]:
    """Leave out names such as "Do", which is Thursday in German and Sunday in Spanish."""
    numbers_by_name = defaultdict(set)
    for name, number in pairs:
        numbers_by_name[normalize_name(name)].add(number)
    return {name: numbers.pop() for name, numbers in numbers_by_name.items() if len(numbers) == 1}
