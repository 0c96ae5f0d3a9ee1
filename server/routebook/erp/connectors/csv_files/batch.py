"""A batch: the files of the input directory, and the manifest that the ERP writes last."""

from pathlib import Path

from routebook.erp.connectors.csv_files.errors import FileError
from routebook.erp.connectors.csv_files.fields import DATA_SCHEMAS, MANIFEST, ManifestRow
from routebook.erp.connectors.csv_files.input_files import InputDirectory, InputFile
from routebook.erp.connectors.csv_files.options import CsvOptions
from routebook.erp.connectors.csv_files.table_reader import TableReader
from routebook.erp.errors import ErpResponseError
from routebook.erp.protocol import RowError
from routebook.erp.validation import format_source, validate_rows


class Batch:
    def __init__(self, path: Path, options: CsvOptions) -> None:
        self.options = options
        self.directory = InputDirectory(path)
        self.manifest_name = self._get_file_name(MANIFEST)
        self.manifest = self.directory.find_file(self.manifest_name)
        self.files = {
            table: file
            for table in DATA_SCHEMAS
            if (file := self.directory.find_file(self._get_file_name(table)))
        }

    def is_published(self, file: InputFile) -> bool:
        """A file that is newer than the manifest belongs to an export that has not ended."""
        return self.manifest is not None and file.modified_ns <= self.manifest.modified_ns

    def find_unpublished_files(self) -> list[InputFile]:
        return [file for file in self.files.values() if not self.is_published(file)]

    def check_unchanged(self) -> None:
        for file in filter(None, [self.manifest, *self.files.values()]):
            file.check_unchanged()

    def read_manifest(self) -> dict[str, ManifestRow]:
        """Return the manifest's entry for each table that it lists."""
        if self.manifest is None:
            return {}
        self.manifest.check_size(self.options.max_file_bytes)
        tables_by_path = {file.path: table for table, file in self.files.items()}
        entries = {}
        for item in TableReader(self.manifest.path, MANIFEST, self.options).read_rows():
            entry = (
                item
                if isinstance(item, RowError)
                else next(validate_rows(MANIFEST, ManifestRow, [item[0]], [item[1]]))
            )
            if isinstance(entry, RowError):
                raise ErpResponseError(f"{format_source(entry)}: {entry.message}")
            file = self.directory.find_file(entry.file)
            if file is None:
                raise FileError(entry.file, f"{self.manifest_name} lists it, but it is missing.")
            if entry.bytes not in (None, file.size):
                raise self._build_mismatch_error(file, f"{file.size} bytes", entry.bytes)
            if file.path in tables_by_path:
                entries[tables_by_path[file.path]] = entry
        return entries

    def open_table(self, table: str) -> TableReader:
        self.files[table].check_size(self.options.max_file_bytes)
        return TableReader(self.files[table].path, table, self.options)

    def check_row_count(self, reader: TableReader, expected_count: int | None) -> None:
        if expected_count is None:
            return
        # An unquoted line break splits one row into several malformed ones.
        if not 0 <= reader.row_count - expected_count <= reader.malformed_count:
            file = self.files[reader.table]
            raise self._build_mismatch_error(file, f"{reader.row_count} rows", expected_count)

    def _get_file_name(self, table: str) -> str:
        return self.options.mappings[table].file or f"{table}.csv"

    def _build_mismatch_error(
        self, file: InputFile, actual: str, expected: int | None
    ) -> FileError:
        return FileError(
            file.path.name,
            f"the file has {actual}, but {self.manifest_name} says {expected}. It is cut off, "
            "has a totals row or is from another export. Export it again.",
        )
