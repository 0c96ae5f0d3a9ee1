"""Reads a serializer's fields as SQL columns, already in wire form, without model instances."""

from functools import cache
from itertools import repeat
from typing import Any

from django.db import models
from django.db.models import F, Func, QuerySet, Value
from django.db.models.functions import Cast

from routebook.core.serializers import RowSerializer, to_camel_case

WireRow = dict[str, Any]

INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


@cache
def get_wire_columns(serializer_class: type[RowSerializer]) -> dict[str, Any]:
    """Return values_list() arguments by wire name, for the fields that are table columns."""
    model_fields = {
        field.attname: field for field in serializer_class.get_model()._meta.concrete_fields
    }
    return {
        to_camel_case(name): _build_column(model_fields[name])
        for name in serializer_class.Meta.fields
        if name in model_fields
    }


def _build_column(field: models.Field[Any, Any]) -> Any:
    if isinstance(field, models.DecimalField):
        return Cast(field.attname, models.TextField())
    if isinstance(field, models.DateTimeField):
        # Django keeps the connection's time zone at UTC.
        return Func(
            F(field.attname),
            Value(INSTANT_FORMAT),
            function="to_char",
            output_field=models.TextField(),
        )
    return field.attname


def read_wire_rows(queryset: QuerySet[Any], columns: dict[str, Any]) -> list[WireRow]:
    # PostgreSQL plans a cursor for its first rows, so it follows the key's index and does not sort.
    value_tuples = queryset.values_list(*columns.values()).iterator()
    # The same as dict(zip(names, values)) for each tuple, with no Python frame per row.
    return list(map(dict, map(zip, repeat(tuple(columns)), value_tuples)))
