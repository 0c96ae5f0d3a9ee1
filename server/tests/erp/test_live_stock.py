from threading import Event

import pytest

from routebook.erp.errors import ErpError
from routebook.erp.live_stock import fetch_live_stock


def test_returns_the_figure_of_the_erp_as_live(erp):
    level = fetch_live_stock(erp.create_product("Chai", "10.00", 7))

    assert (level.stock, level.is_live) == (7, True)


def test_gives_up_on_an_erp_that_does_not_answer(erp):
    is_released = Event()
    erp.respond = lambda *request: is_released.wait() and (404, b"", {})

    with pytest.raises(ErpError, match="no stock within"):
        fetch_live_stock("P1", timeout_seconds=0.01)
    is_released.set()


def test_a_figure_without_its_time_is_a_failure(erp):
    erp.overrides["/stock/P1"] = (200, {"stock": "7"}, {})

    with pytest.raises(ErpError, match="stockAt"):
        fetch_live_stock("P1")


def test_a_missing_setting_is_a_failure_of_the_link(settings):
    settings.ERP_URL = ""

    with pytest.raises(ErpError, match="ERP_URL"):
        fetch_live_stock("P1")
