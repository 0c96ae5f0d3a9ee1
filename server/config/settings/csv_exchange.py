"""Settings of the CSV connector. `docs/erp-csv-formats.md` describes them."""

from config.settings.environment import env

ERP_CSV_DIRECTORY = env.str("ERP_CSV_DIRECTORY", "")
ERP_CSV_MAPPING_FILE = env.str("ERP_CSV_MAPPING_FILE", "")
# While one of these three is empty, a value that it would decide is refused.
ERP_CSV_DATE_ORDER = env.str("ERP_CSV_DATE_ORDER", "")
ERP_CSV_DECIMAL_SEPARATOR = env.str("ERP_CSV_DECIMAL_SEPARATOR", "")
ERP_CSV_TAX_RATE_UNIT = env.str("ERP_CSV_TAX_RATE_UNIT", "")
ERP_CSV_NULL_MARKERS = env.list("ERP_CSV_NULL_MARKERS", default=["NULL", "\\N"])
ERP_CSV_ENCODINGS = env.list(
    "ERP_CSV_ENCODINGS",
    default=["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "windows-1252"],
)
ERP_CSV_MAX_FILE_MEGABYTES = env.int("ERP_CSV_MAX_FILE_MEGABYTES", 500)
ERP_CSV_OUTPUT_DELIMITER = env.str("ERP_CSV_OUTPUT_DELIMITER", "comma")
