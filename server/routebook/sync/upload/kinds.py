"""The five kinds of uploaded record, and how they differ."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any

from django.db.models import Model

from routebook.customers.models import UploadedRecord
from routebook.customers.serializers import RecordSerializer, RemarkSerializer, VisitSerializer
from routebook.erp.models import EDITABLE_KINDS
from routebook.receivables.models import ReceiptAllocation, ReceiptPayment
from routebook.receivables.rules import check_receipt
from routebook.receivables.serializers import ReceiptSerializer
from routebook.sales.models import OrderLine
from routebook.sales.rules import check_incident, check_order
from routebook.sales.serializers import IncidentSerializer, OrderSerializer


@dataclass(frozen=True)
class RecordKind:
    name: str
    table_name: str
    serializer_class: type[RecordSerializer]
    # Takes the record and its child rows by relation; returns a rejection reason or None.
    check: Callable[..., str | None] | None = None
    child_models: dict[str, type[Model]] = field(default_factory=dict)

    @property
    def is_always_editable(self) -> bool:
        """The other kinds are locked from their first upload until they are Rejected."""
        return self.name in EDITABLE_KINDS

    @property
    def model(self) -> type[UploadedRecord]:
        return self.serializer_class.Meta.model

    @cached_property
    def serializer(self) -> RecordSerializer:
        """One shared instance: it keeps no state, and building its fields is the costly part."""
        return self.serializer_class()

    def serialize_content(self, source: UploadedRecord | dict[str, Any]) -> dict[str, Any]:
        """Return the fields that a phone writes, in normalized wire form."""
        fields = self.serializer.fields
        representation = self.serializer.to_representation(source)
        return {name: value for name, value in representation.items() if not fields[name].read_only}


ORDER = RecordKind("order", "orders", OrderSerializer, check_order, {"lines": OrderLine})
RECEIPT = RecordKind(
    "receipt",
    "receipts",
    ReceiptSerializer,
    check_receipt,
    {"payments": ReceiptPayment, "allocations": ReceiptAllocation},
)
REMARK = RecordKind("remark", "remarks", RemarkSerializer)
INCIDENT = RecordKind("incident", "incidents", IncidentSerializer, check_incident)
VISIT = RecordKind("visit", "visits", VisitSerializer)

RECORD_KINDS = (ORDER, RECEIPT, REMARK, INCIDENT, VISIT)
