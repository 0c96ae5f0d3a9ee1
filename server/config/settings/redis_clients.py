"""Celery, the channel layer and the cache share one Redis, each under REDIS_KEY_PREFIX."""

from typing import Any

from config.settings.environment import env
from config.settings.erp import ERP_BEAT_SCHEDULE

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="routebook")
# A request waits at most this long for Redis, and then continues without it.
REDIS_TIMEOUT_SECONDS = 1

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    },
    "process": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "LOCATION": "process"},
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": f"{REDIS_KEY_PREFIX}:channels"},
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_TIMEOUT = REDIS_TIMEOUT_SECONDS
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    # Applies to publishing. A worker still reconnects without limit.
    "max_retries": 0,
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
# Keeps LOGGING, and with it the redacting formatter, in the worker.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    **ERP_BEAT_SCHEDULE,
    "purge-tokens": {
        "task": "routebook.accounts.tasks.purge_expired_tokens",
        "schedule": 6 * 60 * 60,
    },
    "purge-tombstones": {
        "task": "routebook.sync.tasks.purge_expired_tombstones",
        "schedule": 6 * 60 * 60,
    },
}
