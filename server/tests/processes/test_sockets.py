import json
from contextlib import suppress

import pytest
from simple_websocket import Client, ConnectionClosed
from simple_websocket import ConnectionError as HandshakeError

from tests.helpers import wait_until
from tests.processes.conftest import SOCKET_LIMIT

# Packet prefixes of the Engine.IO and Socket.IO protocols.
CONNECT_PREFIX = "40"
EVENT_PREFIX = "42"


@pytest.fixture
def open_socket(deployment):
    """Return a function that gives a WebSocket, or None when the server refuses it."""
    url = f"{deployment.api_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    sockets = []

    def connect():
        with suppress(HandshakeError):
            sockets.append(Client.connect(url))
            return sockets[-1]

    yield connect
    for socket in sockets:
        with suppress(ConnectionClosed):
            socket.close()


def receive_status(socket):
    packet = socket.receive(timeout=1)
    if packet and packet.startswith(EVENT_PREFIX):
        _event_name, job = json.loads(packet.removeprefix(EVENT_PREFIX))
        return job["status"]
    return None


def test_result_from_worker_process_arrives_on_websocket(deployment, open_socket):
    job_id = deployment.start_blocked_search()
    socket = wait_until(open_socket)
    socket.send(CONNECT_PREFIX + json.dumps({"jobId": job_id}))
    wait_until(lambda: receive_status(socket) == "searching")

    deployment.unblock_search(job_id)

    assert wait_until(lambda: receive_status(socket) == "done")


def test_socket_beyond_limit_is_refused(open_socket):
    for _ in range(SOCKET_LIMIT):
        wait_until(open_socket)

    assert open_socket() is None


def test_closed_socket_frees_its_slot(open_socket):
    sockets = [wait_until(open_socket) for _ in range(SOCKET_LIMIT)]

    sockets[0].close()

    assert wait_until(open_socket)


def test_polling_works_while_every_socket_is_in_use(deployment, open_socket):
    for _ in range(SOCKET_LIMIT):
        wait_until(open_socket)

    assert deployment.wait_for_final_status(deployment.submit_search()) == "done"
