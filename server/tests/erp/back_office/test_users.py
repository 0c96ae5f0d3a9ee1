import re

import pytest
from django.contrib.messages import get_messages
from django.test import Client

from routebook.accounts.models import DeviceToken, User
from tests.factories import PASSWORD, SellerFactory
from tests.support.client import SyncClient
from tests.support.network import find_closed_port

NEW_SELLER = {
    "name": "Inès Laurent",
    "email": "Ines@Example.com",
    "role": "seller",
    "seller_code": "S3",
    "is_active": "on",
}


@pytest.fixture
def add_user(office, django_capture_on_commit_callbacks):
    SellerFactory(code="S3", name="Inès Laurent")

    def submit_form(**fields):
        with django_capture_on_commit_callbacks(execute=True):
            return office.post("/admin/accounts/user/add/", NEW_SELLER | fields)

    return submit_form


def get_errors(response):
    return response.context["adminform"].form.errors


def get_new_user():
    return User.objects.get(email="ines@example.com")


def test_an_invited_user_sets_a_password_through_the_link(add_user, mailoutbox):
    add_user()
    browser = Client()
    path = re.search(r"https://routebook\.example(\S+)", mailoutbox[0].body)[1]

    browser.post(browser.get(path).url, {"new_password1": PASSWORD, "new_password2": PASSWORD})

    assert mailoutbox[0].to == ["ines@example.com"]
    assert get_new_user().check_password(PASSWORD)


def test_a_user_is_kept_when_the_invitation_fails(add_user, settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", find_closed_port()

    response = add_user()

    assert "was not sent" in str(list(get_messages(response.wsgi_request))[-1])
    assert not get_new_user().has_usable_password()


@pytest.mark.parametrize("seller_code", ["", "S9"])
def test_a_seller_needs_one_of_the_erp_sellers(add_user, seller_code):
    assert list(get_errors(add_user(seller_code=seller_code))) == ["seller_code"]


def test_an_address_is_unique_whatever_its_case(add_user):
    assert list(get_errors(add_user(email="OFFICE@example.com"))) == ["email"]


def test_a_manager_keeps_only_the_managed_sellers(add_user):
    add_user(role="manager", managed_seller_codes=["S3"])

    assert (get_new_user().seller_code, get_new_user().managed_seller_codes) == ("", ["S3"])


def test_an_administrator_can_open_every_page(add_user):
    add_user(is_staff="on")

    assert get_new_user().has_perm("erp.change_linkstate")


def test_the_picker_keeps_a_seller_that_the_erp_no_longer_sends(office, seller):
    assert "S1 (not in the ERP)" in office.get(f"/admin/accounts/user/{seller.pk}/change/").text


def test_administrators_cannot_lock_themselves_out(office, administrator):
    form = {"name": "Helen", "email": administrator.email, "role": "manager"}

    office.post(f"/admin/accounts/user/{administrator.pk}/change/", form)

    administrator.refresh_from_db()
    assert (administrator.name, administrator.is_active, administrator.is_staff) == (
        "Helen",
        True,
        True,
    )


def test_a_signed_out_phone_is_refused(office, seller):
    phone = SyncClient(seller)
    form = {"action": "sign_out", "_selected_action": DeviceToken.objects.get().pk}

    office.post("/admin/accounts/devicetoken/", form)

    assert phone.http.get("/sync/download").status_code == 401


def test_an_administrator_signs_in(client, administrator):
    form = {"username": "Office@Example.com", "password": PASSWORD, "next": "/admin/"}

    assert client.post("/admin/login/", form).url == "/admin/"


def test_signing_out_returns_to_the_sign_in_page(office):
    response = office.post("/admin/logout/", follow=True)

    assert response.redirect_chain[-1] == ("/admin/login/?next=/admin/", 302)


def test_sign_in_is_throttled(client, administrator):
    for _ in range(10):
        client.post("/admin/login/", {"username": administrator.email, "password": "wrong"})

    response = client.post("/admin/login/", {"username": administrator.email, "password": PASSWORD})

    assert "Too many attempts" in response.text
