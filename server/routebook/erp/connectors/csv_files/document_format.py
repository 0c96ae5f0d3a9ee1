"""Renders an outgoing document as one flat table with fixed columns."""

import csv
import io
import re
from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from routebook.erp.connectors.csv_files.options import CsvOptions
from routebook.erp.protocol import Document

COMMON_COLUMNS = (
    "kind id syncVersion customerId customerCode customerName sellerCode date createdAt"
)
COLUMNS_BY_KIND = {
    "order": "deliveryDate comment deliveryNote totalNet totalTax lineNumber productId productCode "
    "productName qty unit unitsPerPack price discountType discountValue taxRate promo note",
    "receipt": "total rowType amount method reference debtId invoiceNo",
    "remark": "text updatedAt deleted",
    "incident": "orderId productId soldQty deliveredQty amountDiff promoDiff discountDiff note",
    "visit": "outcome reason updatedAt deleted",
}
DECIMAL_COLUMNS = {
    *("totalNet", "totalTax", "qty", "price", "discountValue", "taxRate", "total", "amount"),
    *("soldQty", "deliveredQty", "amountDiff", "promoDiff", "discountDiff"),
}
# A spreadsheet that splits on another delimiter starts a cell in the middle of our text, so a
# formula sign counts after a delimiter or a line break too. The last four signs are full-width.
FORMULA_START = re.compile(
    r"""(?:^|(?<=[,;\t\r\n])(?! ))(?=[\s"]*[-=+@\uff0d\uff1d\uff0b\uff20])"""
)


def render_document(document: Document, options: CsvOptions) -> bytes:
    """Return UTF-8 with a byte-order mark, without which Excel misreads accents."""
    columns = f"{COMMON_COLUMNS} {COLUMNS_BY_KIND[document.kind]}".split()
    identity = {"kind": document.kind, "id": document.id, "syncVersion": document.sync_version}
    output = io.StringIO()
    writer = csv.writer(output, delimiter=options.output_delimiter)
    writer.writerow(columns)
    for details in _list_details(document):
        row = {**document.data, **details, **identity}
        writer.writerow(_format_cell(column, row.get(column), options) for column in columns)
    return output.getvalue().encode("utf-8-sig")


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub("'", text)


def _list_details(document: Document) -> list[Mapping[str, Any]]:
    """Return the fields that differ between the rows of `document`."""
    data = document.data
    match document.kind:
        case "order":
            return [{**line, "lineNumber": index + 1} for index, line in enumerate(data["lines"])]
        case "receipt":
            return [
                *({**payment, "rowType": "payment"} for payment in data["payments"]),
                *({**allocation, "rowType": "allocation"} for allocation in data["allocations"]),
            ]
        case _:
            return [{}]


def _format_cell(column: str, value: Any, options: CsvOptions) -> str:
    if value is None:
        return ""
    if isinstance(value, bool):
        return "true" if value else "false"
    if column not in DECIMAL_COLUMNS:
        return escape_formulas(str(value))
    number = Decimal(value)
    if column == "taxRate" and options.tax_rate_unit == "percent":
        number = number.scaleb(2)
    return f"{number:f}".replace(".", options.decimal_separator or ".")
