"""What the sellers uploaded, read-only."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from routebook.customers.models import Remark, UploadedRecord, Visit
from routebook.erp import health
from routebook.erp.back_office.base import OverdueFilter, ReadOnlyInline, SyncedPage
from routebook.erp.back_office.formatting import (
    build_amount_column,
    build_badge_column,
    build_number_column,
)
from routebook.receivables.models import Receipt, ReceiptAllocation, ReceiptPayment
from routebook.sales.models import Incident, Order, OrderLine

LEADING_COLUMNS = ("customer_name", "date", "seller_code", "status_badge")
RECORD_FILTERS: tuple[Any, ...] = ("status", "date", "seller_code")
RECORD_SEARCH_FIELDS: tuple[str, ...] = ("=id", "customer_name", "customer_code")


class UploadedRecordPage(SyncedPage):
    empty_message = "No seller has uploaded any yet."
    status_badge = staticmethod(build_badge_column("status", "Status"))
    list_filter = RECORD_FILTERS
    search_fields = RECORD_SEARCH_FIELDS
    ordering = ("-row_id",)

    def get_row_title(self, row: UploadedRecord) -> str:
        return f"{str(self.opts.verbose_name).capitalize()} for {row.customer_name}"

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        repeated = ("status", "customer_name", "customer_code")
        names = [name for name in super().get_fields(request, obj) if name not in repeated]
        return ["status_badge", *names]


class OrderLineInline(ReadOnlyInline):
    model = OrderLine
    verbose_name_plural = "Lines"
    quantity = staticmethod(build_number_column("qty", "Quantity"))
    line_price = staticmethod(build_amount_column("price"))
    discount = staticmethod(build_number_column("discount_value", "Discount"))
    readonly_fields = ("quantity", "line_price", "discount")
    fields = (
        "product_code",
        "product_name",
        "quantity",
        "unit",
        "line_price",
        "discount",
        "discount_type",
        "promo",
        "note",
    )


@admin.register(Order)
class OrderPage(UploadedRecordPage):
    list_display = (
        *LEADING_COLUMNS,
        "erp_number",
        build_amount_column("total_net", "Net"),
        build_amount_column("total_tax", "Tax"),
    )
    search_fields = (*RECORD_SEARCH_FIELDS, "erp_number")
    inlines = (OrderLineInline,)


class PaymentInline(ReadOnlyInline):
    model = ReceiptPayment
    verbose_name_plural = "Payments"


class AllocationInline(ReadOnlyInline):
    model = ReceiptAllocation
    verbose_name_plural = "Debts paid"


class UnpostedFilter(OverdueFilter):
    label = "Not posted for over a day"
    get_overdue_rows = staticmethod(health.get_unposted_receipts)


@admin.register(Receipt)
class ReceiptPage(UploadedRecordPage):
    list_display = (*LEADING_COLUMNS, "resolution", "erp_number", build_amount_column("total"))
    list_filter = (UnpostedFilter, *RECORD_FILTERS)
    search_fields = (*RECORD_SEARCH_FIELDS, "erp_number")
    inlines = (PaymentInline, AllocationInline)


@admin.register(Remark)
class RemarkPage(UploadedRecordPage):
    list_display = (*LEADING_COLUMNS, "text")
    search_fields = (*RECORD_SEARCH_FIELDS, "text")


@admin.register(Incident)
class IncidentPage(UploadedRecordPage):
    description = "Recorded by a seller, or by the ERP when there is no seller."
    list_display = (
        *LEADING_COLUMNS,
        "product_id",
        build_number_column("sold_qty", "Sold"),
        build_number_column("delivered_qty", "Delivered"),
        "is_open",
    )
    list_filter = ("is_open", *RECORD_FILTERS)


@admin.register(Visit)
class VisitPage(UploadedRecordPage):
    list_display = (*LEADING_COLUMNS, "outcome", "reason")
