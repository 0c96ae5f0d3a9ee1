"""Validates an upload's shape. A malformed record is reported without affecting the others."""

from dataclasses import dataclass
from typing import Any

from rest_framework.exceptions import ValidationError

from routebook.core.columns import MAX_INTEGER, MAX_TEXT_LENGTH
from routebook.core.errors import PayloadTooLargeError, iterate_field_errors
from routebook.core.serializers import is_valid_key
from routebook.sales.serializers import MAX_ORDER_LINES
from routebook.sync.upload.kinds import RECORD_KINDS, RecordKind

MAX_RECORD_COUNT = 200

TEXT_LABELS = {
    "comment": "The comment",
    "deliveryNote": "The delivery note",
    "note": "A note",
    "reason": "The reason",
    "reference": "A payment reference",
    "resolutionNote": "The reason",
    "text": "The remark",
}
NUMBER_SIZE_CODES = {"max_digits", "max_whole_digits"}


@dataclass(frozen=True)
class RecordUpload:
    kind: RecordKind
    id: str
    sync_version: int
    # Validated values by model attribute. Empty when the record is malformed.
    values: dict[str, Any]
    malformed_reason: str = ""


def parse_upload(body: Any) -> list[RecordUpload]:
    if not isinstance(body, dict):
        raise ValidationError("The body must be a JSON object.")
    table_names = [kind.table_name for kind in RECORD_KINDS]
    if not body.keys() <= set(table_names):
        raise ValidationError(f"The body may hold only {', '.join(table_names)}.")
    for table_name, records in body.items():
        if not isinstance(records, list):
            raise ValidationError({table_name: "Must be a list of records."})
    record_count = sum(map(len, body.values()))
    if record_count > MAX_RECORD_COUNT:
        raise PayloadTooLargeError(
            f"The request holds {record_count} records; the limit is {MAX_RECORD_COUNT}.",
            "too_many_records",
        )
    return [
        _parse_record(kind, record)
        for kind in RECORD_KINDS
        for record in body.get(kind.table_name, [])
    ]


def _parse_record(kind: RecordKind, record: Any) -> RecordUpload:
    try:
        values = kind.serializer.run_validation(record)
    except ValidationError as error:
        record_id, sync_version = _read_identity(record)
        return RecordUpload(kind, record_id, sync_version, {}, _describe_error(kind, error))
    return RecordUpload(kind, values["id"], values["sync_version"], values)


def _read_identity(record: Any) -> tuple[str, int]:
    """Return as much of a malformed record's id and syncVersion as is safe to echo."""
    fields = record if isinstance(record, dict) else {}
    record_id, sync_version = fields.get("id"), fields.get("syncVersion")
    is_valid_version = type(sync_version) is int and 0 <= sync_version <= MAX_INTEGER
    return (
        fields["id"] if is_valid_key(record_id) else "",
        fields["syncVersion"] if is_valid_version else 0,
    )


def _describe_error(kind: RecordKind, error: ValidationError) -> str:
    path, detail = next(iterate_field_errors(error.detail))
    field_name = str(path[-1]) if path else kind.name
    if detail.code == "max_length" and field_name == "lines":
        return f"An order can have at most {MAX_ORDER_LINES:,} lines. Split it in two."
    if detail.code == "max_length" and field_name in TEXT_LABELS:
        return f"{TEXT_LABELS[field_name]} is longer than {MAX_TEXT_LENGTH:,} characters."
    if field_name in TEXT_LABELS and str(detail.code).endswith("characters_not_allowed"):
        return f"{TEXT_LABELS[field_name]} has a character that can't be saved. Type it again."
    if detail.code in NUMBER_SIZE_CODES:
        return f"A number in this {kind.name} is too large ({field_name})."
    return f"This {kind.name} couldn't be read ({field_name}). Open it and save it again."
