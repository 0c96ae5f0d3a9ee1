"""Exchanges CSV files with an ERP through a shared directory. See docs/erp-csv.md."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from pathlib import Path

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.connectors.csv_files.batch import Batch
from routebook.erp.connectors.csv_files.document_format import render_document
from routebook.erp.connectors.csv_files.errors import FileError
from routebook.erp.connectors.csv_files.feed import read_changes
from routebook.erp.connectors.csv_files.input_files import CATALOGUE_FILE_NAME, InputFile
from routebook.erp.connectors.csv_files.options import load_options
from routebook.erp.connectors.csv_files.output_directory import publish_document
from routebook.erp.connectors.csv_files.stock import read_stock
from routebook.erp.errors import ErpUnavailableError
from routebook.erp.protocol import (
    MAX_CATALOGUE_BYTES,
    MAX_PHOTO_BYTES,
    ChangePage,
    Document,
    StockLevel,
)

INPUT_DIRECTORY_NAME = "in"


class CsvConnector:
    def __init__(self) -> None:
        if not settings.ERP_CSV_DIRECTORY:
            raise ImproperlyConfigured("ERP_CSV_DIRECTORY is required when ERP_CONNECTOR is csv.")
        self.directory = Path(settings.ERP_CSV_DIRECTORY)
        self.options = load_options()

    def fetch_changes(self, cursor: str) -> Iterator[ChangePage]:
        with _translate_os_errors():
            yield from read_changes(self._list_batch(), cursor)

    def send_document(self, document: Document) -> None:
        content = render_document(document, self.options)
        with _translate_os_errors():
            publish_document(self.directory, document, content)

    def fetch_stock(self, product_id: str) -> StockLevel | None:
        with _translate_os_errors():
            return read_stock(self._list_batch(), product_id)

    def fetch_photo(self, product_id: str) -> bytes | None:
        with _translate_os_errors():
            batch, photos = self._photo_listing
            return _read_published_file(batch, photos.get(product_id), MAX_PHOTO_BYTES)

    def fetch_catalogue(self) -> bytes | None:
        with _translate_os_errors():
            batch = self._list_batch()
            catalogue = batch.directory.find_file(CATALOGUE_FILE_NAME)
            return _read_published_file(batch, catalogue, MAX_CATALOGUE_BYTES)

    def close(self) -> None:
        """No file stays open between calls."""

    @cached_property
    def _photo_listing(self) -> tuple[Batch, dict[str, InputFile]]:
        """One listing serves the thousands of photos that an instance may copy."""
        batch = self._list_batch()
        return batch, batch.directory.list_photos()

    def _list_batch(self) -> Batch:
        return Batch(self.directory / INPUT_DIRECTORY_NAME, self.options)


def _read_published_file(batch: Batch, file: InputFile | None, max_bytes: int) -> bytes | None:
    if file is None:
        return None
    if not batch.is_published(file):
        raise FileError(file.path.name, f"the file is newer than {batch.manifest_name}.")
    file.check_size(max_bytes)
    with file.path.open("rb") as stream:
        content = stream.read(file.size)
    file.check_unchanged()
    return content


@contextmanager
def _translate_os_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise ErpUnavailableError(f"The exchange directory cannot be used: {error}.") from error
