from derkenar.access.clubs import select_member_ids
from derkenar.access.events import IS_UPCOMING
from derkenar.database import lock_rows
from derkenar.models.club import Club
from derkenar.models.event import Event
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.events.lifecycle import apply_cancellation
from derkenar.services.video.calls import end_club_calls


def close_club(club: Club) -> None:
    """Cancel the upcoming events and end the calls of a club whose lock the caller holds."""
    for event in lock_rows(Event, Event.club_id == club.id, IS_UPCOMING):
        apply_cancellation(event)
    end_club_calls(club.id)
    emit_club_change(select_member_ids(club.id), club.id)
