"""Socket.IO delivery to video room pages."""

from collections.abc import Collection
from dataclasses import dataclass

from derkenar.database import run_after_commit
from derkenar.extensions import socketio
from derkenar.schemas.base import ResponseModel
from derkenar.schemas.video import CallRosterSchema, MediaOfferSchema, SpeakerChangeSchema

VIDEO_NAMESPACE = "/video"


def emit_roster(socket_ids: Collection[str], roster: CallRosterSchema) -> None:
    """Send `roster` through every server process once the transaction commits."""
    # Socket.IO treats an empty list of rooms as a broadcast to everyone.
    if not socket_ids:
        return
    data = roster.model_dump(mode="json")
    run_after_commit(
        lambda: socketio.emit("call:roster", data, to=list(socket_ids), namespace=VIDEO_NAMESPACE)
    )


@dataclass(frozen=True)
class SocketMediaListener:
    """Forwards a participant's Janus events to their socket, which is in this process."""

    socket_id: str

    def on_offer(self, sdp: str, feed_ids_by_mid: dict[str, str]) -> None:
        self._emit("media:offer", MediaOfferSchema(sdp=sdp, feed_ids_by_mid=feed_ids_by_mid))

    def on_feeds_changed(self) -> None:
        self._emit("media:feeds")

    def on_talking_changed(self, feed_id: str, is_talking: bool) -> None:
        self._emit("media:speaker", SpeakerChangeSchema(feed_id=feed_id, is_talking=is_talking))

    def on_closed(self) -> None:
        self._emit("media:closed")

    def _emit(self, event: str, payload: ResponseModel | None = None) -> None:
        data = payload.model_dump(mode="json") if payload else None
        socketio.emit(event, data, to=self.socket_id, namespace=VIDEO_NAMESPACE, ignore_queue=True)
