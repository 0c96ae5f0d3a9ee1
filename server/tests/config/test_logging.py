import logging
from io import StringIO
from smtplib import SMTPRecipientsRefused

import pytest
from django.db import IntegrityError, transaction

from routebook.customers.models import Customer
from routebook.erp.retries import report_failure


@pytest.fixture
def log_output():
    (console,) = (handler for handler in logging.root.handlers if handler.name == "console")
    output = StringIO()
    original_stream = console.setStream(output)
    yield output
    console.setStream(original_stream)


def test_a_mistyped_password_link_is_logged_without_its_token(client, log_output):
    client.get("/account/password/MTIz/d1a2b3-0123456789abcdef/).")

    assert log_output.getvalue().endswith("Not Found: /account/password/[redacted]\n")


def test_a_mail_failure_is_logged_without_the_recipient(log_output):
    error = SMTPRecipientsRefused({"ines@example.com": (550, b"<ines@example.com>: unknown")})

    logging.getLogger("celery.app.trace").error("Task failed: %r", error)

    assert log_output.getvalue().endswith("({'[redacted]': (550, b'<[redacted]>: unknown')})\n")


def test_a_database_error_is_logged_without_the_row(customer, log_output):
    with pytest.raises(IntegrityError) as failure, transaction.atomic():
        Customer.objects.update(name="Harbour\n\nInn".upper(), visit_day=8)

    report_failure(failure.value)

    assert 'violates check constraint "customer_visit_day"' in log_output.getvalue()
    assert "HARBOUR" not in log_output.getvalue()
    assert "INN" not in log_output.getvalue()
