from typing import Any, cast

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.views import APIView

from routebook.accounts.models import UserManager
from routebook.accounts.throttles import AddressThrottle, LoginThrottle


class FormLoginThrottle(LoginThrottle):
    """Shares the phone sign-in's counter, so this form gives a guesser no extra attempts."""

    def get_identity(self, request: Request) -> str:
        return UserManager.normalize_email(request.POST.get("username"))


class ThrottledLoginForm(AdminAuthenticationForm):
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "Check your e-mail and password. Only administrators can sign in here.",
    }

    def clean(self) -> dict[str, Any]:
        # The throttles read only POST and META, which a Django request has too.
        request = cast(Request, self.request)
        for throttle in (AddressThrottle(), FormLoginThrottle()):
            if not throttle.allow_request(request, APIView()):
                raise ValidationError("Too many attempts. Wait a minute and try again.")
        return super().clean()
