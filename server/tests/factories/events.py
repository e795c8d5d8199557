from datetime import timedelta

from derkenar.models.event import Event, EventKind
from derkenar.utils.clock import get_current_time
from tests.factories.rows import save_row


def create_event(club, starts_in=timedelta(days=3), **overrides):
    starts_at = get_current_time() + starts_in
    defaults = {
        "title": "January meeting",
        "kind": EventKind.ONLINE,
        "is_online": True,
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=2),
    }
    return save_row(Event(club_id=club.id, **defaults | overrides))
