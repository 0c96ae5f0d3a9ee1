"""One table of routes and roles. tests/sync/test_upload_scope.py covers each record's scope."""

from decimal import Decimal

import pytest
from django.test import Client
from drf_spectacular.generators import SchemaGenerator

from routebook.catalogue.services import save_catalogue_pdf, save_product_photo
from routebook.erp.protocol import StockLevel
from routebook.sync import stock
from tests.factories import NOW, ProductFactory
from tests.support.client import SyncClient
from tests.support.uploads import build_order

ROLES = ["anonymous", "seller", "other_seller", "manager"]
EXPECTED_STATUS_CODES = {
    "POST /auth/login": [401, 401, 401, 401],
    "POST /auth/logout": [401, 204, 204, 204],
    "POST /auth/password-reset": [202, 202, 202, 202],
    "GET /catalogue.pdf": [401, 200, 200, 200],
    "GET /health": [200, 200, 200, 200],
    "GET /photos/{productId}": [401, 200, 200, 200],
    "GET /stock/{productId}": [401, 200, 200, 200],
    "GET /sync/download": [401, 200, 200, 200],
    "POST /sync/upload": [401, 200, 200, 403],
    "GET /admin/": [302, 302, 302, 302],
}
REQUEST_DATA = {
    "/auth/login": {"email": "nobody@example.com", "password": "wrong"},
    "/auth/password-reset": {"email": "nobody@example.com"},
    "/sync/download": {"mode": "full"},
    "/sync/upload": {"orders": [build_order()]},
}


@pytest.fixture
def _product_and_files(db, monkeypatch):
    ProductFactory(id="P1")
    save_product_photo(product_id="P1", content=b"photo", content_type="image/png")
    save_catalogue_pdf(content=b"%PDF")
    monkeypatch.setattr(stock, "fetch_live_stock", {"P1": StockLevel(Decimal(1), NOW)}.get)


def send_request(client, route):
    method, path = route.replace("{productId}", "P1").split()
    if method == "GET":
        return client.get(path, REQUEST_DATA.get(path))
    return client.post(path, REQUEST_DATA.get(path), content_type="application/json")


@pytest.mark.usefixtures("_product_and_files")
@pytest.mark.parametrize("route", EXPECTED_STATUS_CODES)
def test_each_role_gets_its_status_code(route, seller, other_seller, manager):
    clients = [Client(), *(SyncClient(user).http for user in (seller, other_seller, manager))]

    status_codes = [send_request(client, route).status_code for client in clients]

    assert dict(zip(ROLES, status_codes, strict=True)) == dict(
        zip(ROLES, EXPECTED_STATUS_CODES[route], strict=True)
    )


def test_the_table_covers_every_api_route():
    paths = SchemaGenerator().get_schema(public=True)["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes == EXPECTED_STATUS_CODES.keys() - {"GET /admin/"}


@pytest.mark.parametrize("role", ROLES[1:])
def test_an_app_user_cannot_enter_the_back_office(request, client, role):
    client.force_login(request.getfixturevalue(role))

    assert client.get("/admin/").url.startswith("/admin/login/")


def test_a_back_office_session_does_not_open_the_api(client, seller):
    client.force_login(seller)

    assert client.get("/sync/download?mode=full").status_code == 401
