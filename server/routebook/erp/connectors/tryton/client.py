"""Tryton's model methods, called in the context of the connector's user and company."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime
from functools import cached_property
from typing import Any

from routebook.erp.connectors.tryton.rpc import RpcSession, TrytonWarningError
from routebook.erp.errors import ErpUnavailableError

# A record as Tryton reads it. The field "party.name" arrives as record["party."]["name"].
Record = dict[str, Any]
# A Tryton search domain: a list of clauses and nested domains, optionally led by "OR".
Domain = list[Any]

PAGE_SIZE = 500
MAX_WARNINGS_PER_CALL = 5
# Tryton hides deactivated records unless the domain, and each nested one, mentions `active`.
INCLUDE_INACTIVE = ("active", "in", [True, False])


def build_modified_clause(since: datetime, relation: str = "") -> tuple[str, str, datetime]:
    """Match records that were created or written from `since`, or whose `relation` was."""
    return (f"{relation}.last_modified_at" if relation else "last_modified_at", ">=", since)


class TrytonClient:
    def __init__(self, session: RpcSession, timeout_seconds: float) -> None:
        self.session = session
        self._timeout_seconds = timeout_seconds

    @cached_property
    def context(self) -> dict[str, Any]:
        """The user's preferences, which select the company, warehouse and language."""
        preferences: Record = self.session.call(
            "model.res.user.get_preferences", True, {}, timeout=self._timeout_seconds
        )
        if not preferences.get("company"):
            raise ErpUnavailableError("The Tryton user TRYTON_USERNAME has no current company.")
        return {name: preferences.get(name) for name in ("company", "warehouse", "language")}

    @cached_property
    def company(self) -> Record:
        fields = ["party.name", "currency", "currency.code"]
        return self.read("company.company", [self.context["company"]], fields)[0]

    @cached_property
    def warehouse_id(self) -> int:
        defaults = self.call("sale.sale", "default_get", ["warehouse"], False)
        if not defaults.get("warehouse"):
            raise ErpUnavailableError("The Tryton user TRYTON_USERNAME has no current warehouse.")
        return int(defaults["warehouse"])

    def get_company_domain(self) -> Domain:
        """Match the company's documents in its own currency, the only one that the app shows."""
        return [("company", "=", self.company["id"]), ("currency", "=", self.company["currency"])]

    def call(
        self, model: str, method: str, *params: Any, context: Mapping[str, Any] | None = None
    ) -> Any:
        """Run one method in one Tryton transaction."""
        return self.session.call(
            f"model.{model}.{method}",
            *params,
            {**self.context, **(context or {})},
            timeout=self._timeout_seconds,
        )

    def press_button(self, model: str, button: str, ids: Sequence[int]) -> None:
        """Run a workflow button, acknowledging the warnings that Tryton lets this user pass."""
        for _ in range(MAX_WARNINGS_PER_CALL):
            try:
                self.call(model, button, ids)
            except TrytonWarningError as warning:
                self.call("res.user.warning", "skip", warning.name, False)
            else:
                return
        self.call(model, button, ids)

    def read(
        self,
        model: str,
        ids: Sequence[int],
        fields: Sequence[str],
        context: Mapping[str, Any] | None = None,
    ) -> list[Record]:
        return self.call(model, "read", ids, fields, context=context) if ids else []

    def search_pages(
        self,
        model: str,
        domain: Domain,
        fields: Sequence[str],
        context: Mapping[str, Any] | None = None,
        page_size: int = PAGE_SIZE,
    ) -> Iterator[list[Record]]:
        """Yield the matches in id order. Paging by key skips none when others change meanwhile."""
        last_id = 0
        while True:
            arguments = ([*domain, ("id", ">", last_id)], 0, page_size, [("id", "ASC")], fields)
            records = self.call(model, "search_read", *arguments, context=context)
            if records:
                yield records
            if len(records) < page_size:
                return
            last_id = records[-1]["id"]

    def search(
        self,
        model: str,
        domain: Domain,
        fields: Sequence[str],
        context: Mapping[str, Any] | None = None,
    ) -> list[Record]:
        pages = self.search_pages(model, domain, fields, context)
        return [record for page in pages for record in page]

    def find_modified_ids(self, model: str, since: datetime, relations: Sequence[str]) -> set[int]:
        """Return the records modified from `since`, directly or in one of their `relations`."""
        domain = ["OR", *(build_modified_clause(since, relation) for relation in ("", *relations))]
        # Deactivating a record, or a related one, is a modification too.
        return set(self.call(model, "search", domain, context={"active_test": False}))

    def find_latest(self, model: str, domain: Domain, fields: Sequence[str] = ()) -> Record | None:
        """Return the match that was modified last, including its `last_modified_at`."""
        order = [("last_modified_at", "DESC"), ("id", "DESC")]
        records = self.call(
            model, "search_read", domain, 0, 1, order, [*fields, "last_modified_at"]
        )
        return records[0] if records else None
