"""A database written by an earlier release still works after migrating to the current code.

A release's directory holds the last migration of each app, and the statements of
`pg_dump --data-only --column-inserts -T 'django_*' -T 'auth_*'`. Never edit one: add the next.
"""

import json
from pathlib import Path

import pytest
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from routebook.accounts.models import User
from routebook.erp.models import OutboxEntry
from tests.factories import NOW
from tests.support.client import download_everything


def load_release(release):
    directory = Path(__file__).parent / release
    migrations = json.loads((directory / "migrations.json").read_text())
    MigrationExecutor(connection).migrate(list(migrations.items()))
    with connection.cursor() as cursor:
        cursor.execute((directory / "data.sql").read_text(encoding="utf-8"))
    # PostgreSQL refuses to alter a table whose deferred checks are pending.
    connection.check_constraints()


@pytest.fixture
def phone(db, time_machine):
    """The test's transaction rolls back the schema changes too."""
    time_machine.move_to(NOW)
    load_release("1.0.0")
    call_command("migrate", verbosity=0)
    return download_everything(User.objects.get(email="seller@example.com"))


def test_the_rows_of_1_0_0_download(phone):
    row_counts = {name: len(rows) for name, rows in phone.get_contents().items()}

    assert row_counts == {
        "sellers": 1,
        "routes": 2,
        "customers": 2,
        "debts": 6,
        "orders": 2,
        "receipts": 2,
        "remarks": 1,
        "incidents": 1,
        "visits": 1,
        "families": 7,
        "productGroups": 13,
        "priceLists": 1,
        "products": 30,
        "rates": 10,
        "invoiceLines": 40,
        "saleHistory": 10,
    }


def test_the_orders_of_1_0_0_keep_their_status_and_lines(phone):
    orders = {
        (order["status"], order["erpNumber"], order["totalNet"], order["lines"][0]["qty"])
        for order in phone.get_rows("orders")
    }

    assert orders == {("Accepted", "SO-50001", "27.00", "3.000"), ("Sent", "", "27.00", "3.000")}


def test_the_receipts_of_1_0_0_still_count_once(phone):
    debt = phone.tables["debts"]["C2001", "C2001-d1"]

    assert debt["paid"] == "10.00"
    assert [allocation["amount"] for allocation in debt["unpostedAllocations"]] == ["5.00"]


def test_an_upload_that_1_0_0_queued_is_recognized_as_a_repeat(phone):
    entry = OutboxEntry.objects.get(kind="order", state=OutboxEntry.State.PENDING)

    assert phone.upload_one("orders", entry.data)["status"] == "Sent"
