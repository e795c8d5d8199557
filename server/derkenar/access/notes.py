from uuid import UUID

from sqlalchemy import Boolean, Double, bindparam, or_, select

from derkenar.access.content import is_content_visible
from derkenar.access.lookup import get_row, get_selected_row
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.note import Note, NoteReply
from derkenar.models.user import User

# The only condition under which a note's text, quotation and replies leave the server.
IS_NOTE_READABLE = or_(
    Note.position <= bindparam("viewer_position", type_=Double),
    Note.author_id == VIEWER_ID,
    bindparam("reveal", type_=Boolean),
)
VISIBLE_NOTE = select(Note).where(Note.id == bindparam("note_id"), is_content_visible(Note))


def get_visible_note(viewer: User, note_id: UUID) -> Note:
    """The caller checks the membership with `get_reading_access`."""
    return get_selected_row(VISIBLE_NOTE, note_id=note_id, viewer_id=viewer.id)


def get_visible_reply(viewer: User, reply_id: UUID) -> NoteReply:
    return get_row(NoteReply, NoteReply.id == reply_id, is_content_visible(NoteReply, viewer.id))
