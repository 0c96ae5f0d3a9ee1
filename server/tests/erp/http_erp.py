"""A small ERP that serves the HTTP contract on a loopback port, and is its own ErpDriver."""

import hashlib
import json
from contextlib import contextmanager
from decimal import Decimal
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qs, unquote, urlsplit

from django.utils import timezone

from tests.erp import rows

TOKEN = "erp-test-token"
PAGE_SIZE = 2


class HttpErp:
    seller_code = "S1"
    has_live_stock = True

    def __init__(self):
        # The change log: (section, table name, row). A cursor is an index into it.
        self.log = []
        self.rows = {}
        self.files = {}
        self.catalogue_version = None
        self.inbox = []
        self.bookings = []
        self.refused_customer_ids = set()
        # Path -> (status, body, headers), served in place of the normal response.
        self.overrides = {}
        self.requests = []
        self.is_down = False

    def put_row(self, table, row):
        self.rows[table, row.get("id")] = row
        self.log.append(("tables", table, row))
        return row.get("id")

    def update_row(self, table, row_id, **fields):
        self.put_row(table, self.rows[table, row_id] | fields)

    def create_customer(self, name):
        return self.put_row("customers", rows.build_customer(f"C{len(self.log)}", name=name))

    def rename_customer(self, customer_id, name):
        self.update_row("customers", customer_id, name=name)

    def remove_customer(self, customer_id):
        self.log.append(("deletions", "customers", {"id": customer_id}))

    def create_product(self, name, price, stock):
        product = rows.build_product(f"P/{len(self.log)}", name=name, price=price, stock=stock)
        return self.put_row("products", product)

    def create_invoice(self, customer_id, product_id, qty, price):
        net = qty * Decimal(price)
        debt = rows.build_debt(
            f"D{len(self.log)}", customerId=customer_id, amount=f"{net * 11 / 10}"
        )
        line = {
            "customerId": customer_id,
            "productId": product_id,
            "qty": qty,
            "tax": f"{net / 10}",
        }
        self.put_row("invoiceLines", line | {"invoiceNo": debt["invoiceNo"], "price": price})
        self.put_row("saleHistory", rows.build_sale(**line, net=f"{net}"))
        return self.put_row("debts", debt)

    def set_orders_refused(self, customer_id, is_refused):
        self.refused_customer_ids = {customer_id} if is_refused else set()

    def process_documents(self):
        while self.inbox:
            document = self.inbox.pop(0)
            result = {name: document[name] for name in ("kind", "id", "syncVersion")}
            self.log.append(("results", "", result | self.decide_document(document)))

    def decide_document(self, document):
        kind, data = document["kind"], document["data"]
        if kind == "order" and data["customerId"] in self.refused_customer_ids:
            return {"status": "Rejected", "reason": "The account is on hold."}
        if not self.count_bookings(kind, document["id"]):
            self.bookings.append((kind, document["id"]))
            for allocation in data.get("allocations", []):
                debt = self.rows["debts", allocation["debtId"]]
                paid = Decimal(debt["paid"]) + Decimal(allocation["amount"])
                receipt_ids = [*debt["postedReceiptIds"], document["id"]]
                self.update_row("debts", debt["id"], paid=f"{paid}", postedReceiptIds=receipt_ids)
        total = Decimal(data.get("totalNet", 0)) + Decimal(data.get("totalTax", 0))
        number = self.bookings.index((kind, document["id"])) + 1
        return {"status": "Accepted", "erpNumber": f"N-{number}", "erpTotal": f"{total}"}

    def count_bookings(self, kind, document_id):
        return self.bookings.count((kind, document_id))

    def set_photo(self, product_id, content):
        self.files[f"/photos/{product_id}"] = content
        self.update_row("products", product_id, photoVersion=hashlib.sha256(content).hexdigest())

    def set_catalogue(self, content):
        self.files["/catalogue.pdf"] = content
        self.catalogue_version = hashlib.sha256(content).hexdigest()

    @contextmanager
    def interrupt_link(self):
        self.is_down = True
        yield
        self.is_down = False

    def read_changes(self, cursor):
        start = int(cursor or 0)
        end = min(start + PAGE_SIZE, len(self.log))
        page = {"tables": {}, "deletions": {}, "results": []}
        for section, table, row in self.log[start:end]:
            (page[section].setdefault(table, []) if table else page[section]).append(row)
        return page | {
            "cursor": str(end),
            "hasMore": end < len(self.log),
            "catalogueVersion": self.catalogue_version,
        }

    def respond(self, path, query, authorization, body):
        self.requests.append(path)
        if self.is_down:
            return 503, b"", {}
        if path in self.overrides:
            return self.overrides[path]
        if authorization != f"Bearer {TOKEN}":
            return 401, b"", {}
        if path == "/changes":
            return 200, self.read_changes(parse_qs(query).get("cursor", [""])[0]), {}
        if path == "/documents":
            self.inbox.append(json.loads(body))
            return 202, b"", {}
        if product := self.rows.get(("products", path.removeprefix("/stock/"))):
            return 200, {"stock": product["stock"], "stockAt": timezone.now().isoformat()}, {}
        return (200, self.files[path], {}) if path in self.files else (404, b"", {})


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        status, body, headers = self.server.erp.respond(
            unquote(url.path), url.query, self.headers.get("Authorization"), request_body
        )
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body if isinstance(body, bytes) else json.dumps(body).encode())

    def do_POST(self):
        self.do_GET()

    def log_message(self, *args):
        """Keep the request log out of the test output."""


@contextmanager
def serve_erp(erp):
    """Yield the address of `erp`."""
    with ThreadingHTTPServer(("127.0.0.1", 0), RequestHandler) as server:
        server.erp = erp
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()
