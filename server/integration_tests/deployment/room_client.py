import json
from contextlib import suppress
from itertools import count, cycle, takewhile
from threading import Event
from uuid import uuid4

import httpx
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from accounts.tokens import issue_token
from dev.processes import HOST
from integration_tests.deployment.cluster import APP_TIMEOUT_SECONDS, create_http_client
from rooms.serializers import MAX_LOOKUP_MESSAGE_COUNT

MESSAGE_TEXT = "Confidential"
STEP_INTERVAL_SECONDS = 0.7


class RoomClient:
    """A member's device. It keeps sending messages, and follows the protocol in openapi.yaml."""

    def __init__(self, room, user, ports):
        self.room_id = str(room.id)
        self.token = issue_token(user)
        self.ports = ports
        self.stop_event = Event()
        self.is_composing = True
        self.unsent_client_id = str(uuid4())
        self.acknowledged_client_ids = []
        self.error_codes = set()
        self.message_by_sequence = {}
        self.last_pushed_sequence = 0

    def run(self):
        """Stay connected until stopped. Each reconnect uses the next web process, as a load balancer would."""
        for port in cycle(self.ports):
            if self.stop_event.wait(STEP_INTERVAL_SECONDS):
                return
            with (
                suppress(OSError, WebSocketException, httpx.HTTPError),
                create_http_client(port, self.token) as self.http_client,
                connect(
                    f"ws://{HOST}:{port}/ws", additional_headers={"Authorization": f"Bearer {self.token}"}, proxy=None
                ) as self.socket,
            ):
                while not self.stop_event.wait(STEP_INTERVAL_SECONDS):
                    self.send_unsent_message()
                    self.synchronize_room()

    def exchange_event(self, event):
        self.socket.send(json.dumps(event))
        while (reply := json.loads(self.socket.recv(APP_TIMEOUT_SECONDS)))["type"] == "message":
            self.store_messages([reply["message"]])
            self.last_pushed_sequence = max(self.last_pushed_sequence, reply["message"]["sequence"])
        if reply["type"] == "error":
            self.error_codes.add(reply["code"])
        return reply

    def send_unsent_message(self):
        event = {"type": "send", "roomId": self.room_id, "clientId": self.unsent_client_id, "text": MESSAGE_TEXT}
        if self.unsent_client_id and self.exchange_event(event)["type"] == "ack":
            self.acknowledged_client_ids.append(self.unsent_client_id)
            self.unsent_client_id = str(uuid4()) if self.is_composing else None

    def synchronize_room(self):
        for room in self.exchange_event({"type": "heartbeat"}).get("rooms", []):
            messages = self.get_contiguous_messages()
            if room["lastSequence"] > len(messages):
                query = {"after": messages[-1]["id"]} if messages else {"unread": True}
                response = self.http_client.get(f"/rooms/{self.room_id}/messages", params=query)
                self.store_messages(response.raise_for_status().json()["messages"])
            if pending_ids := self.get_pending_ids()[:MAX_LOOKUP_MESSAGE_COUNT]:
                response = self.http_client.post("/messages/lookup", json={"ids": pending_ids})
                self.store_messages(response.raise_for_status().json())

    def store_messages(self, messages):
        self.message_by_sequence.update({message["sequence"]: message for message in messages})

    def get_contiguous_messages(self):
        return list(takewhile(bool, map(self.message_by_sequence.get, count(1))))

    def get_pending_ids(self):
        messages = self.get_contiguous_messages()
        return [message["id"] for message in messages if message["translationStatus"] == "pending"]
