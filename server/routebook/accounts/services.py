import logging
from datetime import datetime

from django.contrib.auth import authenticate
from kombu.exceptions import OperationalError

from routebook.accounts.models import User, UserManager
from routebook.accounts.tasks import deliver_password_reset
from routebook.accounts.tokens import create_device_token

logger = logging.getLogger(__name__)


def sign_in(
    *, email: str, password: str, device_name: str, now: datetime
) -> tuple[User, str] | None:
    """Return the user and a new token, or None for wrong credentials or an inactive user."""
    user = authenticate(username=email, password=password)
    if not isinstance(user, User):
        return None
    User.objects.filter(id=user.id).update(last_login=now)
    return user, create_device_token(user=user, device_name=device_name, now=now)


def request_password_reset(*, email: str) -> None:
    """Leave the e-mail to the worker, so that the response does not reveal who has an account."""
    user = User.objects.filter(email=UserManager.normalize_email(email), is_active=True).first()
    if user is None:
        return
    try:
        deliver_password_reset.delay(str(user.id))
    except OperationalError:
        logger.error("The broker is unreachable; a password reset e-mail was not queued.")
