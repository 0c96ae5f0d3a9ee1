from rest_framework import serializers

from routebook.core.columns import AMOUNT
from routebook.core.serializers import RowSerializer, WireSerializer
from routebook.customers.serializers import (
    RECORD_FIELDS,
    STATUS_FIELDS,
    CustomerRowSerializer,
    RecordSerializer,
)
from routebook.receivables.models import (
    Debt,
    InvoiceLine,
    Receipt,
    ReceiptAllocation,
    ReceiptPayment,
)

MAX_RECEIPT_ITEMS = 1000


class UnpostedAllocationSerializer(WireSerializer):
    receipt_id = serializers.CharField()
    amount = serializers.DecimalField(**AMOUNT)


class DebtSerializer(CustomerRowSerializer):
    unposted_allocations = UnpostedAllocationSerializer(many=True, read_only=True)

    class Meta:
        model = Debt
        fields = [
            "customer_id",
            "id",
            "invoice_no",
            "issue_date",
            "due_date",
            "amount",
            "paid",
            "posted_receipt_ids",
            "unposted_allocations",
        ]


class InvoiceLineSerializer(CustomerRowSerializer):
    class Meta:
        model = InvoiceLine
        fields = [
            "customer_id",
            "id",
            "invoice_no",
            "product_id",
            "description",
            "qty",
            "price",
            "net",
            "tax",
        ]


class PaymentSerializer(RowSerializer):
    class Meta:
        model = ReceiptPayment
        fields = ["method", "amount", "reference"]


class AllocationSerializer(RowSerializer):
    class Meta:
        model = ReceiptAllocation
        fields = ["debt_id", "invoice_no", "amount"]


class ReceiptSerializer(RecordSerializer):
    payments = serializers.ListSerializer[ReceiptPayment](
        child=PaymentSerializer(), max_length=MAX_RECEIPT_ITEMS
    )
    allocations = serializers.ListSerializer[ReceiptAllocation](
        child=AllocationSerializer(), max_length=MAX_RECEIPT_ITEMS
    )

    class Meta:
        model = Receipt
        fields = [
            *RECORD_FIELDS,
            "total",
            "payments",
            "allocations",
            "resolution",
            "resolution_note",
            "erp_number",
        ]
        read_only_fields = [*STATUS_FIELDS, "erp_number"]
