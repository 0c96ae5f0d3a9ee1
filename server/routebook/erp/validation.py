"""Checks feed rows against their schemas, without touching the database."""

from collections.abc import Iterator, Mapping, Sequence
from functools import cache
from itertools import repeat
from typing import Any, TypeVar

from pydantic import TypeAdapter, ValidationError, create_model
from pydantic.alias_generators import to_camel

from routebook.erp.protocol import ChangePage, Row, RowError, SourceLocation
from routebook.erp.schemas import TABLE_SCHEMAS, CompanyRow, DocumentResult, FeedRow, Identifier

RowType = TypeVar("RowType", bound=FeedRow)

MAX_QUOTED_VALUE_LENGTH = 60
# dict comes first because the check against an abstract class is slow.
ROW_TYPES = (dict, Mapping)
RECORD_SCHEMAS: dict[str, type[FeedRow]] = {"results": DocumentResult, "company": CompanyRow}


def remove_absent_fields(row: Row) -> Row:
    # Most rows of the large tables have no absent field, and need no copy.
    if all(row.values()):
        return row
    return {name: value for name, value in row.items() if value is not None and value != ""}


def validate_rows(
    table: str,
    schema: type[RowType],
    rows: Sequence[Row],
    locations: Sequence[SourceLocation] | None = None,
) -> Iterator[RowType | RowError]:
    """Yield, for each of `rows` in order, its parsed value or its first error."""
    validate = TypeAdapter(schema).validator.validate_python
    for row, location in zip(rows, locations or repeat(None), strict=bool(locations)):
        if not isinstance(row, ROW_TYPES):
            yield RowError(table, "The row must be an object.", location=location)
            continue
        try:
            yield validate(remove_absent_fields(row))
        except ValidationError as error:
            field_name, message = describe_validation_error(error)
            yield RowError(table, message, field_name, row, location)


def describe_validation_error(error: ValidationError) -> tuple[str, str]:
    """Return the field name and the message of the first problem in `error`."""
    problem = error.errors(include_url=False)[0]
    field_name = str(problem["loc"][0]) if problem["loc"] else ""
    if problem["type"] == "missing":
        return field_name, "A value is required."
    value = repr(str(problem["input"])[:MAX_QUOTED_VALUE_LENGTH])
    return field_name, f"{problem['msg']}; received {value}."


def find_unknown_tables(page: ChangePage) -> list[RowError]:
    names = {*page.tables, *page.deletions, *page.snapshot_tables} - TABLE_SCHEMAS.keys()
    return [RowError(name, "The table name is unknown.") for name in sorted(names)]


def validate_page(page: ChangePage) -> Iterator[tuple[str, FeedRow | RowError]]:
    """Yield each row of `page` as (table name, parsed row or error), deletions excepted."""
    for error in [*page.row_errors, *find_unknown_tables(page)]:
        yield error.table, error
    sections = {
        **page.tables,
        "results": page.results,
        "company": [] if page.company is None else [page.company],
    }
    for table, schema in (TABLE_SCHEMAS | RECORD_SCHEMAS).items():
        rows = sections.get(table, ())
        for outcome in validate_rows(table, schema, rows, page.locations.get(table)):
            yield table, outcome


@cache
def get_partial_schema(schema: type[FeedRow], field_names: tuple[str, ...]) -> type[FeedRow]:
    """Return a schema with only the `field_names` of `schema`."""
    fields: dict[str, Any] = {
        name: (schema.model_fields[name].annotation, schema.model_fields[name])
        for name in field_names
    }
    return create_model(f"Partial{schema.__name__}", __base__=FeedRow, **fields)


def parse_row_key(schema: type[FeedRow], row: Row) -> FeedRow | None:
    """Return the fields that identify an invalid `row`, or None if they are invalid too."""
    values = remove_absent_fields(row)
    field_names = schema.key_fields + (() if "id" in values else schema.identity_fields)
    try:
        return get_partial_schema(schema, field_names).model_validate(values)
    except ValidationError:
        return None


@cache
def get_key_schema(schema: type[FeedRow]) -> type[FeedRow]:
    """Return the schema of a deletion, in which no key field may be absent."""
    fields: dict[str, Any] = dict.fromkeys(schema.key_fields, (Identifier, ...))
    return create_model(f"{schema.__name__}Key", __base__=FeedRow, **fields)


def validate_deletions(page: ChangePage) -> Iterator[tuple[str, FeedRow | RowError]]:
    for table, schema in TABLE_SCHEMAS.items():
        for outcome in validate_rows(table, get_key_schema(schema), page.deletions.get(table, ())):
            yield table, outcome


def format_row_key(error: RowError) -> str:
    """Return the key of the skipped row as text, such as "customerId=C1, id=D7"."""
    schema = (TABLE_SCHEMAS | RECORD_SCHEMAS).get(error.table)
    names = map(to_camel, (*schema.key_fields, *schema.identity_fields)) if schema else ()
    row = remove_absent_fields(error.row)
    return ", ".join(
        f"{name}={str(row[name])[:MAX_QUOTED_VALUE_LENGTH]}" for name in names if name in row
    )


def format_source(error: RowError) -> str:
    """Return the origin of the error as text, such as "debts.csv, line 7, column Total"."""
    if error.location is None:
        return ""
    source = f"{error.location.file}, line {error.location.line}"
    column = error.location.columns.get(error.field_name)
    return f"{source}, column {column}" if column else source
