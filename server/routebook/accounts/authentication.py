from typing import cast

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from routebook.accounts.models import DeviceToken, User
from routebook.accounts.tokens import authenticate_token


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device = authenticate_token(token=key, now=timezone.now())
        if device is None:
            raise AuthenticationFailed("The token is unknown, revoked or expired.")
        return device.user, device


def get_request_user(request: Request) -> User:
    """Return the user of a view that requires authentication."""
    return cast(User, request.user)
