"""No payload of any socket event gets a server error."""

import json
from contextlib import closing
from contextvars import Context

import pytest

from derkenar.integrations.video_events import VIDEO_NAMESPACE
from tests.factories.clubs import create_club
from tests.factories.users import create_user
from tests.permissions.route_requests import OPENAPI
from tests.support.chat import ChatClient
from tests.support.clients import connect_socket
from tests.support.janus import FakeJanus
from tests.support.robustness import EXTREME_JSON_VALUES, build_extreme_bodies, list_field_names
from tests.support.video import create_started_event, join_call, redeem_ticket

CHAT_EVENTS = OPENAPI["components"]["schemas"]["ClientEvents"]["properties"]
VIDEO_EVENTS = OPENAPI["components"]["schemas"]["VideoClientEvents"]["properties"]
SERVER_ERROR_CODES = ("internal_error", "service_unavailable")


def build_extreme_payloads(schema, valid_values):
    field_names = list_field_names(schema)
    valid_payload = {name: valid_values[name] for name in field_names if name in valid_values}
    return [
        *map(json.loads, build_extreme_bodies(valid_payload, field_names)),
        *(valid_payload | {name: b"\0\xff"} for name in field_names),
    ]


def get_error_code(acknowledgement):
    return acknowledgement.get("error", {}).get("code")


@pytest.mark.parametrize("event", CHAT_EVENTS)
def test_chat_event_gets_no_server_error(event):
    owner = create_user()
    client = ChatClient(owner, create_club(owner))
    valid_values = {
        "channel": client.channel,
        "messageId": client.send_message()["id"],
        "text": "Merhaba",
        "sequence": 1,
        "kind": None,
        "isPinned": True,
        "isSpoiler": True,
    }

    for payload in build_extreme_payloads(CHAT_EVENTS[event], valid_values):
        assert get_error_code(client.socket.call(event, payload)) not in SERVER_ERROR_CODES, payload


@pytest.mark.parametrize("event", VIDEO_EVENTS)
def test_video_event_gets_no_server_error(event, monkeypatch):
    monkeypatch.setattr("derkenar.integrations.janus.session.open_websocket", FakeJanus().connect)
    owner = create_user()
    socket = join_call(owner, create_started_event(create_club(owner)))
    valid_values = {"userId": str(owner.id), "isMuted": True, "videoFeedIds": [], "quality": "low"}

    with closing(socket):
        for payload in build_extreme_payloads(VIDEO_EVENTS[event], valid_values):
            acknowledgement = Context().run(
                socket.emit, event, payload, callback=True, namespace=VIDEO_NAMESPACE
            )
            assert get_error_code(acknowledgement) not in SERVER_ERROR_CODES, payload


def test_extreme_credentials_are_refused_without_a_server_error(caplog):
    for credential in filter(None, map(json.loads, EXTREME_JSON_VALUES)):
        assert not connect_socket(token=credential).is_connected()
        assert not redeem_ticket(credential).is_connected(VIDEO_NAMESPACE)

    assert caplog.text == ""
