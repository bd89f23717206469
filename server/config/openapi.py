from typing import TypedDict

from config.errors import get_error_codes

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"$ref": "#/components/schemas/ErrorCode"},
        "detail": {"type": "string", "description": "For developers. The app shows its own text for `code`."},
    },
    "required": ["code", "detail"],
}
ERROR_RESPONSE = {
    "description": "The request failed",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
}


class Operation(TypedDict):
    responses: dict[str, object]


class OpenApiDocument(TypedDict):
    paths: dict[str, dict[str, Operation]]
    components: dict[str, dict[str, object]]


def add_error_responses(result: OpenApiDocument, **kwargs: object) -> OpenApiDocument:
    """A drf-spectacular postprocessing hook that makes ApiError the default response of every operation."""
    schemas = result["components"].setdefault("schemas", {})
    schemas["ApiError"] = ERROR_SCHEMA
    schemas["ErrorCode"] = {"type": "string", "enum": get_error_codes()}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
    return result
