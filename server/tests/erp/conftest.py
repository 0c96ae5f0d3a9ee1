import pytest

from tests.erp.documents import submit_order
from tests.erp.http_erp import TOKEN, HttpErp, serve_erp
from tests.factories import ProductFactory


@pytest.fixture
def erp(settings):
    http_erp = HttpErp()
    with serve_erp(http_erp) as url:
        settings.ERP_CONNECTOR = "http"
        settings.ERP_URL = url
        settings.ERP_TOKEN = TOKEN
        yield http_erp


@pytest.fixture
def order(customer):
    ProductFactory(id="P1")
    return submit_order()
