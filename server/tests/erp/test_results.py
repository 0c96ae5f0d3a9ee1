from decimal import Decimal

import pytest

from routebook.erp.models import OutboxEntry
from tests.erp.documents import resubmit_record, submit_order, submit_receipt, submit_remark
from tests.erp.feed import count_revisions, get_errors, import_page, import_rows
from tests.erp.rows import build_debt, build_result
from tests.factories import OrderFactory, create_uuid
from tests.support.client import download_everything


def import_result(record, status="Accepted", **fields):
    run = import_page(results=[build_result(record, status, **fields)])
    record.refresh_from_db()
    return run


def test_an_acceptance_reaches_the_phone(seller, order):
    phone = download_everything(seller)

    import_result(order, erpNumber="SO-7", erpTotal="29.69")

    phone.download()
    (row,) = phone.get_rows("orders")
    assert (row["status"], row["erpNumber"], row["erpTotal"]) == ("Accepted", "SO-7", "29.69")


def test_a_result_closes_the_outbox_entry(order):
    import_result(order)

    assert OutboxEntry.objects.get().state == "answered"


def test_a_rejection_always_has_a_reason(order):
    import_result(order, "Rejected")

    assert order.rejection_reason == "The office rejected this without giving a reason."


def test_a_repeated_result_bumps_no_version(order):
    import_result(order, erpTotal="29.704")
    revision_count = count_revisions()

    import_result(order, erpTotal="29.704")

    assert count_revisions() == revision_count


def test_a_later_result_adds_the_invoice_and_keeps_the_number(order):
    import_result(order, erpNumber="SO-7", erpTotal="29.70")

    import_result(order, isInvoiced=True)

    assert (order.is_invoiced, order.erp_number, order.erp_total) == (True, "SO-7", Decimal("29.7"))


def test_a_replayed_sequence_of_results_changes_nothing(order):
    results = [build_result(order, isInvoiced=False), build_result(order, isInvoiced=True)]
    import_page(results=results)

    run = import_page(results=results)

    order.refresh_from_db()
    assert (order.is_invoiced, run.changed_count) == (True, 0)


def test_a_rejection_of_an_older_version_is_ignored(order):
    import_result(order, "Rejected", reason="On hold")
    resubmit_record(order)

    import_result(order, "Rejected", syncVersion=1, reason="Still on hold")

    assert order.status == "Sent"
    assert OutboxEntry.objects.get(sync_version=2).state == "pending"


def test_an_acceptance_is_final(order):
    import_result(order)

    import_result(order, "Rejected", reason="Cancelled")

    assert order.status == "Accepted"


def test_an_acceptance_of_an_older_version_stops_the_newer_attempt(order):
    import_result(order, "Rejected", reason="On hold")
    resubmit_record(order)

    import_result(order, syncVersion=1)

    assert order.status == "Accepted"
    assert not OutboxEntry.objects.filter(state="pending").exists()


def test_a_discarded_order_stays_closed(customer):
    order = OrderFactory(customer=customer, status="Rejected", resolution="discarded")

    import_result(order)

    assert order.status == "Rejected"


def test_the_result_of_an_earlier_edit_leaves_a_remark_unanswered(customer):
    remark = submit_remark()
    resubmit_record(remark, text="Front door")

    import_result(remark, syncVersion=1)

    assert remark.status == "Sent"


def test_a_result_for_an_unknown_id_answers_its_later_upload(order):
    order_id = create_uuid()
    import_page(results=[build_result(order, id=order_id, erpNumber="SO-7")])

    uploaded = submit_order(id=order_id)

    assert (uploaded.status, uploaded.erp_number) == ("Accepted", "SO-7")
    assert not OutboxEntry.objects.filter(record_id=order_id).exists()


def test_a_restored_record_takes_the_later_version_that_the_erp_booked(order):
    import_result(order, syncVersion=2, erpNumber="SO-7")

    resubmit_record(order)

    assert (order.sync_version, order.status, order.erp_number) == (2, "Accepted", "SO-7")


def test_an_invalid_result_is_reported_and_blocks_no_other(order):
    run = import_page(results=[build_result(order, id="7"), build_result(order)])

    order.refresh_from_db()
    assert (order.status, get_errors(run)) == ("Accepted", [("results", "kind=order, id=7", "id")])


@pytest.mark.parametrize(("status", "expected_count"), [("Accepted", 1), ("Rejected", 0)])
def test_only_a_rejected_receipt_reopens_its_debt(seller, customer, status, expected_count):
    import_rows(debts=[build_debt()])
    receipt = submit_receipt()
    phone = download_everything(seller)

    import_result(receipt, status)

    phone.download()
    assert len(phone.get_rows("debts")[0]["unpostedAllocations"]) == expected_count
