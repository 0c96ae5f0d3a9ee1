"""Sellers, routes and visit schedules, read from the party categories."""

import re
from collections.abc import Mapping
from datetime import datetime
from typing import Any

from routebook.erp.connectors.tryton.categories import ROOT_NAME, CategoryTree
from routebook.erp.connectors.tryton.client import Domain, build_modified_clause
from routebook.erp.errors import ErpResponseError
from routebook.erp.protocol import Row

SELLERS_BRANCH = "Sellers"
VISIT_DAY_BRANCH = "Visit day"
FREQUENCY_BRANCH = "Visit frequency"
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


class AmbiguousCategoryError(ValueError):
    def __init__(self, field_name: str, branch_name: str) -> None:
        super().__init__(f'The party has categories under "{branch_name}" that disagree.')
        self.field_name = field_name


class Territory:
    def __init__(self, tree: CategoryTree) -> None:
        self._tree = tree
        self._sellers_branch = tree.find_branch(SELLERS_BRANCH)
        # Without it, the exchange would be a snapshot that deletes every seller and route.
        if self._sellers_branch is None:
            raise ErpResponseError(
                f'Tryton has no active party category "{ROOT_NAME} / {SELLERS_BRANCH}".'
            )
        self.sellers: list[Row] = []
        self.routes: list[Row] = []
        self._seller_codes: dict[int, str] = {}
        self._route_ids: dict[int, str] = {}
        for seller in tree.get_children(self._sellers_branch):
            code, _, name = seller["name"].partition(" ")
            self.sellers.append({"code": code, "name": name.lstrip(" -") or code})
            self._seller_codes[seller["id"]] = code
            for route in tree.get_children(seller):
                self.routes.append(
                    {"id": str(route["id"]), "name": route["name"], "sellerCode": code}
                )
                self._seller_codes[route["id"]] = code
                self._route_ids[route["id"]] = str(route["id"])
        self._visit_days = _parse_numbers(tree.get_names(VISIT_DAY_BRANCH))
        self._frequencies = _parse_numbers(tree.get_names(FREQUENCY_BRANCH))

    def get_customer_domain(self) -> Domain:
        """Match the parties that are Routebook's customers: active, and with a seller."""
        return [("active", "=", True), ("categories", "in", list(self._seller_codes))]

    def get_reassigned_domain(self, since: datetime) -> Domain:
        """Match the parties that may have become customers from `since`."""
        branch = self._sellers_branch
        modified_ids = [
            category["id"]
            for ancestor in (self._tree.root, branch, *self._tree.list_descendants(branch))
            if ancestor and ancestor["last_modified_at"] >= since
            for category in (ancestor, *self._tree.list_descendants(ancestor))
            if category["id"] in self._seller_codes
        ]
        return ["OR", build_modified_clause(since), ("categories", "in", modified_ids)]

    def find_seller_code(self, category_ids: list[int]) -> str:
        return min(self._seller_codes[id_] for id_ in self._seller_codes.keys() & category_ids)

    def find_assignment(self, category_ids: list[int]) -> dict[str, Any]:
        """Return the customer fields that a party's `category_ids` stand for."""
        sources: dict[str, tuple[str, Mapping[int, Any]]] = {
            "sellerCode": (SELLERS_BRANCH, self._seller_codes),
            "routeId": (SELLERS_BRANCH, self._route_ids),
            "visitDay": (VISIT_DAY_BRANCH, self._visit_days),
            "frequencyWeeks": (FREQUENCY_BRANCH, self._frequencies),
        }
        assignment = {}
        for field_name, (branch_name, values_by_id) in sources.items():
            values = {values_by_id[id_] for id_ in category_ids if id_ in values_by_id}
            if len(values) > 1:
                raise AmbiguousCategoryError(field_name, branch_name)
            assignment[field_name] = values.pop() if values else None
        return assignment


def _parse_numbers(names: Mapping[int, str]) -> dict[int, int | str]:
    return {category_id: _parse_number(name) for category_id, name in names.items()}


def _parse_number(name: str) -> int | str:
    """Read "Monday", "1 Lunes" or "Every 2 weeks". Other text is left for validation to report."""
    if name.casefold() in WEEKDAYS:
        return WEEKDAYS.index(name.casefold()) + 1
    number = re.search(r"[0-9]+", name)
    return int(number.group()) if number else name
