"""Looks a product's stock up in the last export."""

from routebook.erp.connectors.csv_files.batch import Batch
from routebook.erp.errors import ErpResponseError, ErpUnavailableError
from routebook.erp.protocol import RowError, StockLevel
from routebook.erp.schemas import ProductRow
from routebook.erp.validation import format_source, validate_rows


def read_stock(batch: Batch, product_id: str) -> StockLevel | None:
    file = batch.files.get("products")
    if file is None or not batch.is_published(file):
        raise ErpUnavailableError("The input directory has no finished export of the products.")
    entry = batch.read_manifest().get("products")
    reader = batch.open_table("products")
    outcomes: list[ProductRow | RowError] = []
    for item in reader.read_rows():
        if isinstance(item, RowError):
            outcomes += [item] if item.row.get("id") == product_id else []
        elif item[0].get("id") == product_id:
            outcomes += validate_rows("products", ProductRow, [item[0]], [item[1]])
    batch.check_row_count(reader, entry.rows if entry else None)
    file.check_unchanged()

    product = outcomes[-1] if outcomes else None
    if isinstance(product, RowError):
        raise ErpResponseError(f"{format_source(product)}: {product.message}")
    if product is None or product.stock is None:
        return None
    return StockLevel(product.stock, product.stock_at or file.modified_at, is_live=False)
