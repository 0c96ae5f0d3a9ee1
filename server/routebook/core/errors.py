"""Turns every failure of an API request into JSON {code, message}."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

PAGE_PATH_PREFIXES = ("/admin/", "/account/")

FieldPath = tuple[str | int, ...]

logger = logging.getLogger(__name__)


class PayloadTooLargeError(exceptions.APIException):
    status_code = 413
    default_code = "payload_too_large"
    default_detail = "The request body is larger than 5 MB."


class DatabaseUnavailableError(exceptions.APIException):
    status_code = 503
    default_code = "database_unavailable"
    default_detail = "The database is unavailable."


def iterate_field_errors(
    detail: Any, path: FieldPath = ()
) -> Iterator[tuple[FieldPath, exceptions.ErrorDetail]]:
    """Flatten a serializer's nested errors into (path, error) pairs."""
    if isinstance(detail, exceptions.ErrorDetail):
        yield path, detail
        return
    for key, value in detail.items() if isinstance(detail, dict) else enumerate(detail):
        is_path_segment = key != "non_field_errors" and not isinstance(value, str)
        yield from iterate_field_errors(value, (*path, key) if is_path_segment else path)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_django_exception(error)
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        path, detail = next(iterate_field_errors(error.detail))
        field_prefix = f"{'.'.join(map(str, path))}: " if path else ""
        code = "invalid" if isinstance(error, exceptions.ValidationError) else detail.code
        response.data = {"code": code, "message": field_prefix + detail}
    return response


def _convert_django_exception(error: Exception) -> Exception:
    if isinstance(error, RequestDataTooBig):
        return PayloadTooLargeError()
    if isinstance(error, Http404):
        return exceptions.NotFound()
    if isinstance(error, OperationalError):
        logger.error("Database request failed: %s", error)
        return DatabaseUnavailableError()
    return error


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith(PAGE_PATH_PREFIXES):
        return defaults.bad_request(request, exception)
    return JsonResponse({"code": "bad_request", "message": "Malformed request."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith(PAGE_PATH_PREFIXES):
        return defaults.page_not_found(request, exception)
    return JsonResponse({"code": "not_found", "message": "Not found."}, status=404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if request.path.startswith(PAGE_PATH_PREFIXES):
        return defaults.server_error(request)
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
