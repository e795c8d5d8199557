from datetime import timedelta
from functools import partial

import pytest

from derkenar.models.event import EventState
from tests.factories.clubs import add_member
from tests.factories.events import add_attendee, add_waitlist_entry, create_event
from tests.factories.users import create_suspended_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.clubs import get_event, send_rsvp
from tests.support.database import reload_row
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def full_event(club, user):
    """`user` is its only attendee."""
    event = create_event(club, capacity=1)
    add_attendee(event, add_member(club, user))
    return event


def add_waiting_member(club, event):
    member = add_member(club)
    create_client(member).put(f"/events/{event.id}/waitlist")
    return member


def test_rsvp_returns_409_when_event_is_full(full_event, owner_client):
    response = send_rsvp(owner_client, full_event)

    assert (response.status_code, response.json["message"]) == (409, "Event full")


def test_twenty_concurrent_rsvps_with_capacity_one_give_one_success(club):
    event = create_event(club, capacity=1)
    clients = [create_client(add_member(club)) for _ in range(20)]
    path = f"/events/{event.id}/rsvp"

    responses = run_concurrently(
        [partial(client.put, path, json={"answer": "going"}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert reload_row(event).going_count == 1


def test_repeating_going_changes_nothing(full_event, client):
    assert send_rsvp(client, full_event).json["goingCount"] == 1


def test_attendee_withdraws_from_a_full_event(full_event, client):
    assert send_rsvp(client, full_event, "not_going").json["goingCount"] == 0


def test_declining_without_an_rsvp_keeps_the_going_count(full_event, owner_client):
    assert send_rsvp(owner_client, full_event, "not_going").json["goingCount"] == 1


def test_non_member_cannot_rsvp(club, client):
    assert get_error(send_rsvp(client, create_event(club))) == (403, "members_only")


def test_suspended_member_cannot_rsvp(club):
    client = create_client(add_member(club, create_suspended_user()))

    assert get_error(send_rsvp(client, create_event(club))) == (403, "account_suspended")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"state": EventState.CANCELLED}, "event_cancelled"),
        ({"starts_in": timedelta(days=-1)}, "event_ended"),
    ],
)
def test_rsvp_needs_an_upcoming_event(club, owner_client, fields, expected_code):
    assert get_error(send_rsvp(owner_client, create_event(club, **fields))) == (409, expected_code)


def test_withdrawal_promotes_the_first_waitlist_entry(club, full_event, client):
    first, second = (add_waiting_member(club, full_event) for _ in range(2))

    send_rsvp(client, full_event, "not_going")

    assert get_event(full_event, first)["answer"] == "going"
    assert get_event(full_event, second)["waitlistPosition"] == 1


def test_promoted_member_is_notified(club, full_event, client):
    member = add_waiting_member(club, full_event)

    send_rsvp(client, full_event, "not_going")

    assert list_notification_kinds(member) == ["waitlist_promoted"]


def test_joining_the_waitlist_again_keeps_the_position(club, full_event):
    first, _ = (add_waiting_member(club, full_event) for _ in range(2))

    event = create_client(first).put(f"/events/{full_event.id}/waitlist").json

    assert (event["waitlistPosition"], event["waitlistCount"]) == (1, 2)


def test_joining_the_waitlist_below_capacity_answers_going(club, owner_client):
    event = create_event(club, capacity=1)

    assert owner_client.put(f"/events/{event.id}/waitlist").json["answer"] == "going"


def test_attendee_who_joins_the_waitlist_keeps_the_rsvp(full_event, client):
    event = client.put(f"/events/{full_event.id}/waitlist").json

    assert (event["answer"], event["waitlistPosition"]) == ("going", None)


@pytest.mark.parametrize(
    "path", ["/events/{event.id}/waitlist", "/clubs/{event.club_id}/membership"]
)
def test_member_who_left_the_waitlist_or_club_is_not_promoted(club, full_event, client, path):
    create_client(add_waiting_member(club, full_event)).delete(path.format(event=full_event))

    assert send_rsvp(client, full_event, "not_going").json["goingCount"] == 0


def test_promotion_skips_a_suspended_member(club, full_event, client):
    add_waitlist_entry(full_event, add_member(club, create_suspended_user()))
    second = add_waiting_member(club, full_event)

    send_rsvp(client, full_event, "not_going")

    assert get_event(full_event, second)["answer"] == "going"


@pytest.mark.parametrize(("capacity", "expected_count"), [(2, 2), (None, 3)])
def test_raised_capacity_promotes_waiting_members(
    club, full_event, owner_client, capacity, expected_count
):
    for _ in range(2):
        add_waiting_member(club, full_event)

    event = owner_client.patch(f"/events/{full_event.id}", json={"capacity": capacity}).json

    assert event["goingCount"] == expected_count


def test_leaving_the_club_promotes_a_waiting_member(club, full_event, client):
    member = add_waiting_member(club, full_event)

    client.delete(f"/clubs/{club.id}/membership")

    assert get_event(full_event, member)["answer"] == "going"


def test_removal_from_the_club_deletes_the_rsvp(club, full_event, user, owner_client):
    owner_client.delete(f"/clubs/{club.id}/members/{user.id}")

    assert reload_row(full_event).going_count == 0


def test_leaving_the_club_keeps_past_attendance(club, client, user):
    event = create_event(club, timedelta(days=-1))
    add_attendee(event, add_member(club, user))

    client.delete(f"/clubs/{club.id}/membership")

    assert reload_row(event).going_count == 1
