"""Base serializers that translate between snake_case attributes and the camelCase wire format."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

from django.db import models
from rest_framework import serializers

from routebook.core.columns import KEY, MAX_TEXT_LENGTH


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class TextField(serializers.CharField):
    """Text that is stored exactly as it was sent."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)


class KeyField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=KEY["max_length"], **kwargs)


def is_valid_key(value: object) -> bool:
    """Whether value can be compared with a key column. NUL bytes, for one, cannot."""
    try:
        return bool(KeyField().run_validation(value) == value)
    except serializers.ValidationError:
        return False


class InstantField(serializers.DateTimeField):
    """UTC with milliseconds, like JavaScript's toISOString(), so instants sort as text."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class DecimalField(serializers.DecimalField):
    def to_internal_value(self, data: Any) -> Decimal:
        # Adding zero turns -0 into the 0 that PostgreSQL stores, so a repeat compares equal.
        return super().to_internal_value(data) + 0


class WireSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        wire_fields = {}
        for name, field in super().get_fields().items():
            wire_name = to_camel_case(name)
            if wire_name != name:
                field.source = field.source or name
            wire_fields[wire_name] = field
        return wire_fields


class RowSerializer(WireSerializer, serializers.ModelSerializer[Any]):
    """Declares a table's synced fields, for download, upload and the OpenAPI file alike."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: TextField,
        models.TextField: TextField,
        models.DateTimeField: InstantField,
        models.DecimalField: DecimalField,
    }

    @classmethod
    def get_model(cls) -> Any:
        return cls.Meta.model

    def build_standard_field(self, field_name: str, model_field: Any) -> Any:
        """Give optional input its model default, and writable text the length limit."""
        field_class, kwargs = super().build_standard_field(field_name, model_field)
        is_writable = field_name not in getattr(self.Meta, "read_only_fields", ())
        if is_writable and kwargs.get("required") is False:
            kwargs["default"] = model_field.get_default()
        if is_writable and isinstance(model_field, models.TextField):
            kwargs["max_length"] = MAX_TEXT_LENGTH
        if model_field.choices:
            kwargs["allow_blank"] = False
        return field_class, kwargs

    def get_validators(self) -> list[Any]:
        # A repeated key is a retry, which upload answers itself.
        return []


class ErrorSerializer(WireSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
