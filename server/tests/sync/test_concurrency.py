"""Real transactions on separate connections."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Event

import pytest
from django.db import connection

from routebook.catalogue.models import Product
from routebook.erp.models import OutboxEntry
from routebook.revisions.services import create_revision
from routebook.sales.models import Order
from routebook.sync.download import pages
from tests.factories import ProductFactory
from tests.support.changes import (
    TIMEOUT_SECONDS,
    run_concurrently,
    run_on_own_connection,
    update_row,
)
from tests.support.client import SyncClient
from tests.support.uploads import build_order, build_receipt

pytestmark = pytest.mark.django_db(transaction=True)


def has_blocked_writer():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks JOIN pg_database ON database = pg_database.oid"
            " WHERE datname = current_database() AND locktype = 'advisory' AND NOT granted"
        )
        return cursor.fetchone() is not None


def test_the_same_order_uploaded_concurrently_is_booked_once(seller, customer):
    order = build_order()
    uploads = [partial(SyncClient(seller).upload_one, "orders", order) for _ in range(4)]

    results = run_concurrently(*uploads)

    assert [result["status"] for result in results] == ["Sent"] * 4
    assert (Order.objects.count(), OutboxEntry.objects.count()) == (1, 1)


def test_two_phones_cannot_both_collect_80_of_100(seller, debt):
    uploads = [
        partial(SyncClient(seller).upload_one, "receipts", build_receipt("80.00")) for _ in range(2)
    ]

    results = run_concurrently(*uploads)

    assert sorted((result["status"], result["rejectionReason"]) for result in results) == [
        ("Rejected", "Only 20.00 is still open on invoice F-1."),
        ("Sent", ""),
    ]


def test_a_slow_transaction_that_a_later_one_would_overtake_still_reaches_the_phone(phone):
    slow_product, fast_product = ProductFactory(id="P1"), ProductFactory(id="P2")
    has_written, may_commit = Event(), Event()

    def write_slowly():
        with create_revision() as version:
            Product.objects.filter(pk=slow_product.pk).update(name="Slow", version=version)
            has_written.set()
            may_commit.wait(TIMEOUT_SECONDS)

    with ThreadPoolExecutor(2) as executor:
        executor.submit(run_on_own_connection, write_slowly)
        has_written.wait(TIMEOUT_SECONDS)
        later_write = executor.submit(
            run_on_own_connection, partial(update_row, fast_product, name="Fast")
        )
        while not (later_write.done() or has_blocked_writer()):
            continue
        phone.download()
        may_commit.set()
    phone.download()

    assert [product["name"] for product in phone.get_rows("products")] == ["Slow", "Fast"]


def test_a_page_is_read_from_one_snapshot(phone, monkeypatch):
    product = ProductFactory(name="Before")
    load_scope = pages.load_scope

    def write_then_load_scope(cursor):
        run_concurrently(partial(update_row, product, name="After"))
        return load_scope(cursor)

    monkeypatch.setattr(pages, "load_scope", write_then_load_scope)

    assert phone.fetch_page()["tables"]["products"][0]["name"] == "Before"
