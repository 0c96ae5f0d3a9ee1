import json
import os
from contextlib import closing
from datetime import UTC, datetime
from pathlib import Path

import httpx
import pytest

from routebook.erp.connectors import tryton_connector
from routebook.erp.connectors.tryton.client import TrytonClient
from routebook.erp.connectors.tryton.cursor import Cursor
from routebook.erp.connectors.tryton.rpc import RpcSession
from routebook.erp.registry import open_connector
from tests.tryton.live.feed import Feed
from tests.tryton.live.office import Office

LOGINS = json.loads((Path(__file__).parents[4] / "dev/tryton/logins.json").read_text())
TIMEOUT_SECONDS = 120


@pytest.fixture
def tryton_url(worker_id):
    worker_index = 0 if worker_id == "master" else int(worker_id.removeprefix("gw"))
    return os.environ["TRYTON_TEST_URLS"].split()[worker_index]


@pytest.fixture(autouse=True)
def _configure_tryton(settings, monkeypatch, tryton_url):
    # A sign-in on a loaded machine can outlast the time that a seller would wait for stock.
    monkeypatch.setattr(tryton_connector, "STOCK_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    settings.TRYTON_TIMEOUT_SECONDS = TIMEOUT_SECONDS
    settings.ERP_CONNECTOR = "tryton"
    settings.TRYTON_URL = tryton_url
    settings.TRYTON_DATABASE = LOGINS["database"]
    settings.TRYTON_USERNAME = LOGINS["connector"]["username"]
    settings.TRYTON_PASSWORD = LOGINS["connector"]["password"]
    settings.TRYTON_OVERLAP_SECONDS = 0


@pytest.fixture
def office(tryton_url):
    url = f"{tryton_url}/{LOGINS['database']}/rpc/"
    with closing(RpcSession(url=url, **LOGINS["admin"])) as session:
        office = Office(TrytonClient(session, TIMEOUT_SECONDS))
        yield office
        office.archive_created_records()


@pytest.fixture
def connector(_configure_tryton):
    with open_connector() as connector:
        yield connector


@pytest.fixture
def customer_id(office):
    return office.create_customer()


@pytest.fixture
def product_id(office):
    return office.create_product()


@pytest.fixture
def create_cursor(connector):
    """Return a function whose cursor excludes everything that was done before the call."""

    def create_current_cursor():
        cursor = Cursor.model_validate_json(Feed(connector).cursor)
        # The Date header has a resolution of one second, and Tryton runs on this machine's clock.
        cursor.read_at = datetime.now(UTC)
        return cursor.model_dump_json()

    return create_current_cursor


@pytest.fixture
def intercept_call(monkeypatch):
    """Return a function that makes `handle(send)` stand for the next call of an RPC method."""
    send_request = httpx.Client.send
    handlers = {}

    def send(client, request, **options):
        handle = handlers.pop(json.loads(request.content)["method"], lambda forward: forward())
        return handle(lambda: send_request(client, request, **options))

    monkeypatch.setattr(httpx.Client, "send", send)
    return handlers.__setitem__


@pytest.fixture
def lose_response(intercept_call):
    """Return a function that lets Tryton execute the next call of a method, unanswered."""

    def drop_response(forward):
        forward()
        raise httpx.ReadTimeout("The response was dropped by the test.")

    return lambda method: intercept_call(method, drop_response)
