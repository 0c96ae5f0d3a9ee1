"""Schemathesis sends generated requests to the in-process application."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from routebook.accounts.throttles import SharedThrottle
from tests.support.client import create_token

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture
def _keep_test_transaction():
    """Django's test client does the same, so that a request does not close the connection."""
    request_signals = (signals.request_started, signals.request_finished)
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


@schema.parametrize()
@hypothesis_settings(
    max_examples=20, suppress_health_check=list(HealthCheck), phases=[Phase.generate]
)
@pytest.mark.usefixtures("_keep_test_transaction", "customer")
def test_generated_requests_get_documented_responses(case, seller, settings, monkeypatch):
    settings.ALLOWED_HOSTS = ["localhost"]
    monkeypatch.setattr(SharedThrottle, "rate", "100000/min", raising=False)

    case.call_and_validate(
        # The WSGI transport does not decompress.
        headers={"Authorization": f"Bearer {create_token(seller)}", "Accept-Encoding": "identity"},
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
