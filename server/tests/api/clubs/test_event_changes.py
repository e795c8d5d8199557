import pytest

from derkenar.models.user import Locale
from derkenar.utils.clock import get_current_time
from tests.factories.books import create_book
from tests.factories.clubs import add_member
from tests.factories.events import add_attendee, create_event, create_meetup
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client, get_error
from tests.support.clubs import send_rsvp
from tests.support.notifications import connect_push_device, list_notification_kinds


@pytest.fixture
def event(club):
    return create_meetup(club, capacity=5)


@pytest.fixture
def attendee(club, event):
    user = create_user(email_verified_at=get_current_time(), locale=Locale.EN)
    return add_attendee(event, add_member(club, user))


def test_omitted_field_is_unchanged(club, owner_client):
    event = create_event(club, capacity=5, book_id=create_book().id)

    updated = owner_client.patch(f"/events/{event.id}", json={"title": "New"}).json

    assert (updated["capacity"], updated["bookId"]) == (5, str(event.book_id))


def test_null_clears_a_field(club, owner_client):
    event = create_event(club, capacity=5, book_id=create_book().id)

    updated = owner_client.patch(
        f"/events/{event.id}", json={"capacity": None, "bookId": None}
    ).json

    assert (updated["capacity"], updated["book"]) == (None, None)


def test_start_cannot_move_past_the_stored_end(event, owner_client):
    response = owner_client.patch(f"/events/{event.id}", json={"startsAt": "2100-01-01T10:00:00Z"})

    assert get_error(response) == (422, "invalid_input")


def test_capacity_cannot_drop_below_the_number_going(club, event, attendee, owner_client):
    add_attendee(event, add_member(club))

    response = owner_client.patch(f"/events/{event.id}", json={"capacity": 1})

    assert get_error(response) == (409, "capacity_too_low")


@pytest.mark.parametrize(
    "changes", [{"location": "Elsewhere"}, {"endsAt": "2100-01-01T10:00:00Z"}, {"kind": "online"}]
)
def test_change_of_time_or_location_notifies_attendees(event, attendee, owner_client, changes):
    owner_client.patch(f"/events/{event.id}", json=changes)

    assert list_notification_kinds(attendee) == ["event_changed"]


def test_change_of_location_is_mailed(event, attendee, owner_client, mail_server):
    owner_client.patch(f"/events/{event.id}", json={"location": "Yoğurtçu Parkı"})

    assert [mail["To"] for mail in mail_server.receive_due_mail()] == [attendee.email]


def test_other_changes_notify_no_one(event, attendee, owner_client):
    changes = {"title": "New", "location": event.location, "startsAt": event.starts_at.isoformat()}

    owner_client.patch(f"/events/{event.id}", json=changes)

    assert list_notification_kinds(attendee) == []


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("PUT", "/cancellation")])
def test_member_cannot_change_an_event(event, attendee, method, suffix):
    response = create_client(attendee).open(f"/events/{event.id}{suffix}", method=method)

    assert get_error(response) == (403, "forbidden")


def test_repeated_cancellation_notifies_once(event, attendee, owner_client):
    owner_client.put(f"/events/{event.id}/cancellation")
    owner_client.put(f"/events/{event.id}/cancellation")

    assert list_notification_kinds(attendee) == ["event_cancelled"]


def test_cancellation_is_pushed(event, attendee, owner_client):
    device = connect_push_device(attendee)

    owner_client.put(f"/events/{event.id}/cancellation")

    assert [push["link"] for push in device.get_payloads("push:message")] == [f"events/{event.id}"]


def test_cancellation_is_mailed_in_the_language_of_the_attendee(
    event, attendee, owner_client, mail_server
):
    owner_client.put(f"/events/{event.id}/cancellation")

    subjects = [mail["Subject"] for mail in mail_server.receive_due_mail()]
    assert subjects == ["Event cancelled: January meeting"]


def test_cancellation_reaches_an_attendee_who_blocked_the_admin(
    event, attendee, owner, owner_client
):
    create_block(attendee, owner)

    owner_client.put(f"/events/{event.id}/cancellation")

    assert list_notification_kinds(attendee) == ["event_cancelled"]


def test_cancellation_skips_members_who_are_not_going(event, attendee, owner_client):
    send_rsvp(create_client(attendee), event, "not_going")

    owner_client.put(f"/events/{event.id}/cancellation")

    assert list_notification_kinds(attendee) == []


def test_cancelled_event_cannot_be_edited(event, owner_client):
    owner_client.put(f"/events/{event.id}/cancellation")

    response = owner_client.patch(f"/events/{event.id}", json={"title": "New"})

    assert get_error(response) == (409, "event_cancelled")


def test_location_makes_an_online_workshop_in_person(club, owner_client):
    event = create_event(club, kind="workshop")

    updated = owner_client.patch(f"/events/{event.id}", json={"location": "Moda"}).json

    assert (updated["roomUrl"], updated["location"]) == (None, "Moda")


def test_null_clears_the_description(club, owner_client):
    event = create_event(club, description="Bring the book")

    updated = owner_client.patch(f"/events/{event.id}", json={"description": None}).json

    assert updated["description"] == ""
