"""Publishes Celery tasks from requests, which must not wait for a broker that is down."""

import logging

from celery import current_app
from django.conf import settings
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def publish_task(task_name: str, *args: str) -> bool:
    """Return False when the broker is unreachable."""
    # Even with retry=False, kombu retries a pooled connection for seconds.
    options = {"max_retries": 0, "socket_timeout": settings.REDIS_TIMEOUT_SECONDS}
    try:
        with current_app.connection_for_write(transport_options=options) as connection:
            current_app.send_task(task_name, args=args, connection=connection, retry=False)
    except OperationalError:
        logger.warning("The broker is unreachable; %s was not published.", task_name)
        return False
    return True
