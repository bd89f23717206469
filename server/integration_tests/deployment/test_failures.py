import pytest
from django.db.models import F

from dev.processes import wait_until
from integration_tests.deployment.cluster import create_http_client, refuse_database_connections
from rooms.tasks import CLAIM_DURATION, select_pending_translations

pytestmark = pytest.mark.integration


@pytest.fixture
def member_http_client(cluster, chat):
    return create_http_client(cluster.web_processes[0].port, chat.clients[0].token)


def expire_translation_claims():
    """Stands in for the CLAIM_DURATION that passes before an interrupted translation is repeated."""
    select_pending_translations().update(claimable_at=F("claimable_at") - CLAIM_DURATION)


def test_clients_resume_after_web_process_is_killed(cluster, chat):
    cluster.web_processes[0].kill()

    chat.assert_nothing_is_lost()


def test_translation_completes_after_worker_is_killed(cluster, chat):
    cluster.set_model_fault("hang")

    cluster.worker.kill()
    expire_translation_claims()
    cluster.recover()

    chat.assert_nothing_is_lost()


def test_sends_commit_and_pushes_resume_when_redis_restarts_empty(cluster, chat):
    cluster.redis.kill()
    chat.wait_for_new_messages()
    outage_sequence = len(chat.get_acknowledged_client_ids())

    cluster.recover()

    chat.wait_for_all_clients(lambda client: client.last_pushed_sequence > outage_sequence)
    chat.assert_nothing_is_lost()


@pytest.mark.parametrize("fault", ["hang", "status_500"])
def test_model_server_failure_delays_only_translations(cluster, chat, member_http_client, fault):
    cluster.set_model_fault(fault)

    chat.wait_for_new_messages()
    responses = [cluster.sign_in(), member_http_client.get("/rooms")]
    cluster.recover()

    assert [response.status_code for response in responses] == [200, 200]
    chat.assert_nothing_is_lost()


def test_requests_fail_cleanly_then_recover_when_database_connections_drop(cluster, chat, member_http_client):
    with refuse_database_connections():
        response = member_http_client.get("/rooms")
        chat.wait_for_all_clients(lambda client: client.error_codes == {"service_unavailable"})

    wait_until(lambda: cluster.http_client.get("/health/ready").is_success)
    expire_translation_claims()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    chat.assert_nothing_is_lost()


def test_user_is_told_that_code_was_not_sent_when_smtp_is_down(cluster, chat):
    response = cluster.request_code("sanne@example.com")

    assert response.json()["code"] == "email_not_sent"
    chat.assert_nothing_is_lost()
