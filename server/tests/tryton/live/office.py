"""What the distributor's office does in Tryton, through an administrator's session."""

from contextlib import contextmanager
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import uuid4

from routebook.erp.connectors.tryton.client import INCLUDE_INACTIVE

# Tryton numbers the invoices of a year in date order, so every old invoice takes this date.
OLD_INVOICE_DATE = date(2023, 6, 1)


def get_today():
    return datetime.now(UTC).date()


class Office:
    """Ids are returned as Routebook sees them: as text."""

    def __init__(self, client):
        self.client = client
        self._created_ids = {}

    def create(self, model, **values):
        [record_id] = self.client.call(model, "create", [values])
        self._created_ids.setdefault(model, []).append(record_id)
        return str(record_id)

    def write(self, model, record_id, **values):
        self.client.call(model, "write", [int(record_id)], values)

    def delete(self, model, record_id):
        self.client.call(model, "delete", [int(record_id)])

    def read(self, model, record_id, *fields):
        return self.client.read(model, [int(record_id)], fields)[0]

    def press(self, model, record_id, *buttons):
        for button in buttons:
            self.client.press_button(model, button, [int(record_id)])

    def find_id(self, model, name):
        [record] = self.client.search(model, [("name", "=", name)], ["id"])
        return record["id"]

    def archive_created_records(self):
        """Keep one test's records out of the next test's exchanges."""
        for model in ("party.party", "party.category", "product.price_list", "product.template"):
            domain = [("id", "in", self._created_ids.get(model, [])), INCLUDE_INACTIVE]
            ids = self.client.call(model, "search", domain)
            values = {"salable": False, "sale_uom": None} if model == "product.template" else {}
            self.client.call(model, "write", ids, values or {"active": False})
        attachment_ids = self._created_ids.get("ir.attachment", [])
        self.client.call(
            "ir.attachment",
            "delete",
            self.client.call("ir.attachment", "search", [("id", "in", attachment_ids)]),
        )

    def wait_for_next_second(self):
        """Cursors have the one-second resolution of Tryton's Date header."""
        self.client.call("ir.date", "today")
        start = self.client.session.get_server_time()
        while self.client.session.get_server_time() == start:
            self.client.call("ir.date", "today")

    def create_customer(self, categories=("North Coast",), details=None, **values):
        category_ids = [self.find_id("party.category", name) for name in categories]
        mechanisms = [
            {"type": "other", "name": name, "value": value}
            for name, value in (details or {}).items()
        ]
        defaults = {
            "name": "Café Central",
            "categories": [("add", category_ids)],
            "addresses": [("create", [{"city": "Köln"}])],
            "contact_mechanisms": [("create", mechanisms)],
        }
        return self.create("party.party", **defaults | values)

    def create_product(self, price="10.00", tax="VAT 10", categories=(), unit="Unit", **values):
        defaults = {
            "name": "Spring water",
            "type": "goods",
            "salable": True,
            "default_uom": self.find_id("product.uom", "Unit"),
            "sale_uom": self.find_id("product.uom", unit),
            "list_price": Decimal(price) if price else None,
            "account_category": self.find_id("product.category", tax),
            "categories": [
                ("add", [self.find_id("product.category", name) for name in categories])
            ],
            "products": [("create", [{"suffix_code": uuid4().hex[:8]}])],
        }
        template_id = self.create("product.template", **defaults | values)
        return str(self.read("product.template", template_id, "products")["products"][0])

    def get_template_id(self, product_id):
        return self.read("product.product", product_id, "template")["template"]

    def create_price_list(self, formula, **values):
        lines = [("create", [{"formula": formula}])]
        return self.create("product.price_list", name="Bars", lines=lines, **values)

    def create_instalment_term(self):
        """50.00 on the invoice date and the rest after 30 days."""
        lines = [
            {"type": "fixed", "amount": Decimal(50), "currency": self.client.company["currency"]},
            {"type": "remainder", "relativedeltas": [("create", [{"days": 30}])]},
        ]
        return int(
            self.create("account.invoice.payment_term", name="Two", lines=[("create", lines)])
        )

    def attach_catalogue(self, content):
        resource = f"company.company,{self.client.company['id']}"
        self.create("ir.attachment", resource=resource, name="Catalogue.pdf", data=content)

    def receive_stock(self, product_id, quantity):
        move_id = self.create(
            "stock.move",
            product=int(product_id),
            unit=self.find_id("product.uom", "Unit"),
            quantity=quantity,
            from_location=self.find_id("stock.location", "Lost and Found"),
            to_location=self.find_id("stock.location", "Storage Zone"),
        )
        self.press("stock.move", move_id, "do")

    def create_invoice(self, customer_id, lines, **values):
        """`lines` holds (product id, quantity, unit price). A negative total is a credit note."""
        party = self.read("party.party", customer_id, "addresses")
        [account_id] = self.client.call(
            "account.account",
            "search",
            [("type.receivable", "=", True), ("closed", "!=", True)],
            0,
            1,
        )
        defaults = {
            "type": "out",
            "party": party["id"],
            "invoice_address": party["addresses"][0],
            "account": account_id,
            "journal": self.find_id("account.journal", "Revenue"),
            "invoice_date": get_today(),
            "lines": [("create", [self._build_invoice_line(*line) for line in lines])],
        }
        return self.create("account.invoice", **defaults | values)

    def post_invoice(self, customer_id, lines, **values):
        invoice_id = self.create_invoice(customer_id, lines, **values)
        self.press("account.invoice", invoice_id, "post")
        return invoice_id

    def _build_invoice_line(self, product_id, quantity, unit_price):
        fields = ("account_category.account_revenue", "account_category.customer_taxes")
        template = self.read(
            "product.template", self.get_template_id(product_id), "default_uom", *fields
        )
        return {
            "product": int(product_id),
            "quantity": quantity,
            "unit": template["default_uom"],
            "unit_price": Decimal(unit_price),
            "account": template["account_category."]["account_revenue"],
            "taxes": [("add", template["account_category."]["customer_taxes"])],
        }

    def post_debt(self, customer_id, amount, **values):
        product_id = self.create_product(tax="VAT 0")
        return self.post_invoice(customer_id, [(product_id, 1, amount)], **values)

    def pay_invoice(self, invoice_id, amount):
        """Return the statement, which is validated but not posted."""
        invoice = self.read("account.invoice", invoice_id, "party", "account")
        line = {
            "date": get_today(),
            "amount": Decimal(amount),
            "party": invoice["party"],
            "account": invoice["account"],
            "related_to": f"account.invoice,{invoice_id}",
        }
        statement_id = self.create(
            "account.statement",
            name="Counter",
            journal=self.find_id("account.statement.journal", "Routebook cash"),
            total_amount=Decimal(amount),
            lines=[("create", [line])],
        )
        self.press("account.statement", statement_id, "validate_statement")
        return statement_id

    def get_amount_to_pay(self, invoice_id):
        return self.read("account.invoice", invoice_id, "amount_to_pay")["amount_to_pay"]

    def list_sales(self, customer_id, *fields):
        return self.client.search(
            "sale.sale", [("party", "=", int(customer_id))], ["state", *fields]
        )

    def list_statements(self, customer_id, *fields):
        domain = [("lines.party", "=", int(customer_id))]
        return self.client.search("account.statement", domain, ["state", *fields])

    def list_notes(self, resource):
        notes = self.client.search("ir.note", [("resource", "=", resource)], ["message"])
        return [note["message"] for note in notes]

    def find_open_shipment(self, customer_id):
        domain = [("customer", "=", int(customer_id)), ("state", "=", "waiting")]
        [shipment] = self.client.search("stock.shipment.out", domain, ["inventory_moves"])
        return shipment

    def ship(self, customer_id, quantity):
        """Deliver `quantity` of the single line of the customer's waiting shipment."""
        shipment = self.find_open_shipment(customer_id)
        self.write("stock.move", shipment["inventory_moves"][0], quantity=quantity)
        self.press("stock.shipment.out", shipment["id"], "assign_force", "pick", "pack", "do")

    def post_sale_invoices(self, customer_id):
        domain = [("party", "=", int(customer_id)), ("state", "=", "draft")]
        for invoice in self.client.search("account.invoice", domain, ["id"]):
            self.press("account.invoice", invoice["id"], "post")

    @contextmanager
    def change_connector_group(self, action, group_name):
        """`action` is "add" or "remove", and is undone on exit."""
        user_id = self.find_id("res.user", "Routebook")
        group_ids = [self.find_id("res.group", group_name)]
        self.write("res.user", user_id, groups=[(action, group_ids)])
        try:
            yield
        finally:
            undo_action = "remove" if action == "add" else "add"
            self.write("res.user", user_id, groups=[(undo_action, group_ids)])
