"""Failures that a connector reports. Messages reach the back office, so they hold no secrets."""


class ErpError(Exception):
    """Base class of every connector failure. The failed operation is retried later."""


class ErpUnavailableError(ErpError):
    """The ERP cannot be reached or refuses our credentials, so other calls would fail too."""


class ErpResponseError(ErpError):
    """The ERP answered this call with an error or with data that cannot be read."""
