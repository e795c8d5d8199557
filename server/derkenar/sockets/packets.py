from socketio.packet import Packet


class JsonPacket(Packet):  # type: ignore[misc]  # socketio has no type annotations.
    """The server sends no bytes. Searching a payload for them takes longer than encoding it."""

    uses_binary_events = False
