from unittest.mock import patch

import pytest
from django.db import OperationalError, connection


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
def test_healthy_server_passes_check_without_token(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 200


@pytest.mark.parametrize(("path", "expected_status"), [("/health/live", 200), ("/health/ready", 503)])
def test_unreachable_database_fails_only_readiness(anonymous_client, path, expected_status):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = anonymous_client.get(path)

    assert response.status_code == expected_status
