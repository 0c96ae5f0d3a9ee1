from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode

from routebook.accounts.models import User
from routebook.accounts.selectors import get_company

SECONDS_PER_DAY = 24 * 60 * 60


def send_invitation_email(*, user: User) -> None:
    """Send the link that sets the first password. Raises OSError when the mail server fails."""
    _send_password_link(user, "Your Routebook account", "accounts/invitation_email.txt")


def send_password_reset_email(*, user: User) -> None:
    _send_password_link(user, "Reset your Routebook password", "accounts/password_reset_email.txt")


def _send_password_link(user: User, subject: str, template_name: str) -> None:
    path = reverse(
        "set-password",
        kwargs={
            "uidb64": urlsafe_base64_encode(str(user.pk).encode()),
            "token": default_token_generator.make_token(user),
        },
    )
    context = {
        "user": user,
        "company": get_company(),
        "url": settings.PUBLIC_URL + path,
        "valid_day_count": settings.PASSWORD_RESET_TIMEOUT // SECONDS_PER_DAY,
    }
    send_mail(subject, render_to_string(template_name, context), None, [user.email])
