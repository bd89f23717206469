from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, ASGISendEvent, Scope

SUBPROTOCOL = "bearer"


class SubprotocolTokenMiddleware:
    """Turns the WebSocket subprotocols ["bearer", TOKEN] into the Authorization header that a browser cannot send."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        if scope["type"] != "websocket" or SUBPROTOCOL not in scope["subprotocols"]:
            await self.application(scope, receive, send)
            return

        async def send_with_subprotocol(event: ASGISendEvent) -> None:
            # A browser closes the connection unless the server selects one of the offered subprotocols.
            if event["type"] == "websocket.accept":
                event["subprotocol"] = SUBPROTOCOL
            await send(event)

        *_, token = scope["subprotocols"]
        scope = scope.copy()
        scope["headers"] = [*scope["headers"], (b"authorization", f"Bearer {token}".encode())]
        await self.application(scope, receive, send_with_subprotocol)
