from datetime import UTC, datetime

import pytest

from routebook.erp.connectors import csv_connector
from routebook.erp.errors import ErpResponseError, ErpUnavailableError
from routebook.erp.protocol import StockLevel
from routebook.erp.registry import open_connector
from tests.erp.connector_suite import PNG_IMAGE
from tests.erp.csv_exchange.exports import fetch_pages, read_batch

PRODUCTS = "id,code,name,price,taxRate,stock\nP1,1,Chai,1,0,40\nP2,2,Tea,1,0,many\nP3,3,Ale,1,0,\n"
EXPORT_TIME = datetime(2027, 1, 11, 6, tzinfo=UTC)


@pytest.fixture
def connector(exchange):
    exchange.export_table("products", PRODUCTS, 3)
    with open_connector() as opened:
        yield opened


def test_returns_stock_with_its_export_time_and_not_as_live(connector):
    assert connector.fetch_stock("P1") == StockLevel(40, EXPORT_TIME, is_live=False)


def test_imports_stock_with_its_export_time(connector):
    assert read_batch()[0][0].stock_at == EXPORT_TIME


def test_prefers_the_stock_time_in_the_file(exchange, connector):
    content = "id,code,name,price,taxRate,stock,stockAt\nP1,1,Chai,1,0,40,2027-01-10T22:00Z\n"
    exchange.export_table("products", content)

    assert connector.fetch_stock("P1").stock_at == datetime(2027, 1, 10, 22, tzinfo=UTC)


def test_has_no_stock_for_a_product_without_a_figure(connector):
    assert connector.fetch_stock("P3") is None


def test_reports_an_unreadable_stock_figure(connector):
    with pytest.raises(ErpResponseError, match="line 3, column stock: 'many' is not a number"):
        connector.fetch_stock("P2")


def test_does_not_read_stock_from_an_unfinished_export(exchange, connector):
    exchange.write_file("products.csv", PRODUCTS[:47])

    with pytest.raises(ErpUnavailableError, match="no finished export"):
        connector.fetch_stock("P1")


@pytest.mark.parametrize("template", ["../outside", "..\\outside", "..%2Foutside", "{}/outside"])
def test_a_product_id_cannot_name_a_file_outside_the_photos(exchange, connector, template):
    exchange.write_file("outside.png", PNG_IMAGE)
    exchange.write_manifest()

    assert connector.fetch_photo(template.format(exchange.input)) is None


def test_does_not_follow_a_symbolic_link_to_a_photo(exchange, connector):
    exchange.write_file("outside.png", PNG_IMAGE)
    (exchange.input / "photos" / "P1.png").symlink_to(exchange.input / "outside.png")

    assert connector.fetch_photo("P1") is None


def test_does_not_read_a_photo_that_is_newer_than_the_manifest(exchange, connector):
    exchange.write_file("photos/P1.png", PNG_IMAGE[:20])

    with pytest.raises(ErpResponseError, match=r"P1\.png: the file is newer than manifest\.csv"):
        connector.fetch_photo("P1")


def test_refuses_a_photo_over_the_size_limit(exchange, connector, monkeypatch):
    monkeypatch.setattr(csv_connector, "MAX_PHOTO_BYTES", 10)
    exchange.write_file("photos/P1.png", PNG_IMAGE)
    exchange.write_manifest()

    with pytest.raises(ErpResponseError, match="exceed the limit"):
        connector.fetch_photo("P1")


def test_announces_a_new_photo_although_the_products_file_is_unchanged(exchange, connector):
    cursor = fetch_pages()[-1].cursor
    exchange.write_file("photos/P1.JPG", b"photo")
    exchange.write_manifest(products=3)

    assert fetch_pages(cursor)[0].tables["products"][0]["photoVersion"] == "1799647202000000000-5"
