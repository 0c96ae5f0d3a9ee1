"""What one exchange hands to the next, and the range of changes that follows from it."""

import hashlib
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import Any

from django.conf import settings
from pydantic import AwareDatetime, BaseModel, ValidationError

from routebook.erp.connectors.tryton.encoding import encode_json

MAX_DAYS_PER_MONTH = 31
RECENT_DAYS = 90


class Cursor(BaseModel):
    source: str
    read_at: AwareDatetime
    refreshed_at: AwareDatetime
    digests: dict[str, str]


@dataclass(slots=True)
class Exchange:
    """`now` is Tryton's clock before the first read. `source` identifies its database."""

    source: str
    now: datetime
    previous: Cursor | None
    digests: dict[str, str] = field(default_factory=dict)

    @property
    def since(self) -> datetime | None:
        """The earliest modification time to read, or None to read everything.

        Tryton stamps a record with the start of its transaction, so a record can become visible
        after an exchange with a later time. The overlap covers such transactions.
        """
        if self.previous is None:
            return None
        age = self.now - self.previous.refreshed_at
        if not timedelta(0) <= age < timedelta(hours=settings.TRYTON_FULL_REFRESH_HOURS):
            return None
        return self.previous.read_at - timedelta(seconds=settings.TRYTON_OVERLAP_SECONDS)

    @property
    def history_from(self) -> date:
        """A date not after the start of the server's history window."""
        return self.now.date() - timedelta(days=settings.HISTORY_MONTHS * MAX_DAYS_PER_MONTH)

    @property
    def recent_from(self) -> datetime:
        """The start of the period whose deliveries and results a full read covers."""
        return self.now - timedelta(days=RECENT_DAYS)

    def get_earliest_unread_time(self) -> datetime:
        """Return `since`, or for a full read the start of the recent period or of an outage."""
        if self.since:
            return self.since
        return min(self.recent_from, self.previous.read_at) if self.previous else self.recent_from

    def record_digest(self, name: str, value: Any) -> bool:
        """Store the digest of `value`, and return whether what depends on it must be read again."""
        self.digests[name] = calculate_digest(value)
        if self.previous is None or self.since is None:
            return True
        return self.previous.digests.get(name) != self.digests[name]

    def format_cursor(self) -> str:
        refreshed_at = self.previous.refreshed_at if self.previous and self.since else self.now
        return Cursor(
            source=self.source, read_at=self.now, refreshed_at=refreshed_at, digests=self.digests
        ).model_dump_json()


def calculate_digest(value: Any) -> str:
    return hashlib.sha256(encode_json(value)).hexdigest()[:16]


def start_exchange(*, cursor: str, source: str, now: datetime) -> Exchange:
    """A cursor of another connector, database or company starts a full read."""
    try:
        previous = Cursor.model_validate_json(cursor)
    except ValidationError:
        return Exchange(source, now, None)
    return Exchange(source, now, previous if previous.source == source else None)
