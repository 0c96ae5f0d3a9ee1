from decimal import Decimal

import pytest

from routebook.erp.protocol import StockLevel
from routebook.sync import stock
from tests.factories import NOW, ProductFactory
from tests.support.network import find_closed_port


@pytest.fixture(autouse=True)
def _product(db):
    ProductFactory(id="P1", stock="99")


@pytest.mark.parametrize("is_live", [True, False])
def test_stock_is_the_erps_figure_with_its_time(phone, monkeypatch, is_live):
    level = StockLevel(Decimal("12.5"), NOW, is_live)
    monkeypatch.setattr(stock, "fetch_live_stock", {"P1": level}.get)

    assert phone.http.get("/stock/P1").json() == {
        "productId": "P1",
        "stock": "12.500",
        "stockAt": "2027-01-11T09:30:00.000Z",
        "isLive": is_live,
    }


def test_an_unreachable_erp_gets_a_503_and_no_stored_figure(phone, settings):
    settings.ERP_CONNECTOR = "http"
    settings.ERP_URL = f"http://127.0.0.1:{find_closed_port()}"

    response = phone.http.get("/stock/P1")

    assert (response.status_code, response.json()["code"]) == (503, "erp_unavailable")


@pytest.mark.parametrize("product_id", ["P1", "P2", "%00"])
def test_a_product_that_the_server_or_the_erp_lacks_gets_a_404(phone, monkeypatch, product_id):
    monkeypatch.setattr(stock, "fetch_live_stock", {}.get)

    assert phone.http.get(f"/stock/{product_id}").status_code == 404
