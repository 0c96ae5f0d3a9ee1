"""Validates a batch as an import would, without a database."""

from collections.abc import Iterator
from dataclasses import dataclass, field

from pydantic.alias_generators import to_camel

from routebook.erp.connectors.csv_files.batch import Batch
from routebook.erp.connectors.csv_files.errors import FileError
from routebook.erp.connectors.csv_files.fields import DATA_SCHEMAS
from routebook.erp.connectors.csv_files.input_files import CATALOGUE_FILE_NAME
from routebook.erp.connectors.csv_files.pages import read_pages
from routebook.erp.connectors.csv_files.table_reader import TableReader
from routebook.erp.errors import ErpResponseError
from routebook.erp.files import check_pdf, get_image_type
from routebook.erp.protocol import MAX_CATALOGUE_BYTES, MAX_PHOTO_BYTES, ChangePage, RowError
from routebook.erp.schemas import TABLE_SCHEMAS, CustomerChildRow, FeedRow
from routebook.erp.validation import validate_rows

FILE_SIGNATURE_BYTES = 16

RowKey = tuple[str, ...]


@dataclass
class FileSummary:
    file_name: str
    valid_count: int = 0
    skipped_count: int = 0
    notes: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class ValidRow:
    table: str
    row: FeedRow


# A text is a note, and an ErpResponseError concerns a whole file.
Finding = ValidRow | RowError | FileSummary | ErpResponseError | str


class BatchCheck:
    def __init__(self, batch: Batch) -> None:
        self.batch = batch
        self.expected_counts: dict[str, int | None] = {}
        # None until a customers file has been read to its end.
        self.customer_ids: set[str] | None = None

    def list_findings(self) -> Iterator[Finding]:
        """Unlike an import, continue after a file that cannot be read."""
        yield from self._check_manifest()
        for table in self.batch.files:
            try:
                yield from self._check_table(table)
            except FileError as error:
                yield error
        yield from self._check_photos_and_catalogue()
        yield from self._list_ignored_files()

    def _check_manifest(self) -> Iterator[Finding]:
        batch = self.batch
        if not batch.files:
            expected = ", ".join(f"{table}.csv" for table in DATA_SCHEMAS)
            yield FileError(str(batch.directory.path), f"found none of the files {expected}.")
        if batch.manifest is None:
            yield FileError(batch.manifest_name, "the file is missing. Write it after the others.")
        elif batch.find_unpublished_files():
            yield f"{batch.manifest_name} is not the newest file. An import waits until it is."
        try:
            self.expected_counts = {name: row.rows for name, row in batch.read_manifest().items()}
        except ErpResponseError as error:
            yield error

    def _check_table(self, table: str) -> Iterator[Finding]:
        reader = self.batch.open_table(table)
        summary = FileSummary(reader.file_name)
        customer_ids: set[str] = set()
        first_lines: dict[RowKey, int] = {}
        is_snapshot = False
        for page in read_pages(self.batch, reader, self.expected_counts.get(table)):
            is_snapshot = table in page.snapshot_tables
            if table == "customers":
                rows = [*page.tables.get(table, ()), *(error.row for error in page.row_errors)]
                customer_ids.update(row.get("id", "") for row in rows)
            for outcome in self._validate_page(table, page, first_lines):
                summary.valid_count += isinstance(outcome, ValidRow)
                summary.skipped_count += isinstance(outcome, RowError)
                yield outcome
        if table == "customers":
            self.customer_ids = customer_ids
        summary.notes = self._list_notes(reader, is_snapshot)
        yield summary

    def _validate_page(
        self, table: str, page: ChangePage, first_lines: dict[RowKey, int]
    ) -> Iterator[ValidRow | RowError]:
        """`first_lines` holds the line of each key that the file has had so far."""
        rows = page.tables.get(table) or page.results or list(filter(None, [page.company]))
        locations = page.locations.get(table, ())
        errors = list(page.row_errors)
        outcomes = validate_rows(table, DATA_SCHEMAS[table], rows, locations)
        for outcome, location in zip(outcomes, locations, strict=False):
            if isinstance(outcome, RowError):
                errors.append(outcome)
            elif isinstance(outcome, CustomerChildRow) and self._is_orphan(outcome):
                message = f"No customer has the id {outcome.customer_id!r}."
                errors.append(RowError(table, message, "customerId", location=location))
            elif (key := _get_unique_key(table, outcome)) and (
                first_lines.setdefault(key, location.line) != location.line
            ):
                message = f"Line {first_lines[key]} has the same key. Only the last is imported."
                field_name = to_camel(outcome.key_fields[-1])
                errors.append(RowError(table, message, field_name, location=location))
            else:
                yield ValidRow(table, outcome)
        yield from sorted(errors, key=lambda error: error.location.line if error.location else 0)

    def _is_orphan(self, row: CustomerChildRow) -> bool:
        return self.customer_ids is not None and row.customer_id not in self.customer_ids

    def _list_notes(self, reader: TableReader, is_snapshot: bool) -> list[str]:
        notes = []
        if names := reader.header.get_unused_names():
            notes.append(f"Ignored columns: {', '.join(names)}.")
        if reader.table in TABLE_SCHEMAS and not is_snapshot:
            has_count = self.expected_counts.get(reader.table) is not None
            cause = "a skipped row has no readable key" if has_count else "it has no row count"
            notes.append(f"The file deletes nothing, because {cause}.")
        return notes

    def _check_photos_and_catalogue(self) -> Iterator[Finding]:
        photos = self.batch.directory.list_photos().values()
        catalogue = self.batch.directory.find_file(CATALOGUE_FILE_NAME)
        for name, files, max_bytes, check_content in (
            ("photos", list(photos), MAX_PHOTO_BYTES, get_image_type),
            (CATALOGUE_FILE_NAME, [catalogue] if catalogue else [], MAX_CATALOGUE_BYTES, check_pdf),
        ):
            summary = FileSummary(name)
            for file in files:
                try:
                    file.check_size(max_bytes)
                    with file.path.open("rb") as stream:
                        check_content(stream.read(FILE_SIGNATURE_BYTES))
                    summary.valid_count += 1
                except ErpResponseError as error:
                    summary.skipped_count += 1
                    is_named = isinstance(error, FileError)
                    yield error if is_named else FileError(file.path.name, str(error))
            if files:
                yield summary

    def _list_ignored_files(self) -> Iterator[str]:
        batch = self.batch
        catalogue = batch.directory.find_file(CATALOGUE_FILE_NAME)
        used = {file.path for file in (batch.manifest, catalogue, *batch.files.values()) if file}
        paths = [path for path in batch.directory.entries if path.is_file() and path not in used]
        if paths:
            yield f"Ignored files: {', '.join(path.name for path in paths)}."


def _get_unique_key(table: str, row: FeedRow) -> RowKey | None:
    """Results may repeat, and the keys of history and invoice lines are too many to keep."""
    if table not in TABLE_SCHEMAS or row.identity_fields:
        return None
    return tuple(getattr(row, name) for name in row.key_fields)
