import hypothesis
import pytest
import schemathesis
from schemathesis import checks

from config.environment import SERVER_DIRECTORY
from tests.account_data import create_account_data
from tests.example_requests import build_example_requests

pytestmark = pytest.mark.integration

SEED = 1
EXAMPLES_PER_OPERATION = 10
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
CONFIG = {
    "seed": SEED,
    "generation": {"with-security-parameters": False},
    "phases": {"coverage": {"unexpected-methods": []}},
}

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml", config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture
def account_data(cluster, settings):
    settings.MEDIA_ROOT = cluster.media_root
    with cluster.mail_server:
        yield create_account_data()


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLES_PER_OPERATION,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_matches_schema(case, cluster, account_data):
    # A generated id names no object, so it would never get past the 404.
    if case.path_parameters:
        path_parameters = build_example_requests(account_data)[case.operation.label].path_parameters
        case.path_parameters = {name: str(value) for name, value in path_parameters.items()}
    headers = {"Authorization": f"Bearer {account_data.token}", "X-Forwarded-Proto": "https"}

    case.call_and_validate(base_url=str(cluster.http_client.base_url), headers=headers, checks=CHECKS)
