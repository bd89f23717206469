from channels.testing import WebsocketCommunicator

from dev.subprotocol_token import SubprotocolTokenMiddleware


async def echo_authorization(scope, receive, send):
    await receive()
    await send({"type": "websocket.accept"})
    await send({"type": "websocket.send", "bytes": dict(scope["headers"])[b"authorization"]})


def create_socket(**options):
    return WebsocketCommunicator(SubprotocolTokenMiddleware(echo_authorization), "/ws", **options)


async def test_turns_subprotocols_into_the_bearer_header():
    socket = create_socket(subprotocols=["bearer", "token"])

    await socket.connect()

    assert await socket.receive_from() == b"Bearer token"


async def test_selects_the_bearer_subprotocol():
    assert await create_socket(subprotocols=["bearer", "token"]).connect() == (True, "bearer")


async def test_selects_no_subprotocol_for_a_phone():
    assert await create_socket(headers=[(b"authorization", b"Bearer token")]).connect() == (True, None)
