import json

from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope

from config.errors import ApiError, RequestTooLargeError

MAX_BODY_BYTES = 10 * 1024 * 1024


class BodySizeLimitMiddleware:
    """Refuses an oversized HTTP body as it arrives. Django's own limit does not count uploaded files."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
                check_body_size(received_bytes)
            return event

        try:
            check_body_size(int(dict(scope["headers"]).get(b"content-length", 0)))
            await self.application(scope, receive_within_limit, send)
        except RequestTooLargeError as error:
            await send_error(send, error)


def check_body_size(size_bytes: int) -> None:
    if size_bytes > MAX_BODY_BYTES:
        raise RequestTooLargeError(f"request body of {size_bytes} bytes exceeds {MAX_BODY_BYTES=}")


async def send_error(send: ASGISendCallable, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers, "trailers": False})
    await send({"type": "http.response.body", "body": json.dumps(error.build_body()).encode(), "more_body": False})
