"""The interface between Routebook and an ERP.

A connector only translates. Validation, change detection, retries and status handling are
shared, and live outside `connectors/`.
"""

from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from typing import Any, Protocol

from routebook.erp.schemas import DocumentResult

STOCK_TIMEOUT_SECONDS = 5
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_CATALOGUE_BYTES = 100 * 1024 * 1024

# A row with the camelCase fields of its schema. Values are JSON values, or Decimal, date and
# timezone-aware datetime objects. None and "" both mean that the field is absent.
Row = Mapping[str, Any]


@dataclass(frozen=True, slots=True)
class SourceLocation:
    """The origin of a row. `columns` maps our field names to the source's column names."""

    file: str
    line: int
    columns: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class RowError:
    """A skipped row.

    `row` holds the fields that could be read. The importer takes the key from it, so that a
    snapshot keeps the stored value of the row.
    """

    table: str
    message: str
    field_name: str = ""
    row: Row = field(default_factory=dict)
    location: SourceLocation | None = None


@dataclass(frozen=True, slots=True)
class ChangePage:
    """A bounded part of one exchange, typically a few thousand rows."""

    # The last page's cursor is stored once the whole exchange is imported.
    cursor: str
    tables: Mapping[str, Sequence[Row]] = field(default_factory=dict)
    # Tables that the pages of this exchange list completely: absent rows are deleted.
    snapshot_tables: Collection[str] = ()
    # Key fields of deleted rows, by table.
    deletions: Mapping[str, Sequence[Row]] = field(default_factory=dict)
    # Rows of the DocumentResult schema.
    results: Sequence[Row] = ()
    # A row of the CompanyRow schema.
    company: Row | None = None
    # Changes whenever the PDF changes. "" means that there is no PDF, None that nothing changed.
    catalogue_version: str | None = None
    # Optional, by table name or "results": one location for each row, in the same order.
    locations: Mapping[str, Sequence[SourceLocation]] = field(default_factory=dict)
    # Rows that the connector could not read. They do not appear in `tables`.
    row_errors: Sequence[RowError] = ()


@dataclass(frozen=True, slots=True)
class Document:
    """An uploaded record. `data` has the camelCase fields and JSON values of the upload."""

    kind: str
    id: str
    sync_version: int
    data: Mapping[str, Any]


@dataclass(frozen=True, slots=True)
class StockLevel:
    """Stock in units. `is_live` is false unless the ERP computed the figure for this call."""

    stock: Decimal
    stock_at: datetime
    is_live: bool = True


class ErpConnector(Protocol):
    """Built without arguments, from Django settings. Every method may raise an ErpError."""

    def fetch_changes(self, cursor: str) -> Iterator[ChangePage]:
        """Yield the changes since `cursor`, or everything when it is empty.

        No table is imported unless the iterator ends without an exception. Tables may come in
        any order. An iterator without pages means that the ERP has published nothing new.
        """

    def send_document(self, document: Document) -> DocumentResult | None:
        """Deliver `document`. Return its result, or None if a later exchange carries it.

        A call may be repeated, and the ERP must book each `document.id` at most once.
        """

    def fetch_stock(self, product_id: str) -> StockLevel | None:
        """Return the stock within STOCK_TIMEOUT_SECONDS, or None for an unknown product."""

    def fetch_photo(self, product_id: str) -> bytes | None:
        """Return a JPEG, PNG, WebP or GIF image of at most MAX_PHOTO_BYTES, or None."""

    def fetch_catalogue(self) -> bytes | None:
        """Return a PDF of at most MAX_CATALOGUE_BYTES, or None."""

    def close(self) -> None:
        """Release the connections that this instance opened."""
