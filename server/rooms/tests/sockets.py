import json

from asgiref.testing import ApplicationCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 20


class RoomSocket(ApplicationCommunicator):
    """Channels' own communicator disables close_old_connections, which exhausts the connection pool."""

    def __init__(self, raw_token):
        headers = [(b"authorization", f"Bearer {raw_token}".encode())]
        super().__init__(application, {"type": "websocket", "path": "/ws", "headers": headers})
        self.raw_token = raw_token

    async def connect(self):
        await self.send_input({"type": "websocket.connect"})
        assert (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] == "websocket.accept"

    async def disconnect(self):
        await self.send_input({"type": "websocket.disconnect", "code": 1000})
        await self.wait(RECEIVE_TIMEOUT_SECONDS)

    async def send_event(self, event):
        await self.send_input({"type": "websocket.receive", "text": json.dumps(event)})

    async def receive_event(self):
        return json.loads((await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["text"])

    async def receive_reply(self):
        """Return the next reply to a client event, skipping pushes."""
        while True:
            event = await self.receive_event()
            if event["type"] in {"ack", "heartbeat_ack", "error"}:
                return event

    async def receive_pushes(self):
        events = []
        while not await self.receive_nothing():
            events.append(await self.receive_event())
        return events

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]

    async def exchange_heartbeat(self):
        await self.send_event({"type": "heartbeat"})
        return await self.receive_reply()

    async def send_text(self, room, text, client_id="client-1"):
        await self.send_event({"type": "send", "roomId": str(room.id), "clientId": client_id, "text": text})
        return await self.receive_reply()
