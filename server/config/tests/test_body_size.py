import httpx
import pytest

from config.asgi import application
from config.body_size import MAX_BODY_BYTES
from config.tests.responses import get_error

pytestmark = pytest.mark.django_db


async def post_body(content, headers=None):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        return await client.post("http://testserver/unknown", content=content, headers=headers)


async def generate_endless_body():
    while True:
        yield bytes(1024 * 1024)


async def test_body_at_the_limit_reaches_django():
    assert get_error(await post_body(bytes(MAX_BODY_BYTES))) == (404, "not_found")


async def test_refuses_declared_size_before_the_body_arrives():
    response = await post_body(b"", headers={"Content-Length": str(MAX_BODY_BYTES + 1)})

    assert get_error(response) == (413, "request_too_large")


async def test_refuses_streamed_body_without_declared_size():
    assert get_error(await post_body(generate_endless_body())) == (413, "request_too_large")
