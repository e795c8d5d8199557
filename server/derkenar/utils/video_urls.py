from uuid import UUID

from derkenar.config import get_settings


def build_room_url(room_id: UUID) -> str:
    """Return the page of an event's or ad-hoc call's room. Without a ticket it admits no one."""
    return f"{get_settings().public_url}/video-rooms/{room_id}"
