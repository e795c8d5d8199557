"""Socket.IO delivery to video room pages."""

from dataclasses import dataclass

from derkenar.extensions import socketio
from derkenar.integrations.realtime import emit_to_rooms
from derkenar.schemas.base import ResponseModel
from derkenar.schemas.video import CallRosterSchema, MediaOfferSchema, SpeakerChangeSchema

VIDEO_NAMESPACE = "/video"


def emit_roster(socket_ids: list[str], roster: CallRosterSchema) -> None:
    emit_to_rooms(socket_ids, "call:roster", roster, VIDEO_NAMESPACE)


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
