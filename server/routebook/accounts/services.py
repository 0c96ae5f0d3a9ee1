from datetime import datetime

from django.contrib.auth import authenticate

from routebook.accounts.models import User
from routebook.accounts.tasks import deliver_password_reset
from routebook.accounts.tokens import create_device_token
from routebook.core.broker import publish_task


def sign_in(
    *, email: str, password: str, device_name: str, now: datetime
) -> tuple[User, str] | None:
    """Return the user and a new token, or None for wrong credentials or an inactive user."""
    user = authenticate(username=email, password=password)
    if not isinstance(user, User):
        return None
    User.objects.filter(id=user.id).update(last_login=now)
    return user, create_device_token(user=user, device_name=device_name, now=now)


def request_password_reset(*, email: str) -> bool:
    """Return False if the broker is down.

    The worker looks the account up, so neither the answer nor its timing reveals who has one.
    """
    return publish_task(deliver_password_reset.name, email)
