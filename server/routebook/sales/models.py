from django.db import models
from django.db.models import F, Q

from routebook.core.columns import AMOUNT, KEY, PRICE, QUANTITY, TAX_RATE
from routebook.customers.models import (
    CustomerRow,
    RecordStatus,
    UploadedRecord,
    build_resolution_constraint,
)


class DiscardResolution(models.TextChoices):
    DISCARDED = "discarded"


class Order(UploadedRecord):
    delivery_date = models.DateField()
    comment = models.TextField(blank=True)
    delivery_note = models.TextField(blank=True)
    total_net = models.DecimalField(**AMOUNT)
    total_tax = models.DecimalField(**AMOUNT)
    resolution = models.CharField(max_length=20, choices=DiscardResolution, null=True, blank=True)
    erp_number = models.TextField("ERP number", blank=True)
    erp_total = models.DecimalField("ERP total", null=True, blank=True, **AMOUNT)
    is_invoiced = models.BooleanField(default=False)

    class Meta(UploadedRecord.Meta):
        constraints = [
            *UploadedRecord.Meta.constraints,
            build_resolution_constraint("order"),
            models.CheckConstraint(
                name="order_delivery_follows_date",
                condition=~Q(status=RecordStatus.SENT) | Q(delivery_date__gte=F("date")),
            ),
        ]


class LineUnit(models.TextChoices):
    UNIT = "unit"
    PACK = "pack"


class DiscountType(models.TextChoices):
    AMOUNT = "amount"
    PERCENTAGE = "pct"
    UNITS = "units"


class OrderLine(models.Model):
    """A line as the seller wrote it. It changes, and downloads, only with its order."""

    row_id = models.BigAutoField(primary_key=True)
    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="lines")
    id = models.CharField(**KEY)
    product_id = models.CharField(**KEY)
    product_code = models.TextField(blank=True)
    product_name = models.TextField(blank=True)
    qty = models.DecimalField(**QUANTITY)
    unit = models.CharField(max_length=10, choices=LineUnit)
    units_per_pack = models.PositiveIntegerField()
    price = models.DecimalField(**PRICE)
    discount_type = models.CharField(max_length=10, choices=DiscountType)
    discount_value = models.DecimalField(**PRICE)
    tax_rate = models.DecimalField(**TAX_RATE)
    promo = models.TextField(null=True, blank=True)
    note = models.TextField(blank=True)

    class Meta:
        ordering = ["row_id"]

    def __str__(self) -> str:
        return f"{self.qty} x {self.product_name}"


class HistoryKind(models.TextChoices):
    SALE = "sale"
    STORAGE = "storage"
    PACKAGING = "packaging"


class SaleHistory(CustomerRow):
    product_id = models.CharField(**KEY)
    date = models.DateField()
    kind = models.CharField(max_length=10, choices=HistoryKind, default=HistoryKind.SALE)
    qty = models.DecimalField(**QUANTITY)
    net = models.DecimalField(**AMOUNT)
    tax = models.DecimalField(default=0, **AMOUNT)
    discount = models.DecimalField(default=0, **AMOUNT)
    promo_amount = models.DecimalField(default=0, **AMOUNT)

    class Meta(CustomerRow.Meta):
        verbose_name_plural = "sale history"


class Incident(UploadedRecord):
    """A delivery difference. One that the ERP reports has an empty seller_code."""

    order_id = models.CharField(null=True, blank=True, **KEY)
    product_id = models.CharField(**KEY)
    sold_qty = models.DecimalField(**QUANTITY)
    delivered_qty = models.DecimalField(**QUANTITY)
    amount_diff = models.DecimalField(default=0, **AMOUNT)
    promo_diff = models.DecimalField(default=0, **AMOUNT)
    discount_diff = models.DecimalField(default=0, **AMOUNT)
    note = models.TextField(blank=True)
    resolution = models.CharField(max_length=20, choices=DiscardResolution, null=True, blank=True)
    is_open = models.BooleanField(default=True)

    class Meta(UploadedRecord.Meta):
        constraints = [*UploadedRecord.Meta.constraints, build_resolution_constraint("incident")]
