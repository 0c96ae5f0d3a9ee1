"""How each feed table maps to its model. Columns come from the row schema and the model."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any

from django.db import connection, models

from routebook.accounts.models import Seller
from routebook.catalogue.models import Family, PriceList, Product, ProductGroup, Rate
from routebook.customers.models import Customer, CustomerWarning, RecordStatus, Route
from routebook.customers.services import CUSTOMERS_PER_REVISION
from routebook.erp.schemas import TABLE_SCHEMAS, CustomerChildRow, FeedRow
from routebook.receivables.models import Debt, InvoiceLine
from routebook.revisions.models import SyncedModel
from routebook.sales.models import Incident, SaleHistory


def is_over_half(deleted_count: int, stored_count: int) -> bool:
    return deleted_count * 2 > stored_count


def is_every_row(deleted_count: int, stored_count: int) -> bool:
    return deleted_count == stored_count


@dataclass(frozen=True)
class ImportedTable:
    """SQL expressions here name the ERP's row `staged` and the current row `stored`."""

    name: str
    model: type[SyncedModel]
    # Rows per revision. Uploads wait for the revision lock, so a batch takes well under a second.
    batch_size: int = 4000
    # Schema field name -> column name, where they differ.
    renamed_columns: Mapping[str, str] = field(default_factory=dict)
    # Column name -> the value to store, where it is not simply the staged one.
    expressions: Mapping[str, str] = field(default_factory=dict)
    # Columns that are written with a changed row but do not make a row count as changed.
    uncompared_columns: frozenset[str] = frozenset()
    # The stored rows that the ERP may overwrite and delete.
    ownership_condition: str = "true"
    # Whether a snapshot's deletions wait for approval, given (deleted_count, stored_count).
    needs_approval: Callable[[int, int], bool] | None = None

    @cached_property
    def schema(self) -> type[FeedRow]:
        return TABLE_SCHEMAS[self.name]

    @property
    def key_columns(self) -> tuple[str, ...]:
        return self.schema.key_fields

    @property
    def belongs_to_customer(self) -> bool:
        return issubclass(self.schema, CustomerChildRow)

    @property
    def stored_table(self) -> str:
        return self.model._meta.db_table

    @property
    def received_table(self) -> str:
        """The temporary table of every received row, in order of arrival."""
        return f"received_{self.stored_table}"

    @property
    def staged_table(self) -> str:
        """The temporary table of the last received row of each key."""
        return f"staged_{self.stored_table}"

    @cached_property
    def model_fields(self) -> dict[str, "models.Field[Any, Any]"]:
        return {item.attname: item for item in self.model._meta.concrete_fields}

    @cached_property
    def staged_columns(self) -> list[str]:
        return [self.renamed_columns.get(name, name) for name in self.schema.model_fields]

    @cached_property
    def written_values(self) -> dict[str, str]:
        """Column name -> SQL expression, for each column that an import writes."""
        staged = {name: f"staged.{name}" for name in self.staged_columns}
        values = staged | dict(self.expressions)
        return {name: value for name, value in values.items() if name in self.model_fields}

    @cached_property
    def default_values(self) -> dict[str, object]:
        """Column name -> value, for the other columns of a new row."""
        return {
            name: model_field.get_default()
            for name, model_field in self.model_fields.items()
            if name not in {*self.written_values, "row_id", "version", "deleted"}
        }

    def get_column_type(self, column: str) -> str:
        """Return the stored type, so that staged decimals are rounded before the comparison."""
        model_field = self.model_fields.get(column)
        column_type = str(model_field.db_type(connection)) if model_field else "text"
        # Keys use this collation, and it sorts several times faster than a locale's.
        is_text = column_type == "text" or column_type.startswith("varchar")
        return 'text COLLATE "C"' if is_text else column_type

    def match_keys(self, left: str, right: str) -> str:
        return " AND ".join(f"{left}.{column} = {right}.{column}" for column in self.key_columns)


def select_customer_column(column: str) -> str:
    return f"(SELECT {column} FROM {Customer._meta.db_table} WHERE id = staged.customer_id)"  # noqa: S608


# Parents precede their children.
IMPORTED_TABLES = {
    table.name: table
    for table in [
        ImportedTable("sellers", Seller),
        ImportedTable("routes", Route),
        ImportedTable("families", Family),
        ImportedTable("productGroups", ProductGroup),
        ImportedTable("priceLists", PriceList),
        ImportedTable(
            "products",
            Product,
            # An ERP stamps stockAt on every export, which alone would resend every product.
            uncompared_columns=frozenset({"stock_at"}),
            needs_approval=is_over_half,
        ),
        ImportedTable("rates", Rate),
        ImportedTable(
            "customers",
            Customer,
            batch_size=CUSTOMERS_PER_REVISION,
            renamed_columns={"seller_code": "erp_seller_code"},
            needs_approval=is_over_half,
        ),
        ImportedTable(
            "debts",
            Debt,
            # A receipt once listed stays posted.
            expressions={
                "posted_receipt_ids": """ARRAY(
                    SELECT DISTINCT unnest(stored.posted_receipt_ids || staged.posted_receipt_ids)
                    ORDER BY 1
                )"""
            },
            needs_approval=is_every_row,
        ),
        ImportedTable("invoiceLines", InvoiceLine),
        ImportedTable("warnings", CustomerWarning),
        ImportedTable("saleHistory", SaleHistory, needs_approval=is_over_half),
        ImportedTable(
            "incidents",
            Incident,
            expressions={
                "date": "coalesce(staged.date, stored.date, %(today)s)",
                "created_at": "coalesce(stored.created_at, %(now)s)",
                "status": f"'{RecordStatus.ACCEPTED}'",
                "customer_code": select_customer_column("code"),
                "customer_name": select_customer_column("name"),
            },
            ownership_condition="stored.seller_code = ''",
        ),
    ]
}
