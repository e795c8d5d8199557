from uuid import UUID

from sqlalchemy import ColumnElement, and_

from derkenar.access.lookup import get_row
from derkenar.access.reports import was_member_since, was_not_blocked_at
from derkenar.database import update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.moderation import Sanction
from derkenar.models.note import Note, NoteReply
from derkenar.models.reading import Reading
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.services.moderation.evidence import (
    ContentCopy,
    Evidence,
    find_book_title,
    report_flagged_terms,
)
from derkenar.services.readings.changes import emit_reading_change


def collect_evidence(reporter: User, note_id: UUID) -> Evidence:
    return build_evidence(get_row(Note, Note.id == note_id, was_visible_to(reporter, Note)))


def set_state(note_id: UUID, state: ContentState, _removal: Sanction) -> None:
    note = db.session.get_one(Note, note_id)
    update_row(note, {"state": state})
    emit_reading_change(note.reading_id)


def check_note_terms(note: Note) -> None:
    report_flagged_terms(format_note(note), lambda: build_evidence(note))


def was_visible_to(user: User, model: type[Note] | type[NoteReply]) -> ColumnElement[bool]:
    """For a reply, the caller joins its Note."""
    return and_(
        model.state == ContentState.VISIBLE,
        model.deleted_at.is_(None),
        was_not_blocked_at(model.created_at, model.author_id, user),
        Reading.id == Note.reading_id,
        was_member_since(model.created_at, Reading.club_id, user),
    )


def build_evidence(note: Note) -> Evidence:
    return Evidence(TargetType.NOTE, note.id, copy_note(note))


def copy_note(note: Note) -> ContentCopy:
    title = find_book_title(db.session.get_one(Reading, note.reading_id).book_id)
    return ContentCopy(note.author_id, format_note(note), note.created_at, title)


def format_note(note: Note) -> str:
    return f"“{note.quotation}”\n\n{note.text}" if note.quotation else note.text
