"""Faults of the link are errors to retry. They never reject a seller's document."""

import pytest

from routebook.erp.errors import ErpResponseError, ErpUnavailableError
from routebook.erp.registry import open_connector
from tests.tryton.live.documents import build_line, build_order


def test_refused_credentials_name_the_settings(settings):
    settings.TRYTON_USERNAME = "unknown"

    with open_connector() as connector, pytest.raises(ErpUnavailableError, match="TRYTON_PASSWORD"):
        connector.fetch_catalogue()


def test_an_unknown_database_names_the_setting(settings):
    settings.TRYTON_DATABASE = "unknown"

    with open_connector() as connector, pytest.raises(ErpUnavailableError, match="TRYTON_DATABASE"):
        connector.fetch_catalogue()


def test_an_ended_session_is_replaced(connector, product_id):
    connector.fetch_stock(product_id)
    connector._session.call("common.db.logout", timeout=120)

    assert connector.fetch_stock(product_id).stock == 0


def test_a_renamed_sellers_category_fails_the_exchange(office, connector):
    category_id = office.find_id("party.category", "Sellers")
    office.write("party.category", category_id, name="Sales team")
    try:
        with pytest.raises(ErpResponseError, match="Routebook / Sellers"):
            list(connector.fetch_changes(""))
    finally:
        office.write("party.category", category_id, name="Sellers")


def test_missing_access_rights_do_not_reject_an_order(office, connector, customer_id, product_id):
    with (
        office.change_connector_group("remove", "Sales"),
        pytest.raises(ErpResponseError, match="not allowed"),
    ):
        connector.send_document(build_order(customer_id, [build_line(product_id)]))
