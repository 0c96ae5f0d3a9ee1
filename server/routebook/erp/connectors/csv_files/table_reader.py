"""Streams one file as feed rows."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

from routebook.erp.connectors.csv_files.cells import CellParser, create_cell_parser
from routebook.erp.connectors.csv_files.errors import CellError, FileError
from routebook.erp.connectors.csv_files.fields import get_fields, get_key_names
from routebook.erp.connectors.csv_files.header import read_header
from routebook.erp.connectors.csv_files.options import CsvOptions
from routebook.erp.connectors.csv_files.records import Record, read_records
from routebook.erp.connectors.csv_files.text_files import read_lines
from routebook.erp.protocol import RowError, SourceLocation

LocatedRow = tuple[dict[str, Any], SourceLocation]


class TableReader:
    """Reads the header when it is built. The counts are final once `read_rows` has ended."""

    def __init__(self, path: Path, table: str, options: CsvOptions) -> None:
        self.file_name = path.name
        self.table = table
        self.fields = get_fields(table)
        self.options = options
        self.mapping = options.mappings[table]
        self.lines = read_lines(path, options.encodings)
        self.header = read_header(self.lines, path.name, table, self.mapping)
        indexes = self.header.indexes
        self.column_names = {name: self.header.names[index] for name, index in indexes.items()}
        self.columns = [(name, index, self._create_parser(name)) for name, index in indexes.items()]
        self.constants = self._parse_constants()
        self.key_names = get_key_names(table, has_id="id" in indexes)
        self.row_count = 0
        self.malformed_count = 0
        # A skipped row whose key is unknown could be any stored row that seems absent.
        self.has_unidentified_rows = False

    def read_rows(self) -> Iterator[LocatedRow | RowError]:
        header = self.header
        for record in read_records(self.lines, header.delimiter, header.get_cell_counts()):
            self.row_count += 1
            location = SourceLocation(self.file_name, record.line_number, self.column_names)
            if record.problem:
                yield self._skip_malformed_record(record, location)
                continue
            row, errors = self._parse_cells(record.cells, self.columns)
            if errors:
                field_name, message = errors[0]
                yield RowError(self.table, message, field_name, row, location)
            else:
                yield row, location

    def _parse_cells(
        self, cells: list[str], columns: list[tuple[str, int, CellParser]]
    ) -> tuple[dict[str, Any], list[tuple[str, str]]]:
        """Return the fields that can be read, and (field name, message) for the others."""
        row = self.constants.copy()
        errors = []
        for name, index, parse_cell in columns:
            try:
                if (value := parse_cell(cells[index])) is not None:
                    row[name] = value
                elif name in self.key_names and self.fields[name].is_required:
                    self.has_unidentified_rows = True
            except CellError as error:
                errors.append((name, str(error)))
                self.has_unidentified_rows |= name in self.key_names
        return row, errors

    def _skip_malformed_record(self, record: Record, location: SourceLocation) -> RowError:
        self.malformed_count += 1
        key_columns = [column for column in self.columns if column[0] in self.key_names]
        key_indexes = {index for _, index, _ in key_columns}
        # Cells may have shifted, so a key is trusted only in the leading columns.
        is_key_intact = (
            len(key_columns) == len(self.key_names)
            and key_indexes == set(range(len(key_indexes)))
            and len(record.cells) > len(key_indexes)
        )
        # A short record may be one part of a split row, which can make up for a missing row.
        is_short = len(record.cells) < self.header.get_cell_counts().start
        self.has_unidentified_rows |= is_short or not is_key_intact
        if not is_key_intact:
            return RowError(self.table, record.problem, location=location)
        key, _ = self._parse_cells(record.cells, key_columns)
        return RowError(self.table, record.problem, row=key, location=location)

    def _create_parser(self, field_name: str) -> CellParser:
        replacements = self.mapping.values.get(field_name, {})
        return create_cell_parser(self.fields[field_name], replacements, self.options)

    def _parse_constants(self) -> dict[str, Any]:
        constants = {}
        for name, text in self.mapping.constants.items():
            try:
                constants[name] = self._create_parser(name)(text)
            except CellError as error:
                problem = f"the constant for {name} in ERP_CSV_MAPPING_FILE: {error}"
                raise FileError(self.file_name, problem) from error
        return constants
