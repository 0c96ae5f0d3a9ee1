"""A model of the app's side of the protocol, over the real HTTP routes."""

from django.test import Client
from django.utils import timezone

from routebook.accounts.tokens import create_device_token

KEY_FIELDS = {"sellers": ["code"], "rates": ["priceListId", "productId"]}
CUSTOMER_TABLES = ["debts", "warnings", "invoiceLines", "saleHistory", "remarks", "incidents"]
AUTHORED_TABLES = {"remarks", "incidents"}


def create_token(user):
    return create_device_token(user=user, device_name="Test phone", now=timezone.now())


def get_row_key(table_name, row):
    fields = KEY_FIELDS.get(table_name, ["customerId", "id"] if "customerId" in row else ["id"])
    return tuple(row[field] for field in fields)


class SyncClient:
    def __init__(self, user):
        self.http = Client(headers={"Authorization": f"Bearer {create_token(user)}"})
        self.cursor = ""
        self.tables = {}
        self.staged_pages = []

    def upload(self, **records):
        response = self.http.post("/sync/upload", records, content_type="application/json")
        assert response.status_code == 200, response.content
        return response.json()["results"]

    def upload_one(self, table_name, record):
        (result,) = self.upload(**{table_name: [record]})
        return result

    def fetch_page(self, mode="diff"):
        """Fetch and stage one page. The last page applies the download."""
        response = self.http.get("/sync/download", {"mode": mode, "cursor": self.cursor})
        assert response.status_code == 200, response.content
        page = response.json()
        self.cursor = page["cursor"]
        self.staged_pages = [page] if "header" in page else [*self.staged_pages, page]
        if not page["hasMore"]:
            self._apply_download()
        return page

    def download(self, mode="diff"):
        """Fetch the remaining pages and return them."""
        pages = [self.fetch_page(mode)]
        while pages[-1]["hasMore"]:
            pages.append(self.fetch_page(mode))
        return pages

    def get_rows(self, table_name):
        return [row for _, row in sorted(self.tables.get(table_name, {}).items())]

    def get_ids(self, table_name):
        return [row["id"] for row in self.get_rows(table_name)]

    def get_contents(self):
        return {name: rows for name, rows in self.tables.items() if rows}

    def _apply_download(self):
        header = self.staged_pages[0]["header"]
        if header["isFull"]:
            self.tables = {}
        for page in self.staged_pages:
            for name, rows in page["tables"].items():
                self.tables.setdefault(name, {}).update((get_row_key(name, r), r) for r in rows)
            for name, keys in page["deletions"].items():
                for key in keys:
                    self.tables.get(name, {}).pop(get_row_key(name, key), None)
        self._keep_rows("saleHistory", "date", lambda date: date >= header["historyFrom"])
        if "visibleIds" in header:
            self._drop_invisible_rows(header["visibleIds"], header["user"])

    def _drop_invisible_rows(self, visible_ids, user):
        for name in ("customers", "routes", "priceLists"):
            self._keep_rows(name, "id", visible_ids[name].__contains__)
        self._keep_rows("rates", "priceListId", visible_ids["priceLists"].__contains__)
        seller_codes = {user["sellerCode"], *user["managedSellerCodes"]} - {""}
        for name in CUSTOMER_TABLES:
            self.tables[name] = {
                key: row
                for key, row in self.tables.get(name, {}).items()
                if row["customerId"] in visible_ids["customers"]
                or (name in AUTHORED_TABLES and row["sellerCode"] in seller_codes)
            }

    def _keep_rows(self, table_name, field, is_kept):
        rows = self.tables.get(table_name, {})
        self.tables[table_name] = {key: row for key, row in rows.items() if is_kept(row[field])}


def download_everything(user):
    client = SyncClient(user)
    client.download("full")
    return client
