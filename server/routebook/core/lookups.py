from collections.abc import Collection
from typing import Any

from django.db.models import F, Lookup, Q


class EqualsAny(Lookup[Any]):
    lookup_name = "equals_any"
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        column_sql, column_params = self.process_lhs(compiler, connection)
        return f"{column_sql} = ANY(%s)", (*column_params, self.rhs)


def match_any(field_name: str, values: Collection[str]) -> Q:
    """Like `field__in`, but binds one array: the ORM is slow to prepare thousands of values."""
    return Q(EqualsAny(F(field_name), list(values))) if values else Q(pk__in=[])
