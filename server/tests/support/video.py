from contextvars import Context
from datetime import timedelta

from flask.globals import app_ctx
from flask_socketio.test_client import SocketIOTestClient

from derkenar.extensions import socketio
from derkenar.integrations.video_events import VIDEO_NAMESPACE
from tests.factories.events import create_event
from tests.support.clients import create_client


class VideoSocket(SocketIOTestClient):
    def call(self, event, **payload):
        return Context().run(self.emit, event, payload, callback=True, namespace=VIDEO_NAMESPACE)

    def get_error_code(self, event, **payload):
        return self.call(event, **payload).get("error", {}).get("code")

    def get_participants(self):
        """Return the last roster that the server sent, by user id."""
        packets = self.get_received(VIDEO_NAMESPACE)
        rosters = [packet["args"][0] for packet in packets if packet["name"] == "call:roster"]
        return {item["user"]["id"]: item for item in rosters[-1]["participants"]}

    def close(self):
        Context().run(self.disconnect, VIDEO_NAMESPACE)


def create_started_event(club, **overrides):
    return create_event(club, starts_in=timedelta(), **overrides)


def request_ticket(user, event):
    return create_client(user).post(f"/events/{event.id}/video-tickets")


def redeem_ticket(ticket):
    auth = {"ticket": ticket}
    return Context().run(VideoSocket, app_ctx.app, socketio, VIDEO_NAMESPACE, auth=auth)


def connect_to_room(user, event):
    return redeem_ticket(request_ticket(user, event).json["ticket"])


def join_call(user, event):
    socket = connect_to_room(user, event)
    assert socket.get_error_code("call:join") is None
    return socket
