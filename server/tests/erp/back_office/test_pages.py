from datetime import timedelta

import pytest
from django.contrib.admin.models import LogEntry
from django.contrib.admin.utils import quote
from django.urls import reverse
from django.utils import timezone

from routebook.customers.models import Customer
from routebook.erp.back_office.navigation import SECTIONS
from routebook.erp.exchange import run_import
from routebook.erp.models import HeldSnapshot, LinkState, OutboxEntry
from routebook.receivables.models import Receipt
from tests.erp import documents
from tests.erp.feed import import_rows, import_snapshot
from tests.erp.rows import EVERY_TABLE, build_customer, build_debt, build_product
from tests.factories import ManagerFactory, create_uuid

MARKUP = "<script>alert(1)</script>"
TWO_DAYS = timedelta(days=2)


def get_list_urls(office):
    sections = office.get("/admin/").context["navigation"]
    return [link["url"] for section in sections for link in section["links"]]


@pytest.fixture
def _fill_every_page(db):
    import_rows(**EVERY_TABLE)
    import_rows(customers=[build_customer(name=MARKUP, visitDay=1, frequencyWeeks=2)])
    import_rows(products=[build_product("P/1", photoVersion="1"), build_product(MARKUP, price="x")])
    import_snapshot(debts=[])
    for kind in ("order", "receipt", "remark", "incident", "visit"):
        getattr(documents, f"submit_{kind}")()


@pytest.fixture
def old_receipt(customer):
    import_rows(debts=[build_debt()])
    receipt = documents.submit_receipt()
    Receipt.objects.update(created_at=timezone.now() - TWO_DAYS)
    return receipt


def test_the_sidebar_lists_every_registered_page(office):
    apps = office.get("/admin/").context["available_apps"]

    registered = {model["object_name"] for app in apps for model in app["models"]}
    assert registered == {name for names in SECTIONS.values() for name in names}


@pytest.mark.usefixtures("_fill_every_page")
def test_every_list_and_record_opens_with_its_text_escaped(office):
    for url in get_list_urls(office):
        responses = [office.get(url), office.get(url, {"q": "caf%"})]
        rows = responses[0].context["cl"].result_list
        responses += [office.get(f"{url}{quote(row.pk)}/change/") for row in rows]

        assert rows, url
        assert {response.status_code for response in responses} == {200}, url
        assert not any(MARKUP in response.text for response in responses), url


def test_a_seller_is_sent_to_the_sign_in_page(client, seller):
    client.force_login(seller)

    assert client.get("/admin/customers/customer/").url.startswith("/admin/login/")


@pytest.mark.parametrize("path", ["add/", "C1/change/", "C1/delete/"])
def test_synced_records_are_read_only(office, customer, path):
    response = office.post(f"/admin/customers/customer/{path}", {"name": "New", "post": "yes"})

    assert response.status_code == 403
    assert Customer.objects.get().name == customer.name


def test_a_filter_value_with_a_nul_character_gets_a_400(office):
    assert office.get("/admin/sales/order/?seller_code=%00").status_code == 400


def test_the_overview_explains_the_first_step(office):
    assert "No exchange has finished yet" in office.get("/admin/").text


def test_the_overview_shows_a_working_link(office, erp):
    run_import()

    assert "The ERP link is working" in office.get("/admin/").text


def test_the_overview_shows_why_the_link_fails(office, erp):
    with erp.interrupt_link():
        run_import()

    assert "GET /changes: the ERP answered 503" in office.get("/admin/").text


def test_the_overview_leads_to_the_documents_unanswered_for_a_day(office, order):
    OutboxEntry.objects.update(created_at=timezone.now() - TWO_DAYS)
    documents.submit_order()

    (notice,) = office.get("/admin/").context["notices"]

    assert notice.title == "1 document unanswered for over a day"
    assert str(office.get(notice.url).context["cl"].queryset.get().record_id) == order.id


def test_the_overview_leads_to_the_receipts_unposted_for_a_day(office, old_receipt):
    import_rows(debts=[build_debt(postedReceiptIds=[create_uuid()])])
    documents.submit_receipt()

    (notice,) = office.get("/admin/").context["notices"]

    assert notice.title == "1 receipt not posted for over a day"
    assert office.get(notice.url).context["cl"].queryset.get() == old_receipt


def test_a_posted_receipt_needs_no_attention(office, old_receipt):
    import_rows(debts=[build_debt(paid="40", postedReceiptIds=[old_receipt.id])])

    assert office.get("/admin/").context["notices"] == []


def test_import_everything_discards_the_cursor_at_the_next_exchange(office):
    office.post("/admin/exchange/", {"full": ""})

    assert LinkState.load().is_full_import_requested


def test_starting_an_exchange_needs_the_permission(client, db):
    client.force_login(ManagerFactory(is_staff=True))

    assert client.post("/admin/exchange/").status_code == 403


@pytest.mark.parametrize(
    ("state", "expected_state"), [("delivered", "pending"), ("answered", "answered")]
)
def test_only_an_unanswered_document_is_sent_again(office, order, state, expected_state):
    OutboxEntry.objects.update(state=state)
    form = {"action": "send_again", "_selected_action": OutboxEntry.objects.get().pk}

    office.post(reverse("admin:erp_outboxentry_changelist"), form)

    assert OutboxEntry.objects.get().state == expected_state


def test_an_approval_is_recorded_with_its_author(office, administrator, customer):
    import_snapshot(customers=[])
    form = {"action": "approve", "_selected_action": HeldSnapshot.objects.get().pk}

    office.post(reverse("admin:erp_heldsnapshot_changelist"), form)

    assert HeldSnapshot.objects.get().approved_at is not None
    assert LogEntry.objects.get().user == administrator
