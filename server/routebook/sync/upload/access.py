"""Who may write which record."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from routebook.customers.models import UploadedRecord
from routebook.customers.selectors import get_customer_sellers, get_former_customer_ids
from routebook.sync.upload.kinds import REMARK
from routebook.sync.upload.parsing import RecordUpload


@dataclass(frozen=True)
class UploadAccess:
    seller_code: str
    customer_sellers: dict[str, str]
    former_customer_ids: set[str]

    def is_current_seller(self, customer_id: str) -> bool:
        return self.customer_sellers.get(customer_id) == self.seller_code

    def can_write_for_customer(self, customer_id: str) -> bool:
        return self.is_current_seller(customer_id) or customer_id in self.former_customer_ids

    def can_access_record(self, upload: RecordUpload, stored: UploadedRecord | None) -> bool:
        """A record is its author's. A remark can also be changed by the customer's seller."""
        author_code = stored.seller_code if stored else self.seller_code
        if upload.values["seller_code"] not in {"", self.seller_code, author_code}:
            return False
        if stored is None or author_code == self.seller_code:
            return True
        return upload.kind is REMARK and self.is_current_seller(stored.customer_id)


def load_upload_access(
    *, seller_code: str, customer_ids: Collection[str], now: datetime
) -> UploadAccess:
    return UploadAccess(
        seller_code=seller_code,
        customer_sellers=get_customer_sellers(customer_ids),
        former_customer_ids=get_former_customer_ids(seller_code=seller_code, now=now),
    )
