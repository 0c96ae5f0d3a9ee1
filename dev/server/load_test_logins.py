from functools import cache
from typing import Any

from django.contrib.auth.hashers import make_password

from routebook.accounts.models import Role, User

# Hashing takes a third of a second, and the test logins share one password.
hash_password = cache(make_password)


def load_test_logins(logins: list[dict[str, Any]]) -> None:
    """Create the missing users. Existing users keep their password and their signed-in devices."""
    for login in logins:
        is_manager = login["role"] == Role.MANAGER
        User.objects.get_or_create(
            email=login["email"],
            defaults={
                "password": hash_password(login["password"]),
                "name": login["name"],
                "role": login["role"],
                "seller_code": login["sellerCode"],
                "managed_seller_codes": login["managedSellerCodes"],
                "is_staff": is_manager,
                "is_superuser": is_manager,
            },
        )
