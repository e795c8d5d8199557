import icalendar

from derkenar.models.event import EventState
from derkenar.schemas.events import ClubEventSchema
from derkenar.utils.clock import get_current_time
from derkenar.utils.links import build_app_link


def build_calendar_file(event: ClubEventSchema) -> bytes:
    """Return an iCalendar file. It holds only what `event` shows to its viewer."""
    url = build_app_link(f"events/{event.id}")
    paragraphs = [event.club.name if event.club else "", event.description, url]

    entry = icalendar.Event()
    entry.add("uid", str(event.id))
    entry.add("sequence", event.revision)
    entry.add("dtstamp", get_current_time())
    entry.add("dtstart", event.starts_at)
    entry.add("dtend", event.ends_at)
    entry.add("summary", event.title)
    entry.add("description", "\n\n".join(filter(None, paragraphs)))
    entry.add("url", url)
    entry.add("status", "CANCELLED" if event.state == EventState.CANCELLED else "CONFIRMED")
    if event.location:
        entry.add("location", event.location)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Derkenar//Events//TR")
    calendar.add("version", "2.0")
    calendar.add_component(entry)
    content: bytes = calendar.to_ical()
    return content
