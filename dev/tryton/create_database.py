"""Create the SQLite database that the connector's tests start from, in TRYTOND_DATABASE__PATH.

It holds what `docs/erp-tryton.md` asks an administrator to set up. The tests add their own
customers, products and invoices.
"""

import json
import os
import subprocess
import sys
from datetime import UTC, date, datetime
from decimal import Decimal
from pathlib import Path
from tempfile import TemporaryDirectory

from proteus import Model, config
from trytond.modules.account.tests.tools import (
    create_chart,
    create_fiscalyear,
    create_tax,
    get_accounts,
)
from trytond.modules.account_invoice.tests.tools import set_fiscalyear_invoice_sequences
from trytond.modules.company.tests.tools import create_company, get_company

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text())
MODULES = [
    *("sale_price_list", "sale_credit_limit", "sale_discount", "account_statement"),
    *("product_image", "product_measurements"),
]
FIRST_YEAR = 2023
LAST_YEAR = datetime.now(UTC).year + 1
WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]
PARTY_CATEGORIES = {
    "Sellers": {"S1 Marta Vidal": {"North Coast": {}}, "S2 Daniel Roig": {"Old Town": {}}},
    "Visit day": {name: {} for name in WEEKDAYS},
    "Visit frequency": {"Every 1 week": {}, "Every 2 weeks": {}, "Every 4 weeks": {}},
}
PRODUCT_CATEGORIES = {
    "Families": {"Drinks": {}, "Dairy": {}},
    "Groups": {"Water": {}, "Cheese": {}},
    "Promotions": {"5 + 1": {}},
    "Storage": {"Chilled": {}},
    "Discounted stock": {},
    "Returnable packaging": {},
}


def activate_modules(directory: Path) -> None:
    (directory / f"{LOGINS['database']}.sqlite").touch(exist_ok=False)
    with TemporaryDirectory() as password_directory:
        password_file = Path(password_directory, "password")
        password_file.write_text(LOGINS["admin"]["password"])
        subprocess.run(
            [
                *(sys.executable, "-c", "from trytond.cli.admin import main; main()"),
                *("--database", LOGINS["database"], "--email", "admin@example.com"),
                *("--activate-dependencies", "--update", *MODULES),
            ],
            env=os.environ | {"TRYTONPASSFILE": str(password_file)},
            check=True,
        )


def create_record(model: str, **values: object) -> Model:
    record = Model.get(model)(**values)
    record.save()
    return record


def find_record(model: str, name: str) -> Model:
    [record] = Model.get(model).find([("name", "=", name)])
    return record


def create_ledger() -> None:
    currency = create_record("currency.currency", name="Euro", code="EUR", symbol="€")
    create_company(create_record("party.party", name="Harbour Foods"), currency)
    company = get_company()
    company.cancel_invoice_out = True
    company.save()
    for year in range(FIRST_YEAR, LAST_YEAR + 1):
        fiscal_year = create_fiscalyear(today=date(year, 7, 1))
        set_fiscalyear_invoice_sequences(fiscal_year).save()
        fiscal_year.click("create_period")
    create_chart()


def create_accounting_categories() -> None:
    revenue_account = get_accounts()["revenue"]
    for percentage in (0, 10, 21):
        tax = create_tax(Decimal(percentage) / 100)
        tax.name = f"VAT {percentage}"
        tax.save()
        create_record(
            "product.category",
            name=tax.name,
            accounting=True,
            account_revenue=revenue_account,
            customer_taxes=[tax],
        )


def create_statement_journals() -> None:
    journal = create_record("account.journal", name="Field collections", type="statement")
    for method in ("cash", "card", "cheque", "transfer"):
        create_record(
            "account.statement.journal",
            name=f"Routebook {method}",
            journal=journal,
            account=get_accounts()["cash"],
            validation="amount",
        )


def create_categories(model: str, tree: dict[str, dict], parent: Model | None = None) -> None:
    for name, children in tree.items():
        create_categories(model, children, create_record(model, name=name, parent=parent))


def create_case_unit() -> None:
    category = find_record("product.uom", "Unit").category
    create_record(
        "product.uom",
        name="Case of 6",
        symbol="cs",
        category=category,
        factor=6,
        rounding=1,
        digits=0,
    )


def create_connector_user() -> None:
    create_record(
        "res.user",
        name="Routebook",
        login=LOGINS["connector"]["username"],
        password=LOGINS["connector"]["password"],
        groups=[find_record("res.group", name) for name in ("Sales", "Accounting")],
        companies=[get_company()],
        company=get_company(),
    )


def main() -> None:
    activate_modules(Path(os.environ["TRYTOND_DATABASE__PATH"]))
    config.set_trytond(f"sqlite:///{LOGINS['database']}")
    create_ledger()
    create_accounting_categories()
    create_statement_journals()
    create_categories("party.category", {"Routebook": PARTY_CATEGORIES})
    create_categories("product.category", {"Routebook": PRODUCT_CATEGORIES})
    create_case_unit()
    create_connector_user()


if __name__ == "__main__":
    main()
