import asyncio
from collections.abc import Mapping
from typing import Any

from asgiref.typing import ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable
from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from config.errors import NotAuthenticatedError
from rooms.event_handlers import authenticate_token, handle_frame
from rooms.models import Membership
from rooms.push import RoomPush, TokensRevokedPush, get_user_group

CLOSE_CODE_NOT_AUTHENTICATED = 4401
CLOSE_CODE_IDLE = 4408
# Each frame checks the token, so this also bounds the life of a socket whose revocation push was lost.
IDLE_TIMEOUT_SECONDS = 90


def get_bearer_token(headers: Mapping[bytes, bytes]) -> str:
    scheme, _, raw_token = headers.get(b"authorization", b"").decode("latin-1").partition(" ")
    return raw_token if scheme.lower() == "bearer" else ""


class RoomConsumer(AsyncWebsocketConsumer):
    """One device's socket, for all of its user's rooms."""

    def __init__(self) -> None:
        super().__init__()
        self.user_group: str | None = None
        # Pushes from different processes can overtake each other, so an event can arrive after the removal.
        self.former_room_ids: set[str] = set()

    async def __call__(self, scope: Any, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        async def receive_with_timeout() -> ASGIReceiveEvent:
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                return await receive()

        try:
            await super().__call__(scope, receive_with_timeout, send)
        except TimeoutError:
            await self.close(CLOSE_CODE_IDLE)
        except NotAuthenticatedError:
            await self.close(CLOSE_CODE_NOT_AUTHENTICATED)
        finally:
            if self.user_group:
                await self.channel_layer.group_discard(self.user_group, self.channel_name)

    async def dispatch(self, message: dict[str, object]) -> None:
        # The base class first waits for one shared thread to close database connections, which no handler uses.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        # A client cannot read the status of a refused handshake, so a bad token is reported by a close code.
        await self.accept()
        self.raw_token = get_bearer_token(dict(self.scope["headers"]))
        self.token = await database_sync_to_async(authenticate_token, thread_sensitive=False)(self.raw_token)
        self.user_group = get_user_group(self.token.user_id)
        await self.channel_layer.group_add(self.user_group, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        reply = await database_sync_to_async(handle_frame, thread_sensitive=False)(text_data or "", self.raw_token)
        await self.send(reply)

    async def forward_event(self, push: RoomPush) -> None:
        room_id = push["room_id"]
        if room_id in self.former_room_ids:
            new_membership = Membership.objects.filter(room_id=room_id, user_id=self.token.user_id)
            if not await database_sync_to_async(new_membership.exists, thread_sensitive=False)():
                return
            self.former_room_ids.remove(room_id)
        await self.send(push["frame"])

    async def end_membership(self, push: RoomPush) -> None:
        self.former_room_ids.add(push["room_id"])
        await self.send(push["frame"])

    async def close_if_revoked(self, push: TokensRevokedPush) -> None:
        if str(self.token.id) in push["token_ids"]:
            raise NotAuthenticatedError(f"token_id={self.token.id} was revoked")
