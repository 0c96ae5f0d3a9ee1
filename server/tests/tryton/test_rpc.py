"""How faults that a healthy Tryton does not produce are classified."""

from contextlib import closing

import httpx
import pytest
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.connectors.tryton.rpc import RpcSession
from routebook.erp.connectors.tryton_connector import TrytonConnector
from routebook.erp.errors import ErpError, ErpResponseError, ErpUnavailableError


@pytest.mark.parametrize(
    ("status", "body", "expected_type"),
    [
        (200, b"<html>", ErpResponseError),
        (200, b"[]", ErpResponseError),
        (200, b'{"error": ["ConcurrencyException", "Records were modified"]}', ErpResponseError),
        (403, b"", ErpResponseError),
        (401, b"", ErpUnavailableError),
        (429, b"", ErpUnavailableError),
        (502, b"", ErpUnavailableError),
    ],
)
def test_a_fault_is_never_taken_for_a_refusal(monkeypatch, status, body, expected_type):
    def send(_client, request, **_options):
        if b"common.db.login" in request.content:
            return httpx.Response(200, json={"result": [7, "session-key"]})
        return httpx.Response(status, content=body)

    monkeypatch.setattr(httpx.Client, "send", send)
    session = RpcSession(url="http://127.0.0.1/routebook/rpc/", username="user", password="secret")

    with closing(session), pytest.raises(ErpError) as failure:
        session.call("model.sale.sale.confirm", [1], {}, timeout=1)

    assert failure.type is expected_type


def test_missing_settings_are_named(settings):
    settings.TRYTON_URL, settings.TRYTON_USERNAME = "http://127.0.0.1", "routebook"
    settings.TRYTON_DATABASE = settings.TRYTON_PASSWORD = ""

    with pytest.raises(ImproperlyConfigured, match="requires TRYTON_DATABASE, TRYTON_PASSWORD"):
        TrytonConnector()
