import re

import pytest

from dev.processes import wait_until
from integration_tests.deployment.room_client import MESSAGE_TEXT

pytestmark = pytest.mark.integration


@pytest.mark.parametrize(("fault", "expected_warning"), [("status_500", "status 500"), ("invalid_output", "failed:")])
def test_logs_hold_no_message_text_code_or_token(cluster, chat, fault, expected_warning):
    token = cluster.sign_in().json()["token"]
    cluster.set_model_fault(fault)
    wait_until(lambda: expected_warning in cluster.worker.log_path.read_text())

    logs = cluster.read_logs()

    secrets = [MESSAGE_TEXT, cluster.mail_server.last_code, token, *(client.token for client in chat.clients)]
    assert set(re.findall(r"[\w-]+", logs.lower())).isdisjoint(map(str.lower, secrets))
