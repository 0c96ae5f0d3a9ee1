"""Tryton's JSON dialect, which tags the types that JSON lacks with a `__class__` member."""

import base64
import json
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Any

DATE_PARTS = ("year", "month", "day")
DATETIME_PARTS = (*DATE_PARTS, "hour", "minute", "second", "microsecond")


def encode_json(value: Any) -> bytes:
    return json.dumps(value, default=_encode_tagged_value).encode()


def decode_json(content: bytes) -> Any:
    return json.loads(content, object_hook=_decode_tagged_value)


def _encode_tagged_value(value: Any) -> dict[str, Any]:
    if isinstance(value, datetime):
        instant = value.astimezone(UTC)
        return {"__class__": "datetime"} | {part: getattr(instant, part) for part in DATETIME_PARTS}
    if isinstance(value, date):
        return {"__class__": "date"} | {part: getattr(value, part) for part in DATE_PARTS}
    if isinstance(value, Decimal):
        return {"__class__": "Decimal", "decimal": str(value)}
    if isinstance(value, bytes):
        return {"__class__": "bytes", "base64": base64.b64encode(value).decode()}
    raise TypeError(f"A value of type {type(value).__name__} has no Tryton JSON encoding.")


def _decode_tagged_value(members: dict[str, Any]) -> Any:
    match members.get("__class__"):
        case "datetime":
            # Tryton stores every timestamp in UTC.
            return datetime(**{part: members[part] for part in DATETIME_PARTS}, tzinfo=UTC)
        case "date":
            return date(**{part: members[part] for part in DATE_PARTS})
        case "Decimal":
            return Decimal(members["decimal"])
        case "bytes":
            return base64.b64decode(members["base64"])
        case _:
            return members
