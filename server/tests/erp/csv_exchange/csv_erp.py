"""An ERP that exports whole tables, and books every file that it finds, repeats included."""

from collections import defaultdict
from contextlib import contextmanager
from decimal import Decimal
from urllib.parse import quote

from tests.erp import rows
from tests.erp.csv_exchange.exports import format_csv, read_csv


class CsvErp:
    seller_code = "S1"
    has_live_stock = False

    def __init__(self, exchange):
        self.exchange = exchange
        self.tables = defaultdict(dict)
        self.row_count = 0
        self.bookings = []
        self.refused_customer_ids = set()

    def export_tables(self):
        for table, rows_by_key in self.tables.items():
            self.exchange.write_file(f"{table}.csv", format_csv(list(rows_by_key.values())))
        self.exchange.write_manifest(**{name: len(table) for name, table in self.tables.items()})

    def add_row(self, table, row):
        self.row_count += 1
        key = row.get("id", self.row_count)
        self.tables[table][key] = row
        self.export_tables()
        return key

    def create_customer(self, name):
        return self.add_row("customers", rows.build_customer(f"00{self.row_count}", name=name))

    def rename_customer(self, customer_id, name):
        self.tables["customers"][customer_id]["name"] = name
        self.export_tables()

    def remove_customer(self, customer_id):
        del self.tables["customers"][customer_id]
        self.export_tables()

    def create_product(self, name, price, stock):
        fields = {"name": name, "price": price, "stock": stock, "taxRate": "10%"}
        return self.add_row("products", rows.build_product(f"P/{self.row_count}", **fields))

    def create_invoice(self, customer_id, product_id, qty, price):
        net = qty * Decimal(price)
        debt = rows.build_debt(
            f"D{self.row_count}", customerId=customer_id, amount=net * 11 / 10, postedReceiptIds=""
        )
        line = {"customerId": customer_id, "productId": product_id, "qty": qty, "tax": net / 10}
        self.add_row("invoiceLines", line | {"invoiceNo": debt["invoiceNo"], "price": price})
        self.add_row("saleHistory", rows.build_sale(**line, net=net))
        return self.add_row("debts", debt)

    def set_orders_refused(self, customer_id, is_refused):
        self.refused_customer_ids = {customer_id} if is_refused else set()

    def process_documents(self):
        for path in sorted(self.exchange.output.iterdir()):
            document_rows = read_csv(path)
            path.unlink()
            result = {name: document_rows[0][name] for name in ("kind", "id", "syncVersion")}
            self.add_row("results", result | self.decide_document(document_rows))

    def decide_document(self, document_rows):
        first_row = document_rows[0]
        if first_row["kind"] == "order" and first_row["customerId"] in self.refused_customer_ids:
            return {"status": "Rejected", "reason": "The account is on hold."}
        self.bookings.append((first_row["kind"], first_row["id"]))
        for row in document_rows:
            if row.get("rowType") == "allocation":
                debt = self.tables["debts"][row["debtId"]]
                debt["paid"] = Decimal(debt["paid"]) + Decimal(row["amount"])
                debt["postedReceiptIds"] += f" {row['id']}"
        total = Decimal(first_row.get("totalNet", 0)) + Decimal(first_row.get("totalTax", 0))
        return {"status": "Accepted", "erpNumber": f"N-{len(self.bookings)}", "erpTotal": total}

    def count_bookings(self, kind, document_id):
        return self.bookings.count((kind, document_id))

    def set_photo(self, product_id, content):
        self.exchange.write_file(f"photos/{quote(product_id, safe='')}.png", content)
        self.export_tables()

    def set_catalogue(self, content):
        self.exchange.write_file("catalogue.pdf", content)
        self.export_tables()

    @contextmanager
    def interrupt_link(self):
        unmounted_path = self.exchange.path.rename(self.exchange.path.with_name("unmounted"))
        yield
        unmounted_path.rename(self.exchange.path)
