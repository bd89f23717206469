from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from threading import Thread

import pytest

from integration_tests.deployment.chat import Chat
from integration_tests.deployment.cluster import Cluster
from integration_tests.deployment.room_client import RoomClient
from rooms.tests.factories import RoomFactory, create_member


@pytest.fixture(scope="package")
def shared_cluster(django_db_setup, tmp_path_factory):
    cluster = Cluster(tmp_path_factory.mktemp("cluster"))
    with cluster.model_server, ExitStack() as stack:
        Thread(target=cluster.model_server.serve_forever).start()
        stack.callback(cluster.model_server.shutdown)
        for process in cluster.processes:
            stack.enter_context(process)
        yield cluster


@pytest.fixture
def cluster(shared_cluster, transactional_db):
    shared_cluster.recover()
    return shared_cluster


@pytest.fixture
def chat(cluster):
    """A room in which messages flow, with an English and a Polish member on each web process."""
    room = RoomFactory()
    ports = [process.port for process in cluster.web_processes]
    clients = [
        RoomClient(room, create_member(room, language), port_order)
        for language in ("en", "pl")
        for port_order in (ports, ports[::-1])
    ]
    chat = Chat(clients)
    with ThreadPoolExecutor(len(clients)) as executor, ExitStack() as stack:
        for client in clients:
            stack.callback(executor.submit(client.run).result)
            stack.callback(client.stop_event.set)
        chat.wait_for_new_messages()
        yield chat
