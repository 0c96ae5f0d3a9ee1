"""JSON-RPC calls to one Tryton database: sign-in, transport and error classification."""

import base64
from datetime import datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from typing import Any

import httpx

from routebook.erp.connectors.tryton.encoding import decode_json, encode_json
from routebook.erp.errors import ErpResponseError, ErpUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
MAX_ERROR_LENGTH = 500

# A connector lives for one task and a sign-in hashes a password, so the process keeps the
# Authorization header of each (url, username, password).
_authorizations: dict[tuple[str, str, str], str] = {}


class TrytonRefusalError(ErpResponseError):
    """Tryton rolled the call back with a message meant for a user (its UserError)."""


class TrytonWarningError(ErpResponseError):
    """Tryton rolled the call back until the warning `name` is acknowledged (its UserWarning)."""

    def __init__(self, name: str, message: str) -> None:
        super().__init__(message)
        self.name = name


class RpcSession:
    def __init__(self, *, url: str, username: str, password: str) -> None:
        self._credentials = (url, username, password)
        self._http = httpx.Client(headers={"Content-Type": "application/json"})
        self._date_header = ""

    def close(self) -> None:
        self._http.close()

    def get_server_time(self) -> datetime:
        """Return Tryton's clock at its last response, which is what stamps its records."""
        try:
            return parsedate_to_datetime(self._date_header)
        except ValueError as error:
            raise ErpResponseError("Tryton's response has no valid Date header.") from error

    def call(self, method: str, *params: Any, timeout: float) -> Any:
        authorization = _authorizations.get(self._credentials) or self._sign_in(timeout)
        response = self._post(method, params, {"Authorization": authorization}, timeout)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            # The session expired, or the method requires a recent one. Nothing was executed.
            authorization = self._sign_in(timeout)
            response = self._post(method, params, {"Authorization": authorization}, timeout)
        return _read_result(method, response)

    def _sign_in(self, timeout: float) -> str:
        _, username, password = self._credentials
        method = "common.db.login"
        response = self._post(method, (username, {"password": password}), {}, timeout)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            raise ErpUnavailableError("Tryton refused TRYTON_USERNAME and TRYTON_PASSWORD.")
        if not response.is_success:
            raise ErpUnavailableError(
                f"Tryton answered the sign-in with HTTP {response.status_code}; "
                "check TRYTON_URL and TRYTON_DATABASE."
            )
        user_id, session_key, *_ = _read_result(method, response)
        token = base64.b64encode(f"{username}:{user_id}:{session_key}".encode()).decode()
        authorization = _authorizations[self._credentials] = f"Session {token}"
        return authorization

    def _post(
        self, method: str, params: tuple[Any, ...], headers: dict[str, str], timeout: float
    ) -> httpx.Response:
        try:
            response = self._http.post(
                self._credentials[0],
                content=encode_json({"id": 1, "method": method, "params": params}),
                headers=headers,
                timeout=httpx.Timeout(timeout, connect=CONNECT_TIMEOUT_SECONDS),
            )
        except httpx.HTTPError as error:
            raise ErpUnavailableError(
                f"Tryton did not answer {method}: {type(error).__name__}."
            ) from error
        self._date_header = response.headers.get("Date", "")
        return response


def _read_result(method: str, response: httpx.Response) -> Any:
    if not response.is_success:
        is_outage = response.is_server_error or response.status_code in {
            HTTPStatus.UNAUTHORIZED,
            HTTPStatus.TOO_MANY_REQUESTS,
        }
        error_type = ErpUnavailableError if is_outage else ErpResponseError
        raise error_type(f"Tryton answered {method} with HTTP {response.status_code}.")
    try:
        body = decode_json(response.content)
    except ValueError as error:
        raise ErpResponseError(f"Tryton's response to {method} is not JSON.") from error
    match body:
        case {"error": ["UserError", [message, description, *_]]}:
            raise TrytonRefusalError(f"{message}\n{description or ''}".strip())
        case {"error": ["UserWarning", [name, message, *_]]}:
            raise TrytonWarningError(name, message)
        case {"error": [summary, *_]}:
            raise ErpResponseError(f"Tryton failed in {method}: {summary!s:.{MAX_ERROR_LENGTH}}")
        case {"result": result}:
            return result
        case _:
            raise ErpResponseError(f"Tryton's response to {method} is not a JSON-RPC response.")
