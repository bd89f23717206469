"""Covers every operation of the URL table: a new one fails here until it has an example request."""

import pytest
from drf_spectacular.generators import SchemaGenerator

from accounts.tests.factories import UserFactory
from tests.account_data import PRIVATE_TEXT, create_account_data, dump_rows
from tests.example_requests import PUBLIC_OPERATIONS, build_example_requests

OPERATIONS = {
    f"{method.upper()} {path}"
    for path, methods in SchemaGenerator().get_schema(public=True)["paths"].items()
    for method in methods
}
PROTECTED_OPERATIONS = OPERATIONS - PUBLIC_OPERATIONS
# An unknown join code, an owner who leaves, and an operation that only describes the WebSocket.
OPERATIONS_REFUSED_TO_OWNER = {"POST /rooms/join", "POST /rooms/{room_id}/leave", "POST /ws"}


@pytest.fixture
def account_data(db):
    return create_account_data()


@pytest.fixture
def example(account_data, operation):
    return build_example_requests(account_data)[operation]


def send_example(client, operation, example):
    method, path = operation.split()
    send_request = getattr(client, method.lower())
    return send_request(path.format_map(example.path_parameters), example.body, format=example.body_format)


@pytest.mark.parametrize("is_anonymous", [True, False], ids=["anonymous", "other_user"])
@pytest.mark.parametrize("operation", sorted(PROTECTED_OPERATIONS))
def test_only_owner_reaches_object(anonymous_client, create_api_client, operation, example, is_anonymous):
    rows_before = dump_rows()
    client = anonymous_client if is_anonymous else create_api_client(UserFactory())

    response = send_example(client, operation, example)

    assert response.status_code == (401 if is_anonymous else example.other_user_status)
    assert PRIVATE_TEXT not in response.text
    assert dump_rows().items() >= rows_before.items()


@pytest.mark.parametrize("operation", sorted(PROTECTED_OPERATIONS - OPERATIONS_REFUSED_TO_OWNER))
def test_example_request_succeeds_for_owner(create_api_client, account_data, operation, example):
    response = send_example(create_api_client(account_data.user), operation, example)

    assert response.status_code in {200, 201, 204}
