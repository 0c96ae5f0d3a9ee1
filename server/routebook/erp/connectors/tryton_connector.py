"""The connector for Tryton 8.0, over its JSON-RPC interface."""

from collections.abc import Iterator
from urllib.parse import quote

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.connectors.tryton.client import TrytonClient
from routebook.erp.connectors.tryton.feed import read_changes
from routebook.erp.connectors.tryton.files import fetch_catalogue_content, fetch_product_image
from routebook.erp.connectors.tryton.notes import book_note
from routebook.erp.connectors.tryton.results import (
    InvalidDocumentError,
    build_result,
    describe_rejection,
)
from routebook.erp.connectors.tryton.rpc import RpcSession
from routebook.erp.connectors.tryton.sales import book_order
from routebook.erp.connectors.tryton.statements import book_receipt
from routebook.erp.connectors.tryton.stock import fetch_stock_level
from routebook.erp.protocol import STOCK_TIMEOUT_SECONDS, ChangePage, Document, StockLevel
from routebook.erp.schemas import DocumentResult

REQUIRED_SETTINGS = ("TRYTON_URL", "TRYTON_DATABASE", "TRYTON_USERNAME", "TRYTON_PASSWORD")
BOOKING_FUNCTIONS = {
    "order": book_order,
    "receipt": book_receipt,
    "remark": book_note,
    "incident": book_note,
    "visit": book_note,
}


class TrytonConnector:
    def __init__(self) -> None:
        if missing := [name for name in REQUIRED_SETTINGS if not getattr(settings, name)]:
            raise ImproperlyConfigured(f"ERP_CONNECTOR=tryton requires {', '.join(missing)}.")
        database = quote(settings.TRYTON_DATABASE, safe="")
        self._url = f"{settings.TRYTON_URL.rstrip('/')}/{database}/rpc/"
        self._session = RpcSession(
            url=self._url, username=settings.TRYTON_USERNAME, password=settings.TRYTON_PASSWORD
        )

    def fetch_changes(self, cursor: str) -> Iterator[ChangePage]:
        return read_changes(self._create_client(), cursor=cursor, url=self._url)

    def send_document(self, document: Document) -> DocumentResult:
        try:
            outcome = BOOKING_FUNCTIONS[document.kind](self._create_client(), document)
        except InvalidDocumentError as error:
            outcome = describe_rejection(str(error))
        return build_result(document, outcome)

    def fetch_stock(self, product_id: str) -> StockLevel | None:
        return fetch_stock_level(TrytonClient(self._session, STOCK_TIMEOUT_SECONDS), product_id)

    def fetch_photo(self, product_id: str) -> bytes | None:
        return fetch_product_image(self._create_client(), product_id)

    def fetch_catalogue(self) -> bytes | None:
        return fetch_catalogue_content(self._create_client())

    def close(self) -> None:
        self._session.close()

    def _create_client(self) -> TrytonClient:
        return TrytonClient(self._session, settings.TRYTON_TIMEOUT_SECONDS)
