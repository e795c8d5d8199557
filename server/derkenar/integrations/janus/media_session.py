"""One participant's publisher and subscriber in a Janus room."""

from typing import Literal, Protocol
from uuid import UUID

from derkenar.integrations.janus.errors import NO_SUCH_FEED, JanusError, suppress_janus_errors
from derkenar.integrations.janus.rooms import AUDIO_MID, VIDEO_MID
from derkenar.integrations.janus.session import JanusMessage, JanusSession, get_plugin_data

VideoQuality = Literal["low", "high"]
SUBSTREAMS: dict[VideoQuality, int] = {"low": 0, "high": 1}

# A feed id and the mid of one of its tracks.
Stream = tuple[str, str]


class MediaListener(Protocol):
    """Receives Janus's events on the session's reader thread, outside any app context."""

    def on_offer(self, sdp: str, feed_ids_by_mid: dict[str, str]) -> None: ...
    def on_feeds_changed(self) -> None: ...
    def on_talking_changed(self, feed_id: str, is_talking: bool) -> None: ...
    def on_closed(self) -> None: ...


class MediaSession:
    """Joins `room_id` as `feed_id`. A listener joins in the same way and never publishes."""

    def __init__(self, room_id: UUID, feed_id: UUID, listener: MediaListener) -> None:
        self._listener = listener
        self._join_request = {"request": "join", "room": str(room_id)}
        self._published_feed_ids: frozenset[str] = frozenset()
        self._subscribed_streams: set[Stream] | None = None
        self._session = JanusSession(self._handle_message, listener.on_closed)
        try:
            self._publisher_handle = self._session.attach_handle()
            self._subscriber_handle = self._session.attach_handle()
            body = self._join_request | {"ptype": "publisher", "id": str(feed_id)}
            response = self._session.send_message(self._publisher_handle, body)
        except JanusError:
            self.close()
            raise
        self._private_id = get_plugin_data(response)["private_id"]

    def publish(self, offer_sdp: str) -> str:
        """Start receiving the participant's media and return the SDP answer."""
        offer = {"type": "offer", "sdp": offer_sdp}
        response = self._session.send_message(self._publisher_handle, {"request": "publish"}, offer)
        return str(response["jsep"]["sdp"])

    def subscribe(self, video_feed_ids: set[str], quality: VideoQuality) -> None:
        """Receive the audio of every published feed and the video of `video_feed_ids`."""
        feed_ids = self._published_feed_ids
        streams = {(feed_id, AUDIO_MID) for feed_id in feed_ids}
        streams |= {(feed_id, VIDEO_MID) for feed_id in feed_ids & video_feed_ids}
        # If a feed has just left, its event is on the way and triggers another subscription.
        with suppress_janus_errors(NO_SUCH_FEED):
            self._update_streams(streams)
        if self._subscribed_streams:
            body = {"request": "configure", "substream": SUBSTREAMS[quality]}
            self._session.send_message(self._subscriber_handle, body)

    def accept_answer(self, answer_sdp: str) -> None:
        answer = {"type": "answer", "sdp": answer_sdp}
        self._session.send_message(self._subscriber_handle, {"request": "start"}, answer)

    def close(self) -> None:
        self._session.close()

    def _update_streams(self, streams: set[Stream]) -> None:
        previous_streams = self._subscribed_streams
        if streams == (previous_streams or set()):
            return
        body: JanusMessage
        if previous_streams is None:
            body = {**self._join_request, "ptype": "subscriber", "private_id": self._private_id}
            body["streams"] = serialize_streams(streams)
        else:
            body = {"request": "update"}
            if added_streams := streams - previous_streams:
                body["subscribe"] = serialize_streams(added_streams)
            if removed_streams := previous_streams - streams:
                body["unsubscribe"] = serialize_streams(removed_streams)
        self._session.send_message(self._subscriber_handle, body)
        self._subscribed_streams = streams

    def _handle_message(self, message: JanusMessage) -> None:
        data = get_plugin_data(message)
        kind = data.get("videoroom")
        if kind == "destroyed" or data.get("reason") == "kicked":
            self.close()
            self._listener.on_closed()
        elif kind in ("attached", "updated") and "jsep" in message:
            streams = [stream for stream in data["streams"] if "feed_id" in stream]
            feed_ids_by_mid = {stream["mid"]: stream["feed_id"] for stream in streams}
            self._listener.on_offer(message["jsep"]["sdp"], feed_ids_by_mid)
        elif kind in ("talking", "stopped-talking"):
            self._listener.on_talking_changed(data["id"], kind == "talking")
        elif publishers := data.get("publishers"):
            self._published_feed_ids |= {publisher["id"] for publisher in publishers}
            self._listener.on_feeds_changed()
        elif feed_id := data.get("unpublished") or data.get("leaving") or data.get("kicked"):
            self._published_feed_ids -= {feed_id}
            self._listener.on_feeds_changed()


def serialize_streams(streams: set[Stream]) -> list[JanusMessage]:
    return [{"feed": feed_id, "mid": mid} for feed_id, mid in sorted(streams)]
