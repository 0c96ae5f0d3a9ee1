"""The ERP_CSV_* settings, validated."""

from collections.abc import Mapping
from dataclasses import dataclass

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.connectors.csv_files.mapping import TableMapping, load_mappings

MEGABYTE = 1024 * 1024
DELIMITERS = {"comma": ",", "semicolon": ";", "tab": "\t"}
DECIMAL_SEPARATORS = {"point": ".", "comma": ","}


@dataclass(frozen=True)
class CsvOptions:
    mappings: Mapping[str, TableMapping]
    # These three are "" when the setting is empty.
    date_order: str
    decimal_separator: str
    tax_rate_unit: str
    null_markers: tuple[str, ...]
    encodings: tuple[str, ...]
    max_file_bytes: int
    output_delimiter: str


def load_options() -> CsvOptions:
    separator_name = _get_choice("ERP_CSV_DECIMAL_SEPARATOR", "", *DECIMAL_SEPARATORS)
    return CsvOptions(
        mappings=load_mappings(settings.ERP_CSV_MAPPING_FILE),
        date_order=_get_choice("ERP_CSV_DATE_ORDER", "", "dmy", "mdy", "ymd"),
        decimal_separator=DECIMAL_SEPARATORS.get(separator_name, ""),
        tax_rate_unit=_get_choice("ERP_CSV_TAX_RATE_UNIT", "", "percent", "fraction"),
        null_markers=tuple(marker.strip() for marker in settings.ERP_CSV_NULL_MARKERS),
        encodings=tuple(encoding.strip() for encoding in settings.ERP_CSV_ENCODINGS),
        max_file_bytes=settings.ERP_CSV_MAX_FILE_MEGABYTES * MEGABYTE,
        output_delimiter=DELIMITERS[_get_choice("ERP_CSV_OUTPUT_DELIMITER", *DELIMITERS)],
    )


def _get_choice(setting_name: str, *choices: str) -> str:
    value: str = getattr(settings, setting_name).strip().lower()
    if value not in choices:
        expected = ", ".join(filter(None, choices))
        raise ImproperlyConfigured(f"{setting_name} is {value!r}; expected one of {expected}.")
    return value
