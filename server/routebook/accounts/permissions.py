from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from routebook.accounts.authentication import get_request_user
from routebook.accounts.models import Role


class IsSeller(IsAuthenticated):
    message = "Only sellers can upload."

    def has_permission(self, request: Request, view: APIView) -> bool:
        is_authenticated = super().has_permission(request, view)
        return is_authenticated and get_request_user(request).role == Role.SELLER
