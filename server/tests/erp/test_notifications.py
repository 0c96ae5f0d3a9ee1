from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from routebook.erp.tasks import deliver_outbox, import_changes, notify_link_status
from tests.erp.feed import import_rows, import_snapshot
from tests.erp.rows import build_debt
from tests.factories import ManagerFactory
from tests.support.network import find_closed_port

FAILURE_SUBJECT = "Routebook: The ERP link is failing"
RECOVERY_SUBJECT = "Routebook: The ERP link works again"


@pytest.fixture(autouse=True)
def _create_users(seller):
    ManagerFactory(email="office@example.com", is_staff=True)
    ManagerFactory(is_staff=True, is_active=False)


@pytest.fixture
def run_schedule():
    """Run the given tasks and the notices every five minutes, for `minutes`."""
    with time_machine.travel(timezone.now(), tick=False) as clock:

        def run_for(minutes, tasks=(deliver_outbox, import_changes)):
            for _ in range(minutes // 5):
                for task in tasks:
                    task()
                clock.shift(timedelta(minutes=5))
                notify_link_status()

        yield run_for


def get_subjects(mailoutbox):
    return [message.subject for message in mailoutbox]


def test_a_short_outage_sends_nothing(erp, run_schedule, mailoutbox):
    with erp.interrupt_link():
        run_schedule(10)
    run_schedule(20)

    assert mailoutbox == []


def test_active_administrators_are_told_the_reason_after_15_minutes(erp, run_schedule, mailoutbox):
    with erp.interrupt_link():
        run_schedule(15)

    (message,) = mailoutbox
    assert message.to == ["office@example.com"]
    assert "GET /changes: the ERP answered 503" in message.body
    assert "https://routebook.example/admin/" in message.body


def test_a_long_outage_sends_one_failure_and_one_recovery(erp, run_schedule, mailoutbox):
    with erp.interrupt_link():
        run_schedule(30)
    run_schedule(15)

    assert get_subjects(mailoutbox) == [FAILURE_SUBJECT, RECOVERY_SUBJECT]


def test_failing_deliveries_count_although_imports_work(erp, order, run_schedule, mailoutbox):
    erp.overrides["/documents"] = (500, b"", {})

    run_schedule(15)

    assert "Sending to the ERP has been failing" in mailoutbox[0].body


def test_imports_that_stop_running_count_as_a_failure(erp, run_schedule, mailoutbox):
    import_changes()

    run_schedule(20, tasks=[])

    assert "No exchange has run" in mailoutbox[0].body


def test_a_notice_that_the_mail_server_missed_is_sent_later(
    erp, run_schedule, mailoutbox, settings
):
    working_backend = settings.EMAIL_BACKEND
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", find_closed_port()
    with erp.interrupt_link(), pytest.raises(ConnectionRefusedError):
        run_schedule(15)
    settings.EMAIL_BACKEND = working_backend

    notify_link_status()

    assert get_subjects(mailoutbox) == [FAILURE_SUBJECT]


def test_a_held_snapshot_is_announced_once(customer, mailoutbox):
    import_rows(debts=[build_debt()])
    for _ in range(2):
        import_snapshot(debts=[])
        notify_link_status()

    assert get_subjects(mailoutbox) == ["Routebook: Deletions from the ERP need your approval"]
