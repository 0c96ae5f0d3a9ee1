"""Tryton's units of measure and taxes, for converting its figures to Routebook's."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import date
from decimal import Decimal

from routebook.erp.connectors.tryton.client import INCLUDE_INACTIVE, Record, TrytonClient

TAX_FIELDS = ["type", "rate", "amount", "parent", "start_date", "end_date"]


def convert_float(value: float) -> Decimal:
    """Tryton holds quantities as floats; their shortest representation is the entered value."""
    return Decimal(str(value))


class UnitTable:
    def __init__(self, client: TrytonClient) -> None:
        self.records = client.search("product.uom", [INCLUDE_INACTIVE], ["name", "factor"])
        self._units = {unit["id"]: unit for unit in self.records}

    def get_name(self, unit_id: int) -> str:
        return str(self._units[unit_id]["name"])

    def get_factor(self, unit_id: int) -> Decimal:
        return convert_float(self._units[unit_id]["factor"])

    def convert(self, quantity: float, source_id: int, target_id: int) -> Decimal:
        return convert_float(quantity) * self.get_factor(source_id) / self.get_factor(target_id)


class TaxTable:
    def __init__(self, client: TrytonClient) -> None:
        self.records = client.search("account.tax", [INCLUDE_INACTIVE], TAX_FIELDS)
        self._taxes = {tax["id"]: tax for tax in self.records}
        self._child_ids: dict[int, list[int]] = defaultdict(list)
        for tax in self.records:
            self._child_ids[tax["parent"]].append(tax["id"])

    def calculate_rate(self, tax_ids: Iterable[int], on_date: date) -> Decimal:
        """Return the sum of the percentage taxes, as a fraction."""
        taxes = self._list_effective_taxes(tax_ids, on_date)
        return sum((tax["rate"] for tax in taxes if tax["type"] == "percentage"), Decimal(0))

    def calculate_fixed_amount(self, tax_ids: Iterable[int], on_date: date) -> Decimal:
        """Return the sum of the taxes that are charged per unit, such as excise duty."""
        taxes = self._list_effective_taxes(tax_ids, on_date)
        return sum((tax["amount"] for tax in taxes if tax["type"] == "fixed"), Decimal(0))

    def _list_effective_taxes(self, tax_ids: Iterable[int], on_date: date) -> Iterator[Record]:
        for tax in (self._taxes[tax_id] for tax_id in tax_ids):
            if (tax["start_date"] or date.min) <= on_date <= (tax["end_date"] or date.max):
                yield tax
                yield from self._list_effective_taxes(self._child_ids[tax["id"]], on_date)
