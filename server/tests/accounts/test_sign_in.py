from datetime import timedelta

import pytest
from django.utils import timezone

from routebook.accounts.models import DeviceToken
from routebook.accounts.tasks import purge_expired_tokens
from routebook.accounts.throttles import AddressThrottle
from tests.factories import PASSWORD, UserFactory
from tests.support.client import create_token
from tests.support.network import find_closed_port


@pytest.fixture
def user(db):
    return UserFactory(email="marta@example.com")


def post_login(client, email="marta@example.com", password=PASSWORD, headers=None, **fields):
    body = {"email": email, "password": password, **fields}
    return client.post("/auth/login", body, content_type="application/json", headers=headers)


def is_token_accepted(client, token):
    response = client.get("/sync/download?mode=full", headers={"Authorization": f"Bearer {token}"})
    return {200: True, 401: False}[response.status_code]


def test_sign_in_returns_the_user(client, user):
    assert post_login(client).json()["user"] == {
        "id": str(user.id),
        "email": "marta@example.com",
        "name": "Marta Vidal",
        "role": "seller",
        "sellerCode": "S1",
        "managedSellerCodes": [],
    }


def test_the_token_works_and_is_stored_only_as_a_hash(client, user):
    token = post_login(client, deviceName="Pixel 9").json()["token"]

    assert is_token_accepted(client, token)
    assert token not in str(DeviceToken.objects.values().get(device_name="Pixel 9"))


def test_sign_in_ignores_case_and_spaces_in_the_email(client, user):
    assert post_login(client, email="  Marta@Example.COM ").status_code == 200


@pytest.mark.parametrize(
    "credentials", [{"password": "wrong"}, {"password": ""}, {"email": "nobody@example.com"}]
)
def test_wrong_credentials_get_a_401(client, user, credentials):
    response = post_login(client, **credentials)

    assert (response.status_code, response["WWW-Authenticate"]) == (401, "Bearer")
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "Check your e-mail and password.",
    }


def test_an_inactive_user_cannot_sign_in(client, db):
    UserFactory(email="marta@example.com", is_active=False)

    assert post_login(client).status_code == 401


def test_a_stale_token_does_not_prevent_signing_in(client, user):
    assert post_login(client, headers={"Authorization": "Bearer stale"}).status_code == 200


@pytest.mark.parametrize("email", ["a\x00@example.com", "\ud83c", None, ["a"]])
def test_a_malformed_email_gets_a_400(client, db, email):
    assert post_login(client, email=email).status_code == 400


def test_the_eleventh_attempt_on_an_email_is_throttled(client, user):
    for _ in range(10):
        post_login(client, email="MARTA@example.com", password="wrong")

    response = post_login(client)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert post_login(client, email="other@example.com").status_code == 401


def test_a_forged_forwarding_header_does_not_evade_the_address_throttle(client, db, monkeypatch):
    monkeypatch.setattr(AddressThrottle, "rate", "2/min", raising=False)

    responses = [
        post_login(client, f"{index}@example.com", headers={"X-Forwarded-For": f"192.0.2.{index}"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [401, 401, 429]


def test_sign_in_and_its_throttle_work_while_redis_is_down(client, user, settings):
    redis_cache = {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": f"redis://127.0.0.1:{find_closed_port()}",
    }
    settings.CACHES = settings.CACHES | {"default": redis_cache}

    status_codes = [post_login(client).status_code for _ in range(11)]

    assert status_codes == [200] * 10 + [429]


def test_sign_out_revokes_only_that_device(client, user):
    token, other_token = create_token(user), create_token(user)

    client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert not is_token_accepted(client, token)
    assert is_token_accepted(client, other_token)


def test_a_password_change_revokes_every_token(client, user):
    token = create_token(user)

    user.set_password("another long password")
    user.save()

    assert not is_token_accepted(client, token)


def test_reactivation_does_not_revive_a_token(client, user):
    token = create_token(user)

    for is_active in (False, True):
        user.is_active = is_active
        user.save()

    assert not is_token_accepted(client, token)


def test_renaming_a_user_keeps_the_token(client, user):
    token = create_token(user)

    user.name = "Marta Vidal Soler"
    user.save()

    assert is_token_accepted(client, token)


def test_a_token_expires_after_60_days_unused(client, user, time_machine):
    token = create_token(user)

    time_machine.move_to(timezone.now() + timedelta(days=60, minutes=1))

    assert not is_token_accepted(client, token)


def test_use_extends_a_token(client, user, time_machine):
    token = create_token(user)

    for _ in range(2):
        time_machine.move_to(timezone.now() + timedelta(days=59))
        assert is_token_accepted(client, token)


def test_the_purge_keeps_only_live_tokens(client, user, time_machine):
    create_token(user)
    time_machine.move_to(timezone.now() + timedelta(days=61))
    token = create_token(user)

    purge_expired_tokens()

    assert DeviceToken.objects.count() == 1
    assert is_token_accepted(client, token)
