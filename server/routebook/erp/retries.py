"""What the outbox, the importer and the file copies share about failed ERP calls."""

import logging
from datetime import timedelta

from django.core.exceptions import ImproperlyConfigured

from routebook.erp.errors import ErpError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=10)
MAX_ERROR_LENGTH = 1000


def calculate_retry_delay(attempt_count: int) -> timedelta:
    """Double the delay with each failed attempt, up to MAX_RETRY_DELAY."""
    factor: int = 2 ** min(attempt_count - 1, 16)
    return min(FIRST_RETRY_DELAY * factor, MAX_RETRY_DELAY)


def make_storable(text: str) -> str:
    """Bound text that came from the ERP and escape what PostgreSQL cannot store."""
    escaped = text[:MAX_ERROR_LENGTH].replace("\x00", "\\x00")
    return escaped.encode(errors="backslashreplace").decode()


def report_failure(error: Exception) -> str:
    """Return the back office's message for `error`, and log the traceback of a defect."""
    if isinstance(error, ErpError | ImproperlyConfigured):
        return make_storable(str(error))
    logger.error("Unexpected error in the ERP link", exc_info=error)
    return f"Unexpected {type(error).__name__}; the server log has the traceback."
