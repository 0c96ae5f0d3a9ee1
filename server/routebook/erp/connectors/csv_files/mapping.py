"""The TOML file that maps the ERP's file names, column names and values to ours."""

import tomllib
from pathlib import Path

from django.core.exceptions import ImproperlyConfigured
from pydantic import BaseModel, ConfigDict, TypeAdapter, ValidationError

from routebook.erp.connectors.csv_files.fields import FILE_SCHEMAS, get_fields


class TableMapping(BaseModel):
    """Each dictionary is keyed by our field names, so two fields can share one column."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    file: str = ""
    columns: dict[str, str] = {}
    # Text that is read as if every row had it in a cell.
    constants: dict[str, str] = {}
    # The ERP's cell text -> the text to read in its place.
    values: dict[str, dict[str, str]] = {}


def load_mappings(path: str) -> dict[str, TableMapping]:
    """Return a mapping for every table. Without a `path`, all of them are empty."""
    try:
        document = tomllib.loads(Path(path).read_text(encoding="utf-8-sig")) if path else {}
        mappings = TypeAdapter(dict[str, TableMapping]).validate_python(document)
        for table, mapping in mappings.items():
            _check_names(table, mapping)
    except ValidationError as error:
        problem = error.errors()[0]
        key = ".".join(map(str, problem["loc"]))
        raise ImproperlyConfigured(f"ERP_CSV_MAPPING_FILE: {key}: {problem['msg']}.") from error
    except (OSError, ValueError) as error:
        raise ImproperlyConfigured(f"ERP_CSV_MAPPING_FILE: {error}.") from error
    return {table: mappings.get(table, TableMapping()) for table in FILE_SCHEMAS}


def _check_names(table: str, mapping: TableMapping) -> None:
    if table not in FILE_SCHEMAS:
        raise ValueError(f"{table!r} is not a table; expected one of {', '.join(FILE_SCHEMAS)}")
    fields = get_fields(table)
    for name in (*mapping.columns, *mapping.constants, *mapping.values):
        if name not in fields:
            raise ValueError(f"{table} has no field {name!r}; expected one of {', '.join(fields)}")
        if name in mapping.columns and name in mapping.constants:
            raise ValueError(f"{table}.{name} has both a column and a constant")
