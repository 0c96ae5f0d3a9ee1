"""The identifiers that link Routebook's records and Tryton's."""

import re
from typing import NamedTuple

from routebook.erp.protocol import Document

REFERENCE_PREFIX = "routebook:"
REFERENCE_PATTERN = re.compile(
    rf"{REFERENCE_PREFIX}([0-9a-f]{{8}}(?:-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}):([1-9][0-9]{{0,8}})"
)
RECORD_ID_PATTERN = re.compile(r"[1-9][0-9]{0,8}")


class DocumentReference(NamedTuple):
    """One attempt of an uploaded record. It is written into what the attempt creates in Tryton."""

    id: str
    sync_version: int


def format_reference(document: Document) -> str:
    return f"{format_reference_prefix(document.id)}{document.sync_version}"


def format_reference_prefix(document_id: str) -> str:
    """Return the text that the references of every attempt of `document_id` start with."""
    return f"{REFERENCE_PREFIX}{document_id}:"


def build_attempts_clause(field_name: str, document_id: str) -> tuple[str, str, str]:
    """Match the records whose `field_name` holds the reference of any attempt of `document_id`."""
    return (field_name, "like", f"{format_reference_prefix(document_id)}%")


def parse_reference(text: str) -> DocumentReference | None:
    """Return the last reference in `text`."""
    matches = REFERENCE_PATTERN.findall(text)
    return DocumentReference(matches[-1][0], int(matches[-1][1])) if matches else None


def parse_record_id(text: str | None) -> int | None:
    """Return the Tryton id in a Routebook id, or None if it cannot have come from Tryton."""
    return int(text) if text and RECORD_ID_PATTERN.fullmatch(text) else None


def parse_related_id(value: str | None, model: str) -> int | None:
    """Return the id in a Tryton Reference field such as "sale.line,7" if it targets `model`."""
    target, _, record_id = (value or "").partition(",")
    return parse_record_id(record_id) if target == model else None
