"""The files of a batch and their fields, taken from the feed's schemas."""

from dataclasses import dataclass
from functools import cache
from types import NoneType, UnionType
from typing import Annotated, Any, Union, get_args, get_origin

from pydantic import NonNegativeInt
from pydantic.alias_generators import to_camel

from routebook.erp.schemas import TABLE_SCHEMAS, FeedRow, Name
from routebook.erp.validation import RECORD_SCHEMAS

MANIFEST = "manifest"


class ManifestRow(FeedRow):
    key_fields = ("file",)

    file: Name
    rows: NonNegativeInt | None = None
    bytes: NonNegativeInt | None = None


# In reading order. Results come first, so that a broken table does not delay them.
DATA_SCHEMAS = RECORD_SCHEMAS | TABLE_SCHEMAS
FILE_SCHEMAS = DATA_SCHEMAS | {MANIFEST: ManifestRow}


@dataclass(frozen=True)
class FieldSpec:
    name: str
    value_type: Any
    is_required: bool


@cache
def get_fields(table: str) -> dict[str, FieldSpec]:
    """Return the fields that the file of `table` may hold, by camelCase name."""
    return {
        to_camel(name): FieldSpec(
            to_camel(name), _unwrap_type(field.annotation), field.is_required()
        )
        for name, field in FILE_SCHEMAS[table].model_fields.items()
        # The connector derives it from the photo's file.
        if name != "photo_version"
    }


def get_key_names(table: str, *, has_id: bool) -> set[str]:
    """Return the fields that tell which stored row a row of `table` is."""
    schema = FILE_SCHEMAS[table]
    names = set(schema.key_fields)
    if schema.identity_fields and not has_id:
        names = names - {"id"} | set(schema.identity_fields)
    return {to_camel(name) for name in names}


def _unwrap_type(annotation: Any) -> Any:
    """Remove the constraints and the None from a type such as `Annotated[int, ...] | None`."""
    if get_origin(annotation) in (Annotated, Union, UnionType):
        return _unwrap_type(next(part for part in get_args(annotation) if part is not NoneType))
    return annotation
