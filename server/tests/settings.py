"""Production settings with test values for the required variables and no Redis."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://postgres@localhost:5432/routebook")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379")
os.environ["SECRET_KEY"] = "secret-key-for-the-test-suite"
os.environ["HTTPS_ONLY"] = "false"
os.environ["PUBLIC_URL"] = "https://routebook.example"

from config.settings import *  # noqa: F403

CACHES = {
    alias: {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "LOCATION": alias}
    for alias in ("default", "process")
}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_BROKER_TRANSPORT_OPTIONS = {}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
