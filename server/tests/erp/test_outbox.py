from datetime import timedelta
from types import SimpleNamespace

import pytest
import time_machine
from celery import Celery, current_app
from django.utils import timezone

from routebook.core import broker
from routebook.erp import tasks
from routebook.erp.delivery import deliver_pending
from routebook.erp.errors import ErpResponseError
from routebook.erp.models import OutboxEntry
from routebook.erp.retries import calculate_retry_delay
from routebook.erp.schemas import DocumentResult
from tests.erp.documents import resubmit_record, submit_order, submit_remark
from tests.erp.rows import build_result
from tests.support.client import SyncClient
from tests.support.network import find_closed_port
from tests.support.uploads import build_order


def get_delivered_ids(erp):
    return [document["id"] for document in erp.inbox]


@pytest.fixture
def published_tasks(monkeypatch):
    names = []
    monkeypatch.setattr(current_app, "send_task", lambda name, **options: names.append(name))
    return names


def test_an_upload_publishes_one_delivery_task_on_commit(
    seller, customer, published_tasks, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        SyncClient(seller).upload(orders=[build_order(), build_order()])
        assert published_tasks == []

    assert published_tasks == [tasks.deliver_outbox.name]


def test_the_erp_receives_the_record_as_it_was_uploaded(erp, seller, customer):
    order = build_order()
    SyncClient(seller).upload(orders=[order])

    tasks.deliver_outbox()

    assert erp.inbox == [{"kind": "order", "id": order["id"], "syncVersion": 1, "data": order}]


def test_an_upload_made_while_redis_is_down_is_delivered_by_the_sweep(
    erp, customer, monkeypatch, caplog, django_capture_on_commit_callbacks
):
    broker_url = f"redis://127.0.0.1:{find_closed_port()}"
    with Celery(broker=broker_url, set_as_current=False, fixups=[]) as disconnected_app:
        monkeypatch.setattr(broker, "current_app", disconnected_app)
        with django_capture_on_commit_callbacks(execute=True):
            order = submit_order()
    assert "The broker is unreachable" in caplog.text

    tasks.deliver_outbox()

    assert (order.status, get_delivered_ids(erp)) == ("Sent", [order.id])


def test_uploads_whose_tasks_no_worker_ran_are_delivered_in_order_by_the_sweep(
    erp, customer, published_tasks, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        order_ids = [submit_order().id for _ in range(3)]

    tasks.deliver_outbox()

    assert get_delivered_ids(erp) == order_ids


def test_an_upload_made_while_the_erp_is_down_is_delivered_after_the_backoff(erp, order):
    with time_machine.travel(timezone.now(), tick=False) as clock:
        with erp.interrupt_link():
            tasks.deliver_outbox()
        clock.shift(timedelta(seconds=14))
        tasks.deliver_outbox()
        assert erp.inbox == []

        clock.shift(timedelta(seconds=1))
        tasks.deliver_outbox()

    assert get_delivered_ids(erp) == [order.id]


def test_the_first_import_after_an_outage_ends_the_backoff(erp, order):
    with erp.interrupt_link():
        tasks.deliver_outbox()
        tasks.import_changes()

    tasks.import_changes()
    tasks.deliver_outbox()

    assert get_delivered_ids(erp) == [order.id]


def test_a_delivered_document_is_not_sent_again(erp, order):
    tasks.deliver_outbox()
    tasks.deliver_outbox()

    assert get_delivered_ids(erp) == [order.id]


def test_an_outage_costs_one_request_per_sweep(erp, order):
    submit_order()

    with erp.interrupt_link():
        tasks.deliver_outbox()

    assert erp.requests == ["/documents"]


@pytest.mark.parametrize("error", [ErpResponseError("Refused."), ValueError()])
def test_a_failing_document_does_not_block_the_next(order, error):
    def send_document(document):
        if document.id == order.id:
            raise error

    submit_order()

    deliver_pending(SimpleNamespace(send_document=send_document))

    states = OutboxEntry.objects.order_by("id").values_list("state", flat=True)
    assert list(states) == ["pending", "delivered"]


def test_a_result_returned_at_once_is_applied(order):
    result = DocumentResult.model_validate(build_result(order, "Rejected", reason="On hold"))

    deliver_pending(SimpleNamespace(send_document=lambda document: result))

    order.refresh_from_db()
    assert (order.rejection_reason, OutboxEntry.objects.get().state) == ("On hold", "answered")


def test_only_the_last_edit_of_an_unsent_remark_is_delivered(erp, customer):
    resubmit_record(submit_remark(), text="Front door")

    tasks.deliver_outbox()

    assert [document["data"]["text"] for document in erp.inbox] == ["Front door"]


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 15), (2, 30), (6, 480), (7, 600), (100_000, 600)]
)
def test_the_retry_delay_doubles_up_to_ten_minutes(attempt_count, expected_seconds):
    assert calculate_retry_delay(attempt_count) == timedelta(seconds=expected_seconds)
