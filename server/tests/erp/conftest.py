import socket

import pytest

from tests.erp.http_erp import TOKEN, HttpErp, serve_erp


@pytest.fixture
def erp(settings):
    http_erp = HttpErp()
    with serve_erp(http_erp) as url:
        settings.ERP_CONNECTOR = "http"
        settings.ERP_URL = url
        settings.ERP_TOKEN = TOKEN
        yield http_erp


@pytest.fixture
def closed_port():
    """A loopback port that this test has bound and that refuses connections."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]
