"""What the ERP sent, read-only."""

import calendar

from django.contrib import admin

from routebook.accounts.models import Seller
from routebook.catalogue.models import Family, PriceList, Product, ProductGroup, Rate
from routebook.customers.models import Customer, CustomerRow, CustomerWarning, Route
from routebook.erp.back_office.base import SyncedPage
from routebook.erp.back_office.formatting import build_amount_column, build_number_column
from routebook.receivables.models import Debt, InvoiceLine
from routebook.sales.models import SaleHistory

CUSTOMER_SEARCH_FIELDS: tuple[str, ...] = ("customer__name", "customer__code")


@admin.register(Family, PriceList, ProductGroup)
class NamedPage(SyncedPage):
    list_display = ["name", "id"]
    search_fields = ("name", "id")
    ordering = ("name",)


@admin.register(Route)
class RoutePage(NamedPage):
    list_display = ["name", "id", "seller_code"]


@admin.register(Seller)
class SellerPage(SyncedPage):
    list_display = ("name", "code")
    search_fields = ("name", "code")
    ordering = ("code",)


@admin.register(Customer)
class CustomerPage(SyncedPage):
    description = "A customer without a seller is on no phone."
    list_display = (
        "name",
        "code",
        "town",
        "seller_code",
        "route_id",
        "schedule",
        build_amount_column("credit_limit"),
    )
    list_filter = ("seller_code", "route_id")
    search_fields = ("name", "code", "town", "=id")
    ordering = ("name",)

    @admin.display(description="Visit", ordering="visit_day")
    def schedule(self, customer: Customer) -> str:
        if customer.visit_day is None:
            return ""
        day_name = calendar.day_name[customer.visit_day - 1]
        week_count = customer.frequency_weeks or 1
        return day_name if week_count == 1 else f"{day_name}, every {week_count} weeks"


@admin.register(Product)
class ProductPage(SyncedPage):
    list_display = (
        "name",
        "code",
        build_amount_column("price"),
        build_number_column("stock"),
        "promo",
        "is_active",
    )
    list_filter = ("is_active", "discounted_stock")
    search_fields = ("name", "code", "barcode", "=id")
    ordering = ("name",)


@admin.register(Rate)
class RatePage(SyncedPage):
    list_display = ("product_id", "price_list_id", build_amount_column("price"))
    list_filter = ("price_list_id",)
    search_fields = ("product_id",)
    ordering = ("price_list_id", "product_id")


class CustomerRowPage(SyncedPage):
    list_select_related = ("customer",)
    search_fields = CUSTOMER_SEARCH_FIELDS
    ordering = ("-row_id",)

    def get_row_title(self, row: CustomerRow) -> str:
        return f"{str(self.opts.verbose_name).capitalize()} of {row.customer.name}"


@admin.register(Debt)
class DebtPage(CustomerRowPage):
    description = "As the ERP reports them, before the receipts that it has not posted."
    list_display = (
        "invoice_no",
        "customer",
        "issue_date",
        "due_date",
        build_amount_column("amount"),
        build_amount_column("paid"),
    )
    search_fields = ("invoice_no", *CUSTOMER_SEARCH_FIELDS)
    ordering = ("due_date",)


@admin.register(InvoiceLine)
class InvoiceLinePage(CustomerRowPage):
    list_display = (
        "invoice_no",
        "customer",
        "description",
        build_number_column("qty", "Quantity"),
        build_amount_column("price"),
        build_amount_column("tax"),
    )
    search_fields = ("invoice_no", *CUSTOMER_SEARCH_FIELDS)


@admin.register(SaleHistory)
class SaleHistoryPage(CustomerRowPage):
    list_display = (
        "date",
        "customer",
        "product_id",
        "kind",
        build_number_column("qty", "Quantity"),
        build_amount_column("net"),
    )
    list_filter = ("kind", "date")


@admin.register(CustomerWarning)
class CustomerWarningPage(CustomerRowPage):
    list_display = ("text", "customer", "seller_code", "created_at", "is_open")
    list_filter = ("is_open",)
