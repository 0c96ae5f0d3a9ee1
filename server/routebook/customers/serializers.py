import re

from rest_framework import serializers

from routebook.core.columns import MAX_INTEGER
from routebook.core.serializers import KeyField, RowSerializer
from routebook.customers.models import Customer, CustomerWarning, Remark, Route, Visit

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

STATUS_FIELDS = ["status", "rejection_reason"]
RECORD_FIELDS = [
    "id",
    "customer_id",
    "customer_code",
    "customer_name",
    "seller_code",
    "sync_version",
    "date",
    "created_at",
    *STATUS_FIELDS,
]


class RouteSerializer(RowSerializer):
    class Meta:
        model = Route
        fields = ["id", "name", "seller_code"]


class CustomerSerializer(RowSerializer):
    class Meta:
        model = Customer
        fields = [
            "id",
            "code",
            "name",
            "town",
            "postal_address",
            "tax_id",
            "phone",
            "email",
            "lat",
            "lng",
            "open_hours",
            "route_id",
            "seller_code",
            "visit_day",
            "frequency_weeks",
            "anchor_date",
            "visit_order",
            "credit_limit",
            "last_sale_date",
            "legal_name",
            "payment_terms",
            "delivery_notes",
            "price_list_id",
        ]


class CustomerRowSerializer(RowSerializer):
    id = KeyField()
    customer_id = KeyField()


class WarningSerializer(CustomerRowSerializer):
    class Meta:
        model = CustomerWarning
        fields = ["customer_id", "id", "seller_code", "text", "created_at", "is_open"]


class RecordSerializer(CustomerRowSerializer):
    """The ERP's own incidents download with any id and syncVersion 0; uploads may not."""

    sync_version = serializers.IntegerField(min_value=0, max_value=MAX_INTEGER)

    def validate_id(self, value: str) -> str:
        if not UUID_PATTERN.fullmatch(value):
            raise serializers.ValidationError("Must be a UUID in lower case.")
        return value

    def validate_syncVersion(self, value: int) -> int:  # noqa: N802
        if value < 1:
            raise serializers.ValidationError("Must be at least 1.")
        return value


class RemarkSerializer(RecordSerializer):
    class Meta:
        model = Remark
        fields = [*RECORD_FIELDS, "text", "updated_at", "deleted"]
        read_only_fields = STATUS_FIELDS


class VisitSerializer(RecordSerializer):
    class Meta:
        model = Visit
        fields = [*RECORD_FIELDS, "outcome", "reason", "updated_at", "deleted"]
        read_only_fields = STATUS_FIELDS
