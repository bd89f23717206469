from urllib.parse import urlsplit

from django.http import QueryDict
from rest_framework.fields import DateTimeField
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response


class SessionPagination(CursorPagination):
    """Returns a bare cursor, because DRF's absolute link can have the wrong scheme or host behind a proxy."""

    page_size = 30
    ordering = ("-started_at", "id")

    def decode_cursor(self, request: Request) -> Cursor | None:
        cursor = super().decode_cursor(request)
        if cursor and cursor.position is not None:
            # DRF passes the position to the query unchecked, where a malformed time is a server error.
            DateTimeField().run_validation(cursor.position)
        return cursor

    def get_paginated_response(self, data: object) -> Response:
        next_query = QueryDict(urlsplit(self.get_next_link() or "").query)
        return Response({"results": data, "nextCursor": next_query.get(self.cursor_query_param)})

    def get_paginated_response_schema(self, schema: object) -> dict[str, object]:
        return {
            "type": "object",
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
            "required": ["results", "nextCursor"],
        }
