from functools import partial

import pytest

from derkenar.models.event import Event
from tests.factories.clubs import add_member
from tests.factories.events import publish_event
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows
from tests.support.notifications import list_notification_kinds


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"kind": "online"}, (True, None)),
        ({"kind": "meetup", "isOnline": True}, (False, "Moda")),
        ({"kind": "workshop"}, (False, "Moda")),
        ({"kind": "workshop", "isOnline": True}, (True, None)),
    ],
)
def test_event_has_either_a_room_or_a_location(club, owner_client, fields, expected):
    event = publish_event(owner_client, club, location="Moda", **fields).json

    assert (event["roomUrl"] is not None, event["location"]) == expected


def test_workshop_without_a_location_is_online(club, owner_client):
    assert publish_event(owner_client, club, kind="workshop").json["roomUrl"] is not None


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"title": " "}, "title"),
        ({"kind": "meetup"}, "location"),
        ({"capacity": 0}, "capacity"),
        ({"startsAt": "2100-01-01T10:00:00"}, "startsAt"),
        ({"startsAt": "2100-01-01T13:00:00+03:00", "endsAt": "2100-01-01T10:00:00Z"}, "endsAt"),
        ({"startsAt": "2020-01-01T10:00:00Z", "endsAt": "2020-01-01T11:00:00Z"}, "endsAt"),
    ],
)
def test_invalid_event_names_the_field(club, owner_client, fields, invalid_field):
    assert list(publish_event(owner_client, club, **fields).json["fields"]) == [invalid_field]


def test_member_cannot_create_an_event(club):
    assert get_error(publish_event(create_client(add_member(club)), club)) == (403, "forbidden")


def test_new_event_notifies_the_other_members(club, owner, owner_client):
    member = add_member(club)

    publish_event(owner_client, club)

    assert list_notification_kinds(member) == ["event_created"]
    assert list_notification_kinds(owner) == []


def test_concurrent_requests_with_one_idempotency_key_create_one_event(club, owner_client):
    body = {
        "title": "Meeting",
        "kind": "online",
        "startsAt": "2100-01-01T10:00:00Z",
        "endsAt": "2100-01-01T11:00:00Z",
    }
    post_event = partial(
        owner_client.post, f"/clubs/{club.id}/events", json=body, headers={"Idempotency-Key": "key"}
    )

    responses = run_concurrently([post_event] * 5)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Event) == 1
