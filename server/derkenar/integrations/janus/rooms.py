"""Room management. Each function opens its own session, so any server process can call it."""

from contextlib import closing
from uuid import UUID

from derkenar.config import get_settings
from derkenar.integrations.janus.errors import (
    NO_SUCH_FEED,
    NO_SUCH_ROOM,
    ROOM_EXISTS,
    suppress_janus_errors,
)
from derkenar.integrations.janus.session import JanusMessage, JanusSession, get_plugin_data

AUDIO_MID = "0"
VIDEO_MID = "1"

ROOM_OPTIONS = {
    "is_private": True,
    # Ties subscriptions to their participant, so that a kick also stops what they receive.
    "require_pvtid": True,
    "bitrate": 800_000,
    "bitrate_cap": True,
    "fir_freq": 10,
    "audiolevel_event": True,
    # Talking is an average level above -50 dBov over 50 packets, which is one second.
    "audio_active_packets": 50,
    "audio_level_average": 50,
}


def ensure_room(room_id: UUID, publisher_limit: int) -> None:
    """Create the room unless it exists. Janus keeps rooms in memory only."""
    if send_room_request(room_id, {"request": "exists"}).get("exists"):
        return
    body = {"request": "create", "admin_key": get_admin_key(), "publishers": publisher_limit}
    with suppress_janus_errors(ROOM_EXISTS):
        send_room_request(room_id, body | ROOM_OPTIONS)


def destroy_room(room_id: UUID) -> None:
    with suppress_janus_errors(NO_SUCH_ROOM):
        send_room_request(room_id, {"request": "destroy"})


def kick_feed(room_id: UUID, feed_id: UUID) -> None:
    with suppress_janus_errors(NO_SUCH_ROOM, NO_SUCH_FEED):
        send_room_request(room_id, {"request": "kick", "id": str(feed_id)})


def set_feed_muted(room_id: UUID, feed_id: UUID, is_muted: bool) -> None:
    """Stop or resume relaying the audio of `feed_id`. Publishing again clears the mute."""
    body = {"request": "moderate", "id": str(feed_id), "mid": AUDIO_MID, "mute": is_muted}
    with suppress_janus_errors(NO_SUCH_ROOM, NO_SUCH_FEED):
        send_room_request(room_id, body)


def send_room_request(room_id: UUID, body: JanusMessage) -> JanusMessage:
    room_fields = {"room": str(room_id), "secret": get_admin_key()}
    with closing(JanusSession()) as session:
        return get_plugin_data(session.send_message(session.attach_handle(), body | room_fields))


def get_admin_key() -> str:
    return get_settings().janus_admin_key.get_secret_value()
