"""The connector for an ERP that implements docs/erp-http.md."""

from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from functools import cache
from http import HTTPStatus
from ssl import SSLContext
from typing import Any, TypeVar
from urllib.parse import quote

import httpx
import orjson
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from pydantic import BaseModel, ConfigDict, StrictBool, ValidationError
from pydantic.alias_generators import to_camel

from routebook.erp.errors import ErpResponseError, ErpUnavailableError
from routebook.erp.protocol import (
    MAX_CATALOGUE_BYTES,
    MAX_PHOTO_BYTES,
    STOCK_TIMEOUT_SECONDS,
    ChangePage,
    Document,
    StockLevel,
)
from routebook.erp.schemas import FeedRow, Instant, Number
from routebook.erp.validation import describe_validation_error

BodyType = TypeVar("BodyType", bound=BaseModel)

REQUEST_TIMEOUT = httpx.Timeout(60, connect=10)
MAX_PAGE_BYTES = 50 * 1024 * 1024
MAX_REPLY_BYTES = 1024 * 1024
UNAVAILABLE_STATUSES = {
    HTTPStatus.TOO_MANY_REQUESTS,
    HTTPStatus.BAD_GATEWAY,
    HTTPStatus.SERVICE_UNAVAILABLE,
    HTTPStatus.GATEWAY_TIMEOUT,
}


class NotFoundError(ErpResponseError):
    """The ERP answered 404."""


class RefusedTokenError(ErpUnavailableError):
    """The ERP answered 401."""


class ChangesBody(BaseModel):
    """The envelope only: rows are validated one by one, so that a bad row skips only itself."""

    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)

    cursor: str
    has_more: StrictBool
    company: dict[str, Any] | None = None
    catalogue_version: str | None = None
    snapshot_tables: list[str] | None = None
    tables: dict[str, list[Any]] | None = None
    deletions: dict[str, list[Any]] | None = None
    results: list[Any] | None = None


class StockBody(FeedRow):
    stock: Number
    stock_at: Instant


class HttpConnector:
    def __init__(self, *, token: str | None = None) -> None:
        url = settings.ERP_URL
        token = settings.ERP_TOKEN if token is None else token
        if not url.startswith(("http://", "https://")):
            raise ImproperlyConfigured("ERP_URL must be set to an http:// or https:// address.")
        if not token:
            raise ImproperlyConfigured("ERP_TOKEN must be set.")
        # Following a redirect would let a response send this server to another address.
        self.client = httpx.Client(
            base_url=url,
            headers={"Authorization": f"Bearer {token}"},
            follow_redirects=False,
            verify=get_ssl_context(),
        )

    def fetch_changes(self, cursor: str) -> Iterator[ChangePage]:
        requested_cursors = {cursor}
        # The ERP prepares the next page while the caller processes the current one.
        with ThreadPoolExecutor(max_workers=1) as executor:
            request: Future[bytes] | None = executor.submit(self._get_changes, cursor)
            while request:
                body = parse_body(ChangesBody, request.result(), "GET /changes")
                if body.has_more and body.cursor in requested_cursors:
                    raise ErpResponseError("GET /changes: hasMore is true; the cursor is repeated.")
                requested_cursors.add(body.cursor)
                request = executor.submit(self._get_changes, body.cursor) if body.has_more else None
                yield ChangePage(
                    cursor=body.cursor,
                    tables=body.tables or {},
                    snapshot_tables=body.snapshot_tables or (),
                    deletions=body.deletions or {},
                    results=body.results or (),
                    company=body.company,
                    catalogue_version=body.catalogue_version,
                )

    def send_document(self, document: Document) -> None:
        body = {
            "kind": document.kind,
            "id": document.id,
            "syncVersion": document.sync_version,
            "data": document.data,
        }
        self._request("POST", "documents", MAX_REPLY_BYTES, json=body)

    def fetch_stock(self, product_id: str) -> StockLevel | None:
        path = f"stock/{quote_path_segment(product_id)}"
        content = self._get_optional(path, MAX_REPLY_BYTES, timeout=STOCK_TIMEOUT_SECONDS)
        if content is None:
            return None
        body = parse_body(StockBody, content, f"GET /{path}")
        return StockLevel(body.stock, body.stock_at)

    def fetch_photo(self, product_id: str) -> bytes | None:
        return self._get_optional(f"photos/{quote_path_segment(product_id)}", MAX_PHOTO_BYTES)

    def fetch_catalogue(self) -> bytes | None:
        return self._get_optional("catalogue.pdf", MAX_CATALOGUE_BYTES)

    def close(self) -> None:
        self.client.close()

    def _get_changes(self, cursor: str) -> bytes:
        return self._request("GET", "changes", MAX_PAGE_BYTES, params={"cursor": cursor})

    def _get_optional(self, path: str, max_bytes: int, **options: Any) -> bytes | None:
        try:
            return self._request("GET", path, max_bytes, **options)
        except NotFoundError:
            return None

    def _request(self, method: str, path: str, max_bytes: int, **options: Any) -> bytes:
        label = f"{method} /{path}"
        options.setdefault("timeout", REQUEST_TIMEOUT)
        try:
            with self.client.stream(method, path, **options) as response:
                check_status(response, label)
                return read_limited(response, max_bytes, label)
        except httpx.TimeoutException as error:
            raise ErpUnavailableError(f"{label}: the ERP did not answer in time.") from error
        except httpx.ConnectError as error:
            raise ErpUnavailableError(f"{label}: cannot connect to the ERP: {error}") from error
        except httpx.HTTPError as error:
            # The text of a protocol error can quote the Authorization header.
            raise ErpUnavailableError(f"{label} failed: {type(error).__name__}.") from error


@cache
def get_ssl_context() -> SSLContext:
    """Load the trusted certificates once, instead of for every live stock request."""
    return httpx.create_ssl_context()


def quote_path_segment(value: str) -> str:
    # Unescaped, "." and ".." would be resolved as relative path segments.
    return value.replace(".", "%2E") if value in (".", "..") else quote(value, safe="")


def check_status(response: httpx.Response, label: str) -> None:
    if response.is_success:
        return
    message = f"{label}: the ERP answered {response.status_code} {response.reason_phrase}."
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise NotFoundError(message)
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        raise RefusedTokenError(message)
    if response.status_code in UNAVAILABLE_STATUSES:
        raise ErpUnavailableError(message)
    raise ErpResponseError(message)


def read_limited(response: httpx.Response, max_bytes: int, label: str) -> bytes:
    content = bytearray()
    for chunk in response.iter_bytes():
        content += chunk
        if len(content) > max_bytes:
            raise ErpResponseError(f"{label}: the response exceeds {max_bytes} bytes.")
    return bytes(content)


def parse_body(schema: type[BodyType], content: bytes, label: str) -> BodyType:
    try:
        return schema.model_validate(orjson.loads(content))
    except orjson.JSONDecodeError as error:
        raise ErpResponseError(f"{label}: the response is not UTF-8 JSON: {error}") from error
    except ValidationError as error:
        field_name, message = describe_validation_error(error)
        raise ErpResponseError(f"{label}: {field_name or 'body'}: {message}") from error
