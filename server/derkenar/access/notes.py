from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Double, and_, bindparam, or_

from derkenar.access.lookup import get_row
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID, IdValue
from derkenar.models.base import ContentState
from derkenar.models.note import Note, NoteReply
from derkenar.models.user import User

# The only condition under which a note's text, quotation and replies leave the server.
IS_NOTE_READABLE = or_(
    Note.position <= bindparam("viewer_position", type_=Double),
    Note.author_id == VIEWER_ID,
    bindparam("reveal", type_=Boolean),
)


def is_visible_to_member(
    model: type[Note] | type[NoteReply], viewer_id: IdValue = VIEWER_ID
) -> ColumnElement[bool]:
    """Applies within a reading of the viewer's club. A visible note can still be redacted."""
    return and_(
        model.deleted_at.is_(None),
        is_not_blocked(model.author_id, viewer_id),
        or_(model.state == ContentState.VISIBLE, model.author_id == viewer_id),
    )


def get_visible_note(viewer: User, note_id: UUID) -> Note:
    """The caller checks the membership with `get_reading_access`."""
    return get_row(Note, Note.id == note_id, is_visible_to_member(Note, viewer.id))


def get_visible_reply(viewer: User, reply_id: UUID) -> NoteReply:
    return get_row(NoteReply, NoteReply.id == reply_id, is_visible_to_member(NoteReply, viewer.id))
