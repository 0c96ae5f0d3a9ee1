"""Which rows of each table a download contains."""

import hashlib
from dataclasses import dataclass
from datetime import date

import orjson
from django.db.models import Q

from routebook.core.lookups import match_any
from routebook.customers.models import Customer, Route
from routebook.sync.download.cursor import Cursor


@dataclass(frozen=True)
class VisibleSet:
    """The parents that a user sees. new_ids became visible after the phone's last download."""

    ids: list[str]
    new_ids: list[str]


@dataclass(frozen=True)
class DownloadScope:
    seller_codes: list[str]
    since_version: int
    history_from: date
    customers: VisibleSet
    price_lists: VisibleSet
    route_ids: list[str]

    @property
    def is_full(self) -> bool:
        return self.since_version == 0

    def get_visible_ids(self) -> dict[str, list[str]]:
        return {
            "customers": self.customers.ids,
            "routes": self.route_ids,
            "price_lists": self.price_lists.ids,
        }

    def hash_visible_ids(self) -> str:
        return hashlib.sha256(orjson.dumps(self.get_visible_ids())).hexdigest()[:20]

    def match_changed(self) -> Q:
        return Q() if self.is_full else Q(version__gt=self.since_version)

    def match_sellers(self) -> Q:
        return Q(code__in=self.seller_codes) & self.match_changed()

    def match_routes(self) -> Q:
        return match_any("id", self.route_ids) & self.match_changed()

    def match_customers(self) -> Q:
        return self._match_children("id", self.customers)

    def match_customer_rows(self) -> Q:
        return self._match_children("customer_id", self.customers)

    def match_authored_rows(self) -> Q:
        return Q(seller_code__in=self.seller_codes) & self.match_changed()

    def match_customer_or_authored_rows(self) -> Q:
        return self.match_customer_rows() | self.match_authored_rows()

    def match_price_lists(self) -> Q:
        return self._match_children("id", self.price_lists)

    def match_rates(self) -> Q:
        return self._match_children("price_list_id", self.price_lists)

    def _match_children(self, parent_field: str, parents: VisibleSet) -> Q:
        """Match the changed rows of visible parents, and every row of a newly visible one."""
        changed_rows = match_any(parent_field, parents.ids) & self.match_changed()
        if self.is_full or not parents.new_ids:
            return changed_rows
        return changed_rows | match_any(parent_field, parents.new_ids)


def load_scope(cursor: Cursor) -> DownloadScope:
    """Load what is visible now and was already visible at the cursor's target version.

    Whatever arrives during paging waits for the next download. A page therefore never holds a
    row whose parent is missing from the id lists of the first page.
    """
    customer_rows = Customer.objects.filter(
        seller_code__in=cursor.seller_codes, assigned_version__lte=cursor.target_version
    ).values_list("id", "assigned_version", "assigned_price_list_id", "price_list_version")
    customer_versions: dict[str, int] = {}
    price_list_versions: dict[str, int] = {}
    for customer_id, assigned_version, price_list_id, version in customer_rows:
        customer_versions[customer_id] = assigned_version
        # A price list has been visible since the earliest of its customers took it.
        if price_list_id and version <= price_list_versions.get(
            price_list_id, cursor.target_version
        ):
            price_list_versions[price_list_id] = version

    routes = Route.objects.filter(
        seller_code__in=cursor.seller_codes, deleted=False, version__lte=cursor.target_version
    )
    return DownloadScope(
        seller_codes=cursor.seller_codes,
        since_version=cursor.since_version,
        history_from=date.fromisoformat(cursor.history_from),
        customers=_build_visible_set(customer_versions, cursor.since_version),
        price_lists=_build_visible_set(price_list_versions, cursor.since_version),
        route_ids=list(routes.order_by("id").values_list("id", flat=True)),
    )


def _build_visible_set(visible_since: dict[str, int], since_version: int) -> VisibleSet:
    ids = sorted(visible_since)
    return VisibleSet(ids=ids, new_ids=[key for key in ids if visible_since[key] > since_version])
