"""Chooses the connector named by the ERP_CONNECTOR setting."""

from contextlib import AbstractContextManager, closing

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

from routebook.erp.protocol import ErpConnector

CONNECTOR_PATHS = {
    "http": "routebook.erp.connectors.http_connector.HttpConnector",
    "csv": "routebook.erp.connectors.csv_connector.CsvConnector",
    "tryton": "routebook.erp.connectors.tryton_connector.TrytonConnector",
}


def open_connector() -> AbstractContextManager[ErpConnector]:
    """Build the configured connector, for use in a `with` statement that closes it."""
    if settings.ERP_CONNECTOR not in CONNECTOR_PATHS:
        raise ImproperlyConfigured(
            f"ERP_CONNECTOR is {settings.ERP_CONNECTOR!r}; "
            f"expected one of {', '.join(CONNECTOR_PATHS)}."
        )
    connector: ErpConnector = import_string(CONNECTOR_PATHS[settings.ERP_CONNECTOR])()
    return closing(connector)
