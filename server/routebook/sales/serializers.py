from rest_framework.serializers import ListSerializer

from routebook.core.serializers import RowSerializer
from routebook.customers.serializers import (
    RECORD_FIELDS,
    STATUS_FIELDS,
    CustomerRowSerializer,
    RecordSerializer,
)
from routebook.sales.models import Incident, Order, OrderLine, SaleHistory

MAX_ORDER_LINES = 1000
ORDER_RESULT_FIELDS = ["erp_number", "erp_total", "is_invoiced"]


class OrderLineSerializer(RowSerializer):
    class Meta:
        model = OrderLine
        fields = [
            "id",
            "product_id",
            "product_code",
            "product_name",
            "qty",
            "unit",
            "units_per_pack",
            "price",
            "discount_type",
            "discount_value",
            "tax_rate",
            "promo",
            "note",
        ]
        extra_kwargs = {"units_per_pack": {"min_value": 1}}


class OrderSerializer(RecordSerializer):
    lines = ListSerializer[OrderLine](child=OrderLineSerializer(), max_length=MAX_ORDER_LINES)

    class Meta:
        model = Order
        fields = [
            *RECORD_FIELDS,
            "delivery_date",
            "comment",
            "delivery_note",
            "total_net",
            "total_tax",
            "resolution",
            "lines",
            *ORDER_RESULT_FIELDS,
        ]
        read_only_fields = [*STATUS_FIELDS, *ORDER_RESULT_FIELDS]


class IncidentSerializer(RecordSerializer):
    class Meta:
        model = Incident
        fields = [
            *RECORD_FIELDS,
            "order_id",
            "product_id",
            "sold_qty",
            "delivered_qty",
            "amount_diff",
            "promo_diff",
            "discount_diff",
            "note",
            "resolution",
            "is_open",
        ]
        read_only_fields = [*STATUS_FIELDS, "is_open"]


class SaleHistorySerializer(CustomerRowSerializer):
    class Meta:
        model = SaleHistory
        fields = [
            "customer_id",
            "id",
            "product_id",
            "date",
            "kind",
            "qty",
            "net",
            "tax",
            "discount",
            "promo_amount",
        ]
