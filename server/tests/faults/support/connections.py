from contextlib import closing, contextmanager
from http.client import HTTPConnection

from engineio import packet as engine_packet

from tests.support.processes import REQUEST_TIMEOUT_SECONDS


@contextmanager
def start_slow_request(server, operation, token, content_type, content_length):
    """Send only the headers, and yield the connection on which the body can follow."""
    with closing(HTTPConnection(server.address, timeout=REQUEST_TIMEOUT_SECONDS)) as connection:
        connection.putrequest(*operation.split())
        connection.putheader("Authorization", f"Bearer {token}")
        connection.putheader("Content-Type", content_type)
        connection.putheader("Content-Length", content_length)
        connection.endheaders()
        yield connection


def wait_for_transport_close(socket):
    """Read until Engine.IO's close packet, after which a Socket.IO client reconnects."""
    while (frame := socket.connection.recv()) != str(engine_packet.CLOSE):
        assert frame != str(engine_packet.PING), "The transport stayed open for a ping interval"
    socket.close()
