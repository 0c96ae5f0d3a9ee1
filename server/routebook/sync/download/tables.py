"""The synced tables, in download order. Each table's fields are those of its serializer."""

from collections.abc import Callable
from dataclasses import dataclass, field

from django.db.models import Model, Q

from routebook.accounts.serializers import SellerSerializer
from routebook.catalogue.serializers import (
    FamilySerializer,
    PriceListSerializer,
    ProductGroupSerializer,
    ProductSerializer,
    RateSerializer,
)
from routebook.core.serializers import RowSerializer
from routebook.customers.serializers import (
    CustomerSerializer,
    RemarkSerializer,
    RouteSerializer,
    VisitSerializer,
    WarningSerializer,
)
from routebook.receivables.selectors import get_unposted_allocations
from routebook.receivables.serializers import (
    AllocationSerializer,
    DebtSerializer,
    InvoiceLineSerializer,
    PaymentSerializer,
    ReceiptSerializer,
)
from routebook.sales.serializers import (
    IncidentSerializer,
    OrderLineSerializer,
    OrderSerializer,
    SaleHistorySerializer,
)
from routebook.sync.download.columns import WireRow
from routebook.sync.download.scope import DownloadScope as Scope

ID_KEY = ("id",)


def match_deleted(scope: Scope) -> Q:
    return Q(deleted=True)


def match_deleted_or_expired(scope: Scope) -> Q:
    """A history row whose date moves out of the window has to leave the phone too."""
    return Q(deleted=True) | Q(date__lt=scope.history_from)


def add_unposted_allocations(debts: list[WireRow]) -> None:
    unposted = get_unposted_allocations(
        {(debt["customerId"], debt["id"]): debt["postedReceiptIds"] for debt in debts}
    )
    for debt in debts:
        debt["unpostedAllocations"] = [
            {"receiptId": receipt_id, "amount": str(amount)}
            for receipt_id, amount in unposted[debt["customerId"], debt["id"]].items()
        ]


@dataclass(frozen=True)
class SyncedTable:
    name: str
    serializer_class: type[RowSerializer]
    match_rows: Callable[[Scope], Q]
    key_fields: tuple[str, ...] = ("customer_id", "id")
    # The rows that download as deletions. None where a deleted row downloads whole.
    match_deletions: Callable[[Scope], Q] | None = match_deleted
    # Reverse relations that download inside their parent row.
    child_relations: dict[str, type[RowSerializer]] = field(default_factory=dict)
    add_derived_fields: Callable[[list[WireRow]], None] | None = None

    @property
    def model(self) -> type[Model]:
        return self.serializer_class.Meta.model


TABLES = {
    table.name: table
    for table in [
        SyncedTable("sellers", SellerSerializer, Scope.match_sellers, ("code",)),
        SyncedTable("routes", RouteSerializer, Scope.match_routes, ID_KEY),
        SyncedTable("customers", CustomerSerializer, Scope.match_customers, ID_KEY),
        SyncedTable(
            "debts",
            DebtSerializer,
            Scope.match_customer_rows,
            add_derived_fields=add_unposted_allocations,
        ),
        SyncedTable("warnings", WarningSerializer, Scope.match_customer_rows),
        SyncedTable(
            "orders",
            OrderSerializer,
            Scope.match_authored_rows,
            match_deletions=None,
            child_relations={"lines": OrderLineSerializer},
        ),
        SyncedTable(
            "receipts",
            ReceiptSerializer,
            Scope.match_authored_rows,
            match_deletions=None,
            child_relations={"payments": PaymentSerializer, "allocations": AllocationSerializer},
        ),
        SyncedTable(
            "remarks", RemarkSerializer, Scope.match_customer_or_authored_rows, match_deletions=None
        ),
        SyncedTable("incidents", IncidentSerializer, Scope.match_customer_or_authored_rows),
        SyncedTable("visits", VisitSerializer, Scope.match_authored_rows, match_deletions=None),
        SyncedTable("families", FamilySerializer, Scope.match_changed, ID_KEY),
        SyncedTable("productGroups", ProductGroupSerializer, Scope.match_changed, ID_KEY),
        SyncedTable("priceLists", PriceListSerializer, Scope.match_price_lists, ID_KEY),
        SyncedTable("products", ProductSerializer, Scope.match_changed, ID_KEY),
        SyncedTable("rates", RateSerializer, Scope.match_rates, ("price_list_id", "product_id")),
        SyncedTable("invoiceLines", InvoiceLineSerializer, Scope.match_customer_rows),
        SyncedTable(
            "saleHistory",
            SaleHistorySerializer,
            Scope.match_customer_rows,
            match_deletions=match_deleted_or_expired,
        ),
    ]
}
