import pytest
from django.db import OperationalError, connection
from django.test import Client

from routebook.sync import api
from tests.support.client import SyncClient


def raise_error(error):
    def fail_call(*args, **kwargs):
        raise error

    return fail_call


@pytest.mark.parametrize(
    ("request_arguments", "expected"),
    [
        ({"method": "GET", "path": "/unknown"}, (404, "not_found")),
        ({"method": "DELETE", "path": "/health"}, (405, "method_not_allowed")),
        ({"method": "POST", "path": "/auth/login", "data": "a=b"}, (415, "unsupported_media_type")),
        ({"method": "GET", "path": "/health", "headers": {"Host": "other"}}, (400, "bad_request")),
        (
            {"method": "POST", "path": "/auth/logout", "headers": {"Authorization": "Bearer é"}},
            (401, "authentication_failed"),
        ),
    ],
)
def test_a_refused_request_gets_a_json_error(client, db, request_arguments, expected):
    response = client.generic(**request_arguments)

    assert (response.status_code, response.json()["code"]) == expected


def test_a_validation_error_names_the_field(client):
    response = client.post("/auth/login", {"email": "a"}, content_type="application/json")

    assert response.json() == {"code": "invalid", "message": "password: This field is required."}


def test_an_unexpected_error_is_json_without_details(seller, monkeypatch):
    monkeypatch.setattr(api, "read_download_page", raise_error(KeyError("secret")))
    http = SyncClient(seller).http
    http.raise_request_exception = False

    response = http.get("/sync/download?mode=full")

    assert response.json() == {"code": "server_error", "message": "Internal server error."}


def test_health_is_503_while_the_database_is_down(client, db):
    with connection.execute_wrapper(raise_error(OperationalError())):
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_no_origin_is_allowed_by_default(db):
    response = Client().get("/health", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response
