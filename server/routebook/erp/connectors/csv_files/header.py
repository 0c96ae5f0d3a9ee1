"""Finds the header below any title lines, and the column of each field."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

import clevercsv

from routebook.erp.connectors.csv_files.errors import FileError
from routebook.erp.connectors.csv_files.fields import get_fields
from routebook.erp.connectors.csv_files.mapping import TableMapping
from routebook.erp.connectors.csv_files.names import normalize_name
from routebook.erp.connectors.csv_files.options import DELIMITERS
from routebook.erp.connectors.csv_files.records import BLANK_CHARACTERS, split_line

MAX_HEADER_LINE_NUMBER = 30
# Dialect detection is slow on long text, and the start of a header is enough for it.
DIALECT_SAMPLE_LENGTH = 2000


@dataclass(frozen=True)
class Header:
    delimiter: str
    names: list[str]
    # Field name -> index into `names`.
    indexes: dict[str, int]

    def get_cell_counts(self) -> range:
        """A row may omit the unnamed columns that a trailing delimiter adds to the header."""
        named_count = max((index + 1 for index, name in enumerate(self.names) if name), default=0)
        return range(named_count, len(self.names) + 1)

    def get_unused_names(self) -> list[str]:
        used_indexes = set(self.indexes.values())
        return [name for index, name in enumerate(self.names) if name and index not in used_indexes]


def read_header(
    numbered_lines: Iterator[tuple[int, str]], file_name: str, table: str, mapping: TableMapping
) -> Header:
    """Consume the lines up to the first that names every required and every mapped column."""
    fields = get_fields(table)
    columns = {
        name: mapping.columns.get(name, name) for name in fields if name not in mapping.constants
    }
    required = [name for name in columns if fields[name].is_required or name in mapping.columns]
    fewest_missing = required
    has_text = False
    for line_number, line in islice(numbered_lines, MAX_HEADER_LINE_NUMBER):
        has_text |= bool(line.strip(BLANK_CHARACTERS))
        header = _match_columns(line, columns)
        missing = [name for name in required if name not in header.indexes]
        if header.indexes and not missing:
            _check_duplicates(header, file_name, line_number)
            return header
        fewest_missing = min(fewest_missing, missing, key=len)
    # Many programs write no header when there are no rows.
    if not has_text and next(numbered_lines, None) is None:
        return Header(",", names=[], indexes={})
    missing_columns = ", ".join(dict.fromkeys(columns[name] for name in fewest_missing))
    raise FileError(
        file_name,
        f"no header in the first {MAX_HEADER_LINE_NUMBER} lines has the columns "
        f"{missing_columns}. Add them, or map them in ERP_CSV_MAPPING_FILE.",
    )


def _match_columns(line: str, columns: dict[str, str]) -> Header:
    sample = line[:DIALECT_SAMPLE_LENGTH].replace("\0", "")
    dialect = clevercsv.Detector().detect(sample, delimiters=list(DELIMITERS.values()))
    # A header of one column has no delimiter.
    delimiter = (dialect and dialect.delimiter) or ","
    names = [name.strip() for name in split_line(line, delimiter)]
    name_indexes = {normalize_name(name): index for index, name in enumerate(names) if name}
    indexes = {
        field_name: name_indexes[key]
        for field_name, column in columns.items()
        if (key := normalize_name(column)) in name_indexes
    }
    return Header(delimiter, names, indexes)


def _check_duplicates(header: Header, file_name: str, line_number: int) -> None:
    keys = [normalize_name(name) for name in header.names]
    for index in header.indexes.values():
        if keys.count(keys[index]) > 1:
            problem = (
                f"line {line_number} has the column {header.names[index]!r} twice. Rename one."
            )
            raise FileError(file_name, problem)
