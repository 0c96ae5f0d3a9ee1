import hashlib
import secrets
from datetime import datetime, timedelta

from routebook.accounts.models import DeviceToken, User

TOKEN_IDLE_LIFETIME = timedelta(days=60)
# Coarse, so that a sync of many requests writes the row at most once.
LAST_USE_RESOLUTION = timedelta(minutes=10)


def create_device_token(*, user: User, device_name: str, now: datetime) -> str:
    """Return a new bearer token. It cannot be read from the database afterwards."""
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(
        user=user,
        token_hash=_hash_token(token),
        device_name=device_name,
        created_at=now,
        last_used_at=now,
    )
    return token


def authenticate_token(*, token: str, now: datetime) -> DeviceToken | None:
    """Return the device and extend its lifetime, or None if token is unknown or has expired."""
    device = (
        DeviceToken.objects.select_related("user")
        .filter(
            token_hash=_hash_token(token),
            last_used_at__gt=now - TOKEN_IDLE_LIFETIME,
            user__is_active=True,
        )
        .first()
    )
    if device and now - device.last_used_at > LAST_USE_RESOLUTION:
        DeviceToken.objects.filter(pk=device.pk).update(last_used_at=now)
    return device


def delete_expired_tokens(*, now: datetime) -> None:
    DeviceToken.objects.filter(last_used_at__lte=now - TOKEN_IDLE_LIFETIME).delete()


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
