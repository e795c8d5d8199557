from itertools import count
from socket import create_connection

import websocket
from engineio import packet as engine_packet
from socketio import packet

RECEIVE_TIMEOUT_SECONDS = 30


class NetworkSocket:
    """A Socket.IO client on a real WebSocket, with the interface of `SocketClient`.

    python-socketio's client handles each event in a new thread, which hides their arrival order.
    """

    def __init__(self, address, token):
        host, port = address.split(":")
        self.connection = websocket.create_connection(
            f"ws://{address}/socket.io/?EIO=4&transport=websocket",
            socket=create_connection((host, port), RECEIVE_TIMEOUT_SECONDS),
            skip_utf8_validation=True,
        )
        self.packet_ids = count(1)
        self.events = []
        self.connection.recv()
        self.send_packet(packet.Packet(packet.CONNECT, {"token": token}))
        if (response := self.receive_packet()).packet_type != packet.CONNECT:
            self.close()
            raise ConnectionRefusedError(response.data["message"])

    def close(self):
        self.connection.shutdown()

    def send_packet(self, outgoing):
        self.connection.send(f"{engine_packet.MESSAGE}{outgoing.encode()}")

    def receive_packet(self):
        while (incoming := self.receive_frame()) is None:
            continue
        return incoming

    def receive_frame(self):
        """Return the packet in the next frame, or None after answering a ping."""
        if (frame := self.connection.recv()) == str(engine_packet.PING):
            self.connection.send(str(engine_packet.PONG))
            return None
        incoming = packet.Packet(encoded_packet=frame[1:])
        if incoming.packet_type == packet.EVENT:
            self.events.append(incoming.data)
        return incoming

    def emit(self, event, payload):
        """Send `event` without waiting, and return the id of its acknowledgement."""
        packet_id = next(self.packet_ids)
        self.send_packet(packet.Packet(packet.EVENT, [event, payload], id=packet_id))
        return packet_id

    def call(self, event, payload):
        packet_id = self.emit(event, payload)
        while (incoming := self.receive_packet()).id != packet_id:
            continue
        return incoming.data[0]

    def get_payloads(self, event):
        """Return the payloads of `event` that have been read from the connection."""
        return [payload for name, payload in self.events if name == event]

    def wait_for_payloads(self, event, payload_count):
        while len(self.get_payloads(event)) < payload_count:
            self.receive_packet()
        return self.get_payloads(event)
