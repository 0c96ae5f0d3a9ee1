"""The rows of the ERP feed. A field without a default is required.

Decimals with more places than their column are rounded half-up when they are stored.
"""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from routebook.core.columns import KEY, MAX_INTEGER, MAX_TEXT_LENGTH
from routebook.core.money import ZERO

# PostgreSQL cannot store a NUL character.
WITHOUT_NUL = r"^[^\x00]*$"
MAX_MAGNITUDE = Decimal(999_999_999)

Identifier = Annotated[str, Field(min_length=1, max_length=KEY["max_length"], pattern=WITHOUT_NUL)]
OptionalCode = Annotated[str, Field(max_length=KEY["max_length"], pattern=WITHOUT_NUL)]
Text = Annotated[str, Field(max_length=MAX_TEXT_LENGTH, pattern=WITHOUT_NUL)]
Name = Annotated[str, Field(min_length=1, max_length=255, pattern=WITHOUT_NUL)]
Number = Annotated[Decimal, Field(ge=-MAX_MAGNITUDE, le=MAX_MAGNITUDE)]
NonNegativeNumber = Annotated[Decimal, Field(ge=0, le=MAX_MAGNITUDE)]
Date = Annotated[date, Field(ge=date(1900, 1, 1))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
]
# Receipt ids are compared as text, so every spelling of a UUID becomes the canonical one.
ReceiptId = Annotated[UUID, AfterValidator(str)]
DocumentKind = Literal["order", "receipt", "remark", "incident", "visit"]


class FeedRow(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        coerce_numbers_to_str=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    key_fields: ClassVar[tuple[str, ...]] = ("id",)
    # When `id` is absent it is derived from these fields and the row's rank among its equals.
    identity_fields: ClassVar[tuple[str, ...]] = ()


class CustomerChildRow(FeedRow):
    key_fields = ("customer_id", "id")

    customer_id: Identifier


class CompanyRow(FeedRow):
    name: Name
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")]


class SellerRow(FeedRow):
    key_fields = ("code",)

    code: Identifier
    name: Name


class NamedRow(FeedRow):
    id: Identifier
    name: Name


class RouteRow(NamedRow):
    seller_code: OptionalCode = ""


class ProductRow(NamedRow):
    code: Identifier
    family_id: Identifier | None = None
    group_id: Identifier | None = None
    price: NonNegativeNumber
    tax_rate: Annotated[Decimal, Field(ge=0, le=1)]
    units_per_pack: Annotated[int, Field(ge=1, le=1_000_000)] = 1
    packaging: Text = ""
    stock: Number | None = None
    stock_at: Instant | None = None
    promo: Name | None = None
    discounted_stock: bool = False
    barcode: OptionalCode = ""
    weight_kg: NonNegativeNumber | None = None
    storage_condition: Text = ""
    is_active: bool = True
    photo_version: Name | None = None


class RateRow(FeedRow):
    key_fields = ("price_list_id", "product_id")

    price_list_id: Identifier
    product_id: Identifier
    price: NonNegativeNumber


class CustomerRow(NamedRow):
    code: Identifier
    town: Text = ""
    postal_address: Text = ""
    tax_id: Text = ""
    phone: Text = ""
    email: Text = ""
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    open_hours: Text = ""
    route_id: Identifier | None = None
    seller_code: OptionalCode = ""
    visit_day: Annotated[int, Field(ge=1, le=7)] | None = None
    frequency_weeks: Annotated[int, Field(ge=1, le=8)] | None = None
    anchor_date: Date | None = None
    visit_order: Annotated[int, Field(ge=0, le=MAX_INTEGER)] | None = None
    credit_limit: NonNegativeNumber | None = None
    last_sale_date: Date | None = None
    legal_name: Text = ""
    payment_terms: Text = ""
    delivery_notes: Text = ""
    price_list_id: Identifier | None = None


class DebtRow(CustomerChildRow):
    id: Identifier
    invoice_no: Identifier
    issue_date: Date
    due_date: Date
    amount: Number
    paid: Number = ZERO
    posted_receipt_ids: list[ReceiptId]


class InvoiceLineRow(CustomerChildRow):
    identity_fields = ("invoice_no", "product_id")

    id: Identifier | None = None
    invoice_no: Identifier
    product_id: Identifier | None = None
    description: Text = ""
    qty: Number
    price: Number
    net: Number | None = None
    tax: Number = ZERO


class WarningRow(CustomerChildRow):
    id: Identifier
    seller_code: OptionalCode = ""
    text: Text
    created_at: Instant
    is_open: bool = True


class SaleHistoryRow(CustomerChildRow):
    identity_fields = ("product_id", "date", "kind")

    id: Identifier | None = None
    product_id: Identifier
    date: Date
    kind: Literal["sale", "storage", "packaging"] = "sale"
    qty: Number
    net: Number
    tax: Number = ZERO
    discount: Number = ZERO
    promo_amount: Number = ZERO


class IncidentRow(CustomerChildRow):
    id: Identifier
    order_id: Identifier | None = None
    product_id: Identifier
    date: Date | None = None
    sold_qty: Number
    delivered_qty: Number
    amount_diff: Number = ZERO
    promo_diff: Number = ZERO
    discount_diff: Number = ZERO
    note: Text = ""
    is_open: bool = True


class DocumentResult(FeedRow):
    """The ERP's decision on one attempt of a document."""

    key_fields = ("kind", "id")

    kind: DocumentKind
    id: UUID
    sync_version: Annotated[int, Field(ge=1, le=MAX_INTEGER)]
    status: Literal["Accepted", "Rejected"]
    reason: Text = ""
    erp_number: OptionalCode = ""
    erp_total: Number | None = None
    is_invoiced: bool | None = None


# Parents precede their children.
TABLE_SCHEMAS: dict[str, type[FeedRow]] = {
    "sellers": SellerRow,
    "routes": RouteRow,
    "families": NamedRow,
    "productGroups": NamedRow,
    "priceLists": NamedRow,
    "products": ProductRow,
    "rates": RateRow,
    "customers": CustomerRow,
    "debts": DebtRow,
    "invoiceLines": InvoiceLineRow,
    "warnings": WarningRow,
    "saleHistory": SaleHistoryRow,
    "incidents": IncidentRow,
}
