import pytest

from routebook.catalogue.models import Product
from routebook.customers.models import Customer
from routebook.erp.exchange import approve_snapshots
from routebook.erp.models import HeldSnapshot
from routebook.erp.protocol import ChangePage
from routebook.receivables.models import Debt
from routebook.sales.models import Incident, SaleHistory
from tests.erp.documents import submit_incident
from tests.erp.feed import get_live_ids, import_page, import_pages, import_rows, import_snapshot
from tests.erp.rows import build_customer, build_debt, build_incident, build_product, build_sale

pytestmark = pytest.mark.django_db

ALL_IDS = ["C1", "C2", "C3", "C4"]


def build_customers(*customer_ids):
    return [build_customer(customer_id) for customer_id in customer_ids]


@pytest.fixture(autouse=True)
def _import_customers():
    import_rows(customers=build_customers(*ALL_IDS))


def test_deletes_up_to_half_of_the_customers():
    run = import_snapshot(customers=build_customers("C1", "C2"))

    assert (get_live_ids(Customer), run.deleted_count) == (["C1", "C2"], 2)


def test_a_snapshot_spans_all_pages():
    import_pages(
        [
            ChangePage("1", tables={"customers": build_customers("C1", "C2")}),
            ChangePage("2", snapshot_tables=["customers"]),
            ChangePage("3", tables={"customers": build_customers("C3")}),
        ]
    )

    assert get_live_ids(Customer) == ["C1", "C2", "C3"]


def test_keeps_a_row_that_is_present_but_invalid():
    import_snapshot(customers=[*build_customers("C1", "C2"), build_customer("C3", visitDay=9)])

    assert get_live_ids(Customer) == ["C1", "C2", "C3"]


def test_keeps_the_row_that_an_unreadable_key_may_belong_to():
    import_snapshot(customers=build_customers("C1", "C2", "C3", ""))

    assert get_live_ids(Customer) == ALL_IDS


def test_keeps_an_invalid_history_row_that_has_no_id():
    other_day = build_sale(date="2027-01-05", net="3")
    import_rows(saleHistory=[build_sale(net="1"), build_sale(net="2"), other_day])

    import_snapshot(saleHistory=[build_sale(net="one"), build_sale(net="2")])

    assert sorted(SaleHistory.objects.filter(deleted=False).values_list("net", flat=True)) == [1, 2]


def test_settles_an_absent_debt():
    import_rows(debts=[build_debt("D1"), build_debt("D2"), build_debt("D3")])

    import_snapshot(debts=[build_debt("D3")])

    assert get_live_ids(Debt) == ["D3"]


def test_a_debt_that_changes_customer_leaves_a_tombstone():
    import_rows(debts=[build_debt("D1"), build_debt("D2")])

    import_snapshot(debts=[build_debt("D1", customerId="C2"), build_debt("D2")])

    rows = Debt.objects.filter(id="D1").order_by("customer_id").values_list("customer", "deleted")
    assert list(rows) == [("C1", True), ("C2", False)]


def test_never_deletes_a_seller_incident():
    incident = submit_incident()
    import_rows(incidents=[build_incident()])

    import_snapshot(incidents=[])

    assert get_live_ids(Incident) == [incident.id]


@pytest.mark.parametrize(
    ("table", "model", "row"),
    [
        ("products", Product, build_product()),
        ("debts", Debt, build_debt()),
        ("saleHistory", SaleHistory, build_sale()),
    ],
)
def test_holds_an_empty_snapshot(table, model, row):
    import_rows(**{table: [row]})

    import_snapshot(**{table: []})

    assert (len(get_live_ids(model)), HeldSnapshot.objects.get().table) == (1, table)


def test_new_rows_do_not_hide_that_most_stored_rows_are_absent():
    import_snapshot(customers=build_customers("N1", "N2", "N3", "N4", "N5"))

    assert HeldSnapshot.objects.get().rows.count() == 4


def test_explicit_deletions_are_not_held():
    import_page(deletions={"customers": [{"id": customer_id} for customer_id in ALL_IDS]})

    assert get_live_ids(Customer) == []


class TestHeldSnapshot:
    @pytest.fixture(autouse=True)
    def _import_truncated_snapshot(self, _import_customers):
        import_snapshot(customers=[build_customer("C1", name="Renamed")])

    def test_deletes_nothing_but_applies_the_changes(self):
        assert get_live_ids(Customer) == ALL_IDS
        assert Customer.objects.get(id="C1").name == "Renamed"

    def test_stays_held_through_later_exchanges(self):
        import_snapshot(customers=build_customers("C1"))
        import_page()

        assert (get_live_ids(Customer), HeldSnapshot.objects.get().rows.count()) == (ALL_IDS, 3)

    def test_is_applied_after_approval(self):
        approve_snapshots(HeldSnapshot.objects.all())

        import_pages([])

        assert (get_live_ids(Customer), HeldSnapshot.objects.count()) == (["C1"], 0)

    def test_is_cleared_by_a_complete_snapshot(self):
        import_snapshot(customers=build_customers(*ALL_IDS))

        assert not HeldSnapshot.objects.exists()

    def test_approval_spares_a_row_that_the_erp_has_sent_since(self):
        import_rows(customers=build_customers("C2"))
        approve_snapshots(HeldSnapshot.objects.all())

        import_pages([])

        assert get_live_ids(Customer) == ["C1", "C2"]
