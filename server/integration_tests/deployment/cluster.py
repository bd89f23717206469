from contextlib import contextmanager
from uuid import uuid4

import httpx
import psycopg
from django.db import connection
from psycopg.sql import SQL, Identifier

from dev import processes
from dev.processes import HOST, wait_until
from integration_tests.deployment.mail_server import MailServer
from integration_tests.deployment.model_server import ModelServer

APP_TIMEOUT_SECONDS = 15


def create_http_client(port, token=None):
    """Create a client that reaches a web process as the TLS proxy does, with the app's timeout."""
    headers = {"X-Forwarded-Proto": "https", "Connection": "close"}
    if token:
        headers["Authorization"] = f"Bearer {token}"
    return httpx.Client(base_url=f"http://{HOST}:{port}", headers=headers, timeout=APP_TIMEOUT_SECONDS, trust_env=False)


class Cluster:
    """Two web processes, a worker, a scheduler and Redis, under the production settings on the test database."""

    def __init__(self, directory):
        self.model_server = ModelServer()
        self.mail_server = MailServer()
        self.media_root = directory / "media"
        self.redis = processes.create_redis_process(directory)
        variables = {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DATABASE_URL": processes.build_database_url(),
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}",
            "LLM_BASE_URL": f"http://{HOST}:{self.model_server.server_port}",
            "EMAIL_URL": f"smtp://{HOST}:{self.mail_server.port}",
            "MEDIA_ROOT": str(self.media_root),
        }
        self.web_processes = [processes.create_web_process(directory, variables) for _ in range(2)]
        self.worker = processes.create_worker_process(directory, variables)
        scheduler = processes.create_scheduler_process(directory, variables)
        self.processes = [self.redis, *self.web_processes, self.worker, scheduler]
        self.http_client = create_http_client(self.web_processes[0].port)

    def recover(self):
        """Clear the model server's fault, start each killed process again, and wait until all are ready."""
        self.model_server.fault = None
        self.model_server.faulty_request_count = 0
        for process in self.processes:
            if not process.is_running():
                process.start()
            wait_until(process.is_ready)

    def set_model_fault(self, fault):
        """Return once a translation has run into `fault`."""
        self.model_server.fault = fault
        wait_until(lambda: self.model_server.faulty_request_count)

    def request_code(self, email):
        return self.http_client.post("/auth/request-code", json={"email": email, "language": "en"})

    def sign_in(self):
        email = f"{uuid4()}@example.com"
        with self.mail_server:
            self.request_code(email).raise_for_status()
        return self.http_client.post("/auth/verify", json={"email": email, "code": self.mail_server.last_code})

    def read_logs(self):
        return "".join(process.log_path.read_text() for process in self.processes)


@contextmanager
def refuse_database_connections():
    """Drop the test database's connections, and refuse new ones inside the block."""
    name = connection.settings_dict["NAME"]
    connection.close()
    connection.close_pool()
    allow_connections = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with psycopg.connect(**{**connection.get_connection_params(), "dbname": "postgres"}, autocommit=True) as server:
        server.execute(allow_connections.format(Identifier(name), False))
        try:
            server.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s AND usename = current_user",
                [name],
            )
            yield
        finally:
            server.execute(allow_connections.format(Identifier(name), True))
