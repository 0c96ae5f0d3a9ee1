from django.core.cache import caches
from django.utils.crypto import salted_hmac
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from routebook.accounts.models import UserManager


class SharedThrottle(SimpleRateThrottle):
    """Counts in Redis across processes, and in this process alone while Redis is down."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            self.cache = caches["process"]
            return super().allow_request(request, view)

    def get_cache_key(self, request: Request, view: APIView) -> str:
        # Hashed, because addresses are personal data.
        identity = self.get_identity(request).encode(errors="replace")
        return f"throttle:{self.scope}:{salted_hmac('throttle', identity).hexdigest()}"

    def get_identity(self, request: Request) -> str:
        return self.get_ident(request) or ""


class AddressThrottle(SharedThrottle):
    scope = "address"


class LoginThrottle(SharedThrottle):
    scope = "login"

    def get_identity(self, request: Request) -> str:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return UserManager.normalize_email(str(email))


class PasswordResetThrottle(LoginThrottle):
    scope = "password_reset"
