import re
from datetime import timedelta

import pytest
from celery import current_app
from django.contrib.auth import authenticate
from django.core.management import call_command
from django.utils import timezone
from kombu.exceptions import OperationalError

from routebook.accounts.emails import send_invitation_email
from routebook.accounts.models import User
from tests.factories import UserFactory

NEW_PASSWORD = "violet harbour lantern"
EXPIRED_HEADING = "This link no longer works"


@pytest.fixture(autouse=True)
def _run_task_in_process(monkeypatch):
    def run_task(task_name, args, **options):
        current_app.tasks[task_name](*args)

    monkeypatch.setattr(current_app, "send_task", run_task)


@pytest.fixture
def invitation_path(db, mailoutbox):
    user = User.objects.create_user("ines@example.com", name="Inés O'Neil", seller_code="S1")
    send_invitation_email(user=user)
    return get_link_path(mailoutbox[0])


def get_link_path(message):
    return re.search(r"https://routebook\.example(/\S+)", message.body)[1]


def request_reset(client, email):
    return client.post("/auth/password-reset", {"email": email}, content_type="application/json")


def submit_password(client, link_path, password):
    form = {"new_password1": password, "new_password2": password}
    return client.post(client.get(link_path).url, form, follow=True)


def test_an_invitation_sets_the_first_password(client, invitation_path):
    response = submit_password(client, invitation_path, NEW_PASSWORD)

    assert "Password saved" in response.text
    assert authenticate(username="ines@example.com", password=NEW_PASSWORD)


def test_an_invitation_is_plain_text_without_html_escapes(invitation_path, mailoutbox):
    assert mailoutbox[0].body.startswith("Hello Inés O'Neil,")


def test_a_weak_password_is_refused_with_the_reason(client, invitation_path):
    assert "at least 10 characters." in submit_password(client, invitation_path, "x7!").text
    assert not User.objects.get().has_usable_password()


def test_a_link_works_once(client, invitation_path):
    submit_password(client, invitation_path, NEW_PASSWORD)

    assert EXPIRED_HEADING in client.get(invitation_path).text


def test_a_link_expires_after_three_days(client, invitation_path, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=3, minutes=1))

    assert EXPIRED_HEADING in client.get(invitation_path).text


def test_a_garbled_link_shows_the_expired_page(client, db):
    assert EXPIRED_HEADING in client.get("/account/password/%00/x/").text


def test_a_reset_link_changes_the_password(client, seller, mailoutbox):
    request_reset(client, f" {seller.email.upper()}")

    submit_password(client, get_link_path(mailoutbox[0]), NEW_PASSWORD)

    assert authenticate(username=seller.email, password=NEW_PASSWORD)


@pytest.mark.parametrize("email", ["nobody@example.com", "inactive@example.com"])
def test_a_reset_for_no_active_user_gets_202_and_no_email(client, db, mailoutbox, email):
    UserFactory(email="inactive@example.com", is_active=False)

    assert (request_reset(client, email).status_code, mailoutbox) == (202, [])


@pytest.mark.parametrize("email", ["marta@example.com", "nobody@example.com"])
def test_a_reset_gets_503_for_any_address_while_the_broker_is_down(client, db, monkeypatch, email):
    def refuse_task(*args, **options):
        raise OperationalError

    UserFactory(email="marta@example.com")
    monkeypatch.setattr(current_app, "send_task", refuse_task)

    response = request_reset(client, email)

    assert response.status_code == 503
    assert response.json()["code"] == "broker_unavailable"


def test_reset_emails_are_limited_to_five_an_hour(client, seller, mailoutbox):
    for _ in range(6):
        request_reset(client, seller.email)

    assert len(mailoutbox) == 5


def test_createsuperuser_makes_the_first_administrator(client, db, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", NEW_PASSWORD)
    call_command("createsuperuser", interactive=False, email="Admin@Example.com", name="Ada")

    client.login(username="admin@example.com", password=NEW_PASSWORD)

    assert client.get("/admin/").status_code == 200
