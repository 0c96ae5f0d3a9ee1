import pytest
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.connectors import http_connector
from routebook.erp.errors import ErpResponseError, ErpUnavailableError
from routebook.erp.protocol import Document
from routebook.erp.registry import open_connector
from tests.erp.connector_suite import ConnectorSuite
from tests.support.network import find_closed_port


class TestHttpConnector(ConnectorSuite):
    @pytest.fixture
    def driver(self, erp):
        return erp


@pytest.fixture
def connector(erp):
    with open_connector() as opened:
        yield opened


def test_follows_the_pages_to_the_last_cursor(erp, connector):
    for index in range(5):
        erp.create_customer(f"Customer {index}")

    assert [page.cursor for page in connector.fetch_changes("")] == ["2", "4", "5"]


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (b"<html>", "not UTF-8 JSON"),
        ([], "body: Input should be a valid dictionary"),
        ({"cursor": "1"}, "hasMore: A value is required"),
        ({"cursor": "1", "hasMore": False, "tables": {"debts": {}}}, "tables: Input should be"),
        ({"cursor": "1", "hasMore": True}, "the cursor is repeated"),
    ],
)
def test_refuses_a_malformed_page(erp, connector, body, expected_message):
    erp.overrides["/changes"] = (200, body, {})

    with pytest.raises(ErpResponseError, match=expected_message):
        list(connector.fetch_changes(""))


def test_does_not_follow_a_redirect(erp, connector, settings):
    erp.overrides["/photos/P1"] = (302, b"", {"Location": f"{settings.ERP_URL}/elsewhere"})

    with pytest.raises(ErpResponseError, match="302"):
        connector.fetch_photo("P1")
    assert erp.requests == ["/photos/P1"]


def test_refuses_a_photo_over_the_size_limit(erp, connector, monkeypatch):
    monkeypatch.setattr(http_connector, "MAX_PHOTO_BYTES", 10)
    erp.files["/photos/P1"] = b"x" * 11

    with pytest.raises(ErpResponseError, match="exceeds 10 bytes"):
        connector.fetch_photo("P1")


def test_keeps_the_path_of_the_configured_address(erp, settings):
    settings.ERP_URL += "/routebook/v1"

    with open_connector() as connector:
        connector.fetch_catalogue()

    assert erp.requests == ["/routebook/v1/catalogue.pdf"]


def test_treats_a_server_error_as_a_failure_of_that_document_only(erp, connector):
    erp.overrides["/documents"] = (500, b"", {})

    with pytest.raises(ErpResponseError, match="500"):
        connector.send_document(Document("order", "1", 1, {}))


def test_treats_a_refused_token_as_an_outage_without_quoting_it(erp, settings):
    settings.ERP_TOKEN = "wrong-secret"

    with open_connector() as connector, pytest.raises(ErpUnavailableError) as failure:
        connector.fetch_stock("P1")

    assert str(failure.value) == "GET /stock/P1: the ERP answered 401 Unauthorized."


def test_treats_a_refused_connection_as_an_outage(erp, settings):
    settings.ERP_URL = f"http://127.0.0.1:{find_closed_port()}"

    with open_connector() as connector, pytest.raises(ErpUnavailableError, match="cannot connect"):
        connector.fetch_catalogue()


@pytest.mark.parametrize(
    ("name", "value"), [("ERP_URL", ""), ("ERP_TOKEN", ""), ("ERP_CONNECTOR", "sap")]
)
def test_names_the_setting_that_is_wrong(erp, settings, name, value):
    setattr(settings, name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        open_connector()
