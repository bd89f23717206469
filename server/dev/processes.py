"""Runs the processes of a deployment on loopback, with the commands of docs/deployment.md."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from django.db import connection

from config.environment import SERVER_DIRECTORY

HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1
UVICORN_OPTIONS = "--lifespan off --no-access-log --ws-max-size 65536 --ws-per-message-deflate false"


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {WAIT_TIMEOUT_SECONDS=}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def build_database_url() -> str:
    """Return the URL of this process's current database, which a test run renames."""
    url = urlsplit(os.environ.get("DATABASE_URL", ""))
    return f"postgresql://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@dataclass
class Process:
    """A child process that can be killed and started again. As a context manager, it runs until the exit."""

    command: list[str]
    log_path: Path
    ready_text: str
    variables: Mapping[str, str] = field(default_factory=dict)
    port: int | None = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill()

    def start(self) -> None:
        environment = {**os.environ, "PYTHONUNBUFFERED": "1", **self.variables}
        with self.log_path.open("ab") as log:
            self.log_offset = log.tell()
            self.child = subprocess.Popen(self.command, cwd=SERVER_DIRECTORY, env=environment, stdout=log, stderr=log)

    def kill(self) -> None:
        self.child.kill()
        self.child.wait()

    def is_running(self) -> bool:
        return self.child.poll() is None

    def is_ready(self) -> bool:
        output = self.log_path.read_bytes()[self.log_offset :].decode(errors="replace")
        if not self.is_running():
            raise RuntimeError(f"{self.command} exited with code {self.child.returncode}:\n{output}")
        return self.ready_text in output


def create_redis_process(directory: Path) -> Process:
    port = find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", "", "--dir", str(directory)]
    return Process(command, directory / "redis.log", "Ready to accept connections", port=port)


def create_web_process(
    directory: Path, variables: Mapping[str, str], application: str = "config.asgi:application"
) -> Process:
    port = find_free_port()
    command = build_module_command(f"uvicorn {application} --host {HOST} --port {port} {UVICORN_OPTIONS}")
    return Process(command, directory / f"web-{port}.log", "Uvicorn running", variables, port)


def create_worker_process(directory: Path, variables: Mapping[str, str]) -> Process:
    command = build_module_command("celery -A config worker --pool threads --concurrency 8 --loglevel info")
    return Process(command, directory / "worker.log", " ready.", variables)


def create_scheduler_process(directory: Path, variables: Mapping[str, str]) -> Process:
    command = [*build_module_command("celery -A config beat --loglevel info"), f"--schedule={directory}/schedule"]
    return Process(command, directory / "scheduler.log", "beat: Starting", variables)


def build_module_command(command_line: str) -> list[str]:
    return [sys.executable, "-m", *command_line.split()]
