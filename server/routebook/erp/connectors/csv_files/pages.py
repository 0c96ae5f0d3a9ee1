"""Turns one file of a batch into pages of the change feed."""

from collections.abc import Iterator
from itertools import islice
from typing import Any

from routebook.erp.connectors.csv_files.batch import Batch
from routebook.erp.connectors.csv_files.errors import FileError
from routebook.erp.connectors.csv_files.table_reader import LocatedRow, TableReader
from routebook.erp.protocol import ChangePage, RowError
from routebook.erp.schemas import TABLE_SCHEMAS

ROWS_PER_PAGE = 5000


def read_pages(
    batch: Batch, reader: TableReader, expected_count: int | None
) -> Iterator[ChangePage]:
    """Yield the rows, then declare the table a snapshot if the file is provably complete."""
    table = reader.table
    items = reader.read_rows()
    if table == "products":
        items = _add_stock_times_and_photos(items, batch)
    while chunk := list(islice(items, ROWS_PER_PAGE)):
        if table == "company" and reader.row_count > 1:
            raise FileError(reader.file_name, f"expected one row; found {reader.row_count}.")
        yield _build_page(table, chunk)
    batch.check_row_count(reader, expected_count)
    is_complete = reader.row_count == expected_count and not reader.has_unidentified_rows
    if is_complete and table in TABLE_SCHEMAS:
        yield ChangePage(cursor="", snapshot_tables=[table])


def _add_stock_times_and_photos(
    items: Iterator[LocatedRow | RowError], batch: Batch
) -> Iterator[LocatedRow | RowError]:
    export_time = batch.files["products"].modified_at
    photos = batch.directory.list_photos()
    for item in items:
        if not isinstance(item, RowError):
            row, _ = item
            if "stock" in row:
                row.setdefault("stockAt", export_time)
            if photo := photos.get(row.get("id", "")):
                row["photoVersion"] = photo.version
        yield item


def _build_page(table: str, items: list[LocatedRow | RowError]) -> ChangePage:
    located_rows = [item for item in items if not isinstance(item, RowError)]
    rows = [row for row, _ in located_rows]
    content: dict[str, Any]
    match table:
        case "results":
            content = {"results": rows}
        case "company":
            content = {"company": rows[0] if rows else None}
        case _:
            content = {"tables": {table: rows}}
    return ChangePage(
        cursor="",
        locations={table: [location for _, location in located_rows]},
        row_errors=[item for item in items if isinstance(item, RowError)],
        **content,
    )
