"""HTTP access to the self-hosted model servers."""

import time
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from engine.errors import EngineUnavailableError, InvalidModelOutputError

Body = TypeVar("Body", bound=BaseModel)

# Any other error status, such as 404 for a model that is not installed yet, can clear later.
REJECTED_INPUT_STATUSES = {
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    HTTPStatus.UNPROCESSABLE_ENTITY,
}


def create_client(base_url: str) -> httpx.Client:
    """Create a keep-alive client for `base_url`, which may end in /v1."""
    # trust_env=False stops HTTP_PROXY from routing user text through another host.
    return httpx.Client(base_url=base_url.rstrip("/").removesuffix("/v1"), trust_env=False)


def get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise EngineUnavailableError(f"deadline passed {-remaining_seconds:.1f}s ago")
    return remaining_seconds


def send_request(client: httpx.Client, request: httpx.Request, body_type: type[Body]) -> Body:
    path = request.url.path
    try:
        response = client.send(request)
    except httpx.RequestError as error:
        raise EngineUnavailableError(f"{path} failed with {type(error).__name__}") from error
    if response.status_code in REJECTED_INPUT_STATUSES:
        raise InvalidModelOutputError(f"{path} returned status {response.status_code}")
    if not response.is_success:
        raise EngineUnavailableError(f"{path} returned status {response.status_code}")
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError:
        # The cause is dropped because it quotes the body, which can contain user text.
        raise EngineUnavailableError(f"{path} returned no {body_type.__name__}") from None
