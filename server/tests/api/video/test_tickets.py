from datetime import timedelta

import pytest

from derkenar.integrations.video_events import VIDEO_NAMESPACE
from derkenar.models.club import MembershipRole
from derkenar.models.event import EventKind, EventState, Rsvp, RsvpAnswer
from derkenar.utils.clock import get_current_time
from tests.factories.clubs import add_member, create_club
from tests.factories.events import create_event
from tests.factories.rows import save_row
from tests.factories.users import create_suspended_user, create_user
from tests.support.clients import get_error
from tests.support.mail import find_free_port
from tests.support.video import connect_to_room, create_started_event, redeem_ticket, request_ticket


@pytest.mark.parametrize(
    ("time_since_start", "expected_status", "expected_code"),
    [
        (timedelta(minutes=-15, seconds=-1), 403, "video_not_open"),
        (timedelta(minutes=-15), 201, None),
        (timedelta(hours=2, seconds=-1), 201, None),
        (timedelta(hours=2), 403, "video_closed"),
    ],
)
def test_room_is_open_from_15_minutes_before_the_start_until_the_end(
    time_machine, time_since_start, expected_status, expected_code
):
    time_machine.move_to("2030-01-01T12:00:00Z", tick=False)
    club = create_club()
    event = create_event(club)
    time_machine.move_to(event.starts_at + time_since_start)

    response = request_ticket(add_member(club), event)

    assert (response.status_code, response.json.get("code")) == (expected_status, expected_code)


def test_non_member_gets_no_ticket():
    event = create_started_event(create_club())

    assert get_error(request_ticket(create_user(), event)) == (403, "members_only")


def test_suspended_member_gets_no_ticket():
    club = create_club()
    member = add_member(club, create_suspended_user())

    response = request_ticket(member, create_started_event(club))

    assert get_error(response) == (403, "account_suspended")


@pytest.mark.parametrize(
    "overrides",
    [
        {"state": EventState.CANCELLED},
        {"kind": EventKind.MEETUP, "is_online": False, "location": "Moda"},
    ],
)
def test_cancelled_or_in_person_event_has_no_room(overrides):
    club = create_club()

    response = request_ticket(add_member(club), create_started_event(club, **overrides))

    assert get_error(response) == (403, "video_closed")


def test_event_with_capacity_refuses_a_member_who_is_not_going():
    club = create_club()

    response = request_ticket(add_member(club), create_started_event(club, capacity=5))

    assert get_error(response) == (403, "video_rsvp_required")


def test_event_with_capacity_admits_a_member_who_is_going():
    club = create_club()
    event, member = create_started_event(club, capacity=5), add_member(club)
    save_row(Rsvp(event_id=event.id, user_id=member.id, answer=RsvpAnswer.GOING))

    assert request_ticket(member, event).status_code == 201


def test_event_with_capacity_admits_an_admin_without_rsvp():
    club = create_club()
    admin = add_member(club, role=MembershipRole.ADMIN)

    assert request_ticket(admin, create_started_event(club, capacity=5)).status_code == 201


def create_ticket():
    club = create_club()
    return request_ticket(add_member(club), create_started_event(club)).json["ticket"]


def test_ticket_admits_one_socket():
    ticket = create_ticket()

    sockets = [redeem_ticket(ticket), redeem_ticket(ticket)]

    assert [socket.is_connected(VIDEO_NAMESPACE) for socket in sockets] == [True, False]


def test_ticket_expires_after_60_seconds(time_machine):
    ticket = create_ticket()

    time_machine.move_to(get_current_time() + timedelta(seconds=61))

    assert not redeem_ticket(ticket).is_connected(VIDEO_NAMESPACE)


@pytest.mark.parametrize("ticket", [None, "", "unknown", "\ud800", 5, {}])
def test_socket_without_a_valid_ticket_is_refused(ticket):
    assert not redeem_ticket(ticket).is_connected(VIDEO_NAMESPACE)


@pytest.mark.parametrize("url_template", ["", "ws://127.0.0.1:{port}"])
def test_room_reports_unavailable_without_janus(settings, monkeypatch, url_template):
    monkeypatch.setattr(settings, "janus_url", url_template.format(port=find_free_port()))
    club = create_club()

    socket = connect_to_room(add_member(club), create_started_event(club))

    assert socket.get_error_code("call:preview") == "video_unavailable"
