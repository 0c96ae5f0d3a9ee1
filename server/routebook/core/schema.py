"""Additions to the OpenAPI file that drf-spectacular cannot infer."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.utils import Direction, OpenApiResponse

from routebook.core.serializers import ErrorSerializer, RowSerializer

ERROR_DESCRIPTIONS = {
    400: "The request is malformed.",
    401: "The credentials are missing, wrong, revoked or expired.",
    403: "The user's role does not allow this.",
    404: "There is no such product or file.",
    413: "The request exceeds a size limit.",
    415: "The body is not application/json.",
    429: "Too many attempts. Retry-After gives the seconds to wait.",
    503: "A service that the answer depends on is unavailable.",
}


class RowSerializerExtension(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    """A field that is optional in an upload is still always present in a download."""

    target_class = RowSerializer
    match_subclasses = True

    def map_serializer(self, auto_schema: Any, direction: Direction) -> dict[str, Any]:
        schema: dict[str, Any] = auto_schema._map_serializer(
            self.target, direction, bypass_extensions=True
        )
        # The base class's docstring describes the code, not the row.
        schema.pop("description", None)
        if direction == "response":
            schema["required"] = list(schema["properties"])
            for property_schema in schema["properties"].values():
                # Reference text comes from the ERP, which the upload limits do not bind.
                for keyword in ("default", "maxLength", "readOnly"):
                    property_schema.pop(keyword, None)
        return schema


def describe_errors(*status_codes: int) -> dict[Any, Any]:
    return {
        status_code: OpenApiResponse(ErrorSerializer, ERROR_DESCRIPTIONS[status_code])
        for status_code in status_codes
    }
