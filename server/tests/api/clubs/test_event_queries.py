from datetime import timedelta

import icalendar

from derkenar.models.event import EventState
from tests.factories.clubs import add_member, create_club
from tests.factories.events import add_attendee, create_event, create_meetup
from tests.factories.users import create_block
from tests.support.clients import get_error
from tests.support.clubs import get_event, send_rsvp


def list_titles(client, path):
    return [event["title"] for event in client.get_all_items(path, limit=1)]


def get_calendar_entry(client, event):
    return icalendar.Calendar.from_ical(client.get(f"/events/{event.id}/calendar").data).events[0]


def test_club_lists_upcoming_events_and_then_past_ones(client, club):
    for day_offset in [-5, 4, -1, 2]:
        create_event(club, timedelta(days=day_offset), title=str(day_offset))

    assert list_titles(client, f"/clubs/{club.id}/events") == ["2", "4", "-1", "-5"]


def test_own_events_are_the_upcoming_ones_that_were_not_declined(club, owner_client):
    create_event(club, title="Upcoming")
    create_event(club, timedelta(days=-1), title="Past")
    create_event(club, title="Cancelled", state=EventState.CANCELLED)
    create_event(create_club(), title="Of another club")
    send_rsvp(owner_client, create_event(club, title="Declined"), "not_going")

    assert list_titles(owner_client, "/me/events") == ["Upcoming"]


def test_non_member_sees_no_location_description_or_attendees(club, owner, user):
    event = create_meetup(club, description="Ring the second bell")
    add_attendee(event, owner)

    visible = get_event(event, user)

    assert visible["title"] == event.title
    assert (visible["location"], visible["description"], visible["attendeePreview"]) == (
        None,
        "",
        [],
    )


def test_non_member_receives_no_room_url(club, user):
    assert get_event(create_event(club), user)["roomUrl"] is None


def test_non_member_cannot_list_attendees(client, club):
    response = client.get(f"/events/{create_event(club).id}/attendees")

    assert get_error(response) == (403, "members_only")


def test_attendee_lists_hide_a_blocked_user(club, owner, owner_client):
    event = create_event(club)
    add_attendee(event, owner)
    create_block(add_attendee(event, add_member(club)), owner)

    attendees = owner_client.get_all_items(f"/events/{event.id}/attendees")

    assert [attendee["id"] for attendee in attendees] == [str(owner.id)]
    assert get_event(event, owner)["attendeePreview"] == attendees


def test_event_of_a_deleted_club_is_not_found(client, club, owner_client):
    event = create_event(club)

    owner_client.delete(f"/clubs/{club.id}")

    assert client.get(f"/events/{event.id}").status_code == 404


def test_calendar_file_holds_the_time_and_location(club, owner_client):
    event = create_meetup(club)

    entry = get_calendar_entry(owner_client, event)

    assert entry.start == event.starts_at.replace(microsecond=0)
    assert entry["location"] == event.location


def test_calendar_file_keeps_special_characters_as_text(club, owner_client):
    event = create_event(club, title="Şiir; öykü, roman\nSTATUS:CANCELLED")

    entry = get_calendar_entry(owner_client, event)

    assert (entry["summary"], entry["status"]) == (event.title, "CONFIRMED")


def test_calendar_file_of_a_non_member_has_no_location(client, club):
    assert "location" not in get_calendar_entry(client, create_meetup(club))


def test_calendar_file_of_an_edited_event_replaces_the_earlier_one(club, owner_client):
    event = create_event(club)

    owner_client.patch(f"/events/{event.id}", json={"title": "New"})

    entry = get_calendar_entry(owner_client, event)
    assert (entry["uid"], entry["sequence"]) == (str(event.id), 1)
