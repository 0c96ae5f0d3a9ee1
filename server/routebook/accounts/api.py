from typing import cast

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from routebook.accounts.authentication import DeviceTokenAuthentication
from routebook.accounts.models import DeviceToken
from routebook.accounts.serializers import (
    LoginSerializer,
    PasswordResetSerializer,
    SessionSerializer,
)
from routebook.accounts.services import request_password_reset, sign_in
from routebook.accounts.throttles import AddressThrottle, LoginThrottle, PasswordResetThrottle
from routebook.core.schema import describe_errors


class BrokerUnavailableError(APIException):
    status_code = 503
    default_code = "broker_unavailable"
    default_detail = "The e-mail cannot be queued now."


class LoginView(APIView):
    """Exchanges an e-mail address and a password for this device's bearer token."""

    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (AddressThrottle, LoginThrottle)

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge header DRF turns the 401 into a 403.
        return DeviceTokenAuthentication.keyword

    @extend_schema(
        operation_id="login",
        request=LoginSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 401, 413, 415, 429)},
    )
    def post(self, request: Request) -> Response:
        serializer = LoginSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        credentials = serializer.validated_data
        session = sign_in(
            email=credentials["email"],
            password=credentials["password"],
            device_name=credentials["device_name"] or "",
            now=timezone.now(),
        )
        if session is None:
            raise AuthenticationFailed("Check your e-mail and password.", "invalid_credentials")
        user, token = session
        return Response(SessionSerializer({"token": token, "user": user}).data)


class LogoutView(APIView):
    """Revokes the token of this device."""

    @extend_schema(
        operation_id="logout", request=None, responses={204: None, **describe_errors(401)}
    )
    def post(self, request: Request) -> Response:
        cast(DeviceToken, request.auth).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(APIView):
    """E-mails a set-password link. The answer is the same whether or not the account exists."""

    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (AddressThrottle, PasswordResetThrottle)

    @extend_schema(
        operation_id="requestPasswordReset",
        request=PasswordResetSerializer,
        responses={202: None, **describe_errors(400, 413, 415, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        serializer = PasswordResetSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        if not request_password_reset(email=serializer.validated_data["email"]):
            raise BrokerUnavailableError
        return Response(status=status.HTTP_202_ACCEPTED)
