from datetime import timedelta

from derkenar.models.event import Event, EventKind, Rsvp, RsvpAnswer, WaitlistEntry
from derkenar.utils.clock import get_current_time
from tests.factories.rows import save_row


def create_event(club, starts_in=timedelta(days=3), **overrides):
    starts_at = get_current_time() + starts_in
    defaults = {
        "author_id": club.owner_id,
        "title": "January meeting",
        "kind": EventKind.ONLINE,
        "is_online": True,
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=2),
    }
    return save_row(Event(club_id=club.id, **defaults | overrides))


def create_meetup(club, **overrides):
    defaults = {"kind": EventKind.MEETUP, "is_online": False, "location": "Moda Çay Bahçesi"}
    return create_event(club, **defaults | overrides)


def add_attendee(event, user):
    event.going_count = Event.going_count + 1
    save_row(Rsvp(event_id=event.id, user_id=user.id, answer=RsvpAnswer.GOING))
    return user


def add_waitlist_entry(event, user):
    save_row(WaitlistEntry(event_id=event.id, user_id=user.id))
    return user


def publish_event(client, club, **fields):
    """Send POST /clubs/{id}/events and return the response."""
    starts_at = get_current_time() + timedelta(days=3)
    defaults = {
        "title": "January meeting",
        "kind": "online",
        "startsAt": starts_at,
        "endsAt": starts_at + timedelta(hours=2),
    }
    return client.post(f"/clubs/{club.id}/events", json=defaults | fields)
