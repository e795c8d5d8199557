from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from derkenar.access.content import lock_editable_content
from derkenar.access.lookup import get_row
from derkenar.access.notes import get_visible_note
from derkenar.access.readings import get_reading_access, lock_managed_reading
from derkenar.access.users import require_social_write_access
from derkenar.database import insert_row, update_row
from derkenar.extensions import db
from derkenar.models.note import Note, NoteReply
from derkenar.models.user import User
from derkenar.schemas.notes import CreateNoteRequest, UpdateNoteRequest
from derkenar.services.moderation.targets.note import check_note_terms
from derkenar.services.readings.changes import (
    build_changes,
    emit_reading_change,
    require_page_count,
)
from derkenar.utils.clock import get_current_time


def create_note(
    actor: User, reading_id: UUID, request: CreateNoteRequest, idempotency_key: str | None = None
) -> Note:
    """A repeated `idempotency_key` returns the first note."""
    require_social_write_access(actor)
    access = get_reading_access(actor, reading_id, lock=True)
    identity = {"author_id": actor.id, "reading_id": reading_id, "idempotency_key": idempotency_key}
    if idempotency_key and (note := db.session.scalar(select(Note).filter_by(**identity))):
        return note

    page_count = require_page_count(access, request.page)
    note = insert_row(Note(page_count=page_count, **identity, **request.model_dump()))
    check_note_terms(note)
    emit_reading_change(reading_id)
    return note


def update_note(actor: User, note_id: UUID, request: UpdateNoteRequest) -> None:
    require_social_write_access(actor)
    note = get_visible_note(actor, note_id)
    access = get_reading_access(actor, note.reading_id)
    lock_editable_content(actor, note)
    changes = build_changes(access, request)
    if all(getattr(note, name) == value for name, value in changes.items()):
        return

    update_row(note, changes | {"edited_at": get_current_time()})
    check_note_terms(note)
    emit_reading_change(note.reading_id)


def delete_note(actor: User, note_id: UUID) -> None:
    """Its author can delete a note, even after leaving the club, and so can the club's admins."""
    note = get_row(Note, Note.id == note_id)
    if note.author_id != actor.id:
        lock_managed_reading(actor, note.reading_id)
    erase_notes(Note.id == note.id)
    emit_reading_change(note.reading_id)


def erase_notes(condition: ColumnElement[bool]) -> None:
    erase_replies(NoteReply.note_id.in_(select(Note.id).where(condition)))
    db.session.execute(
        update(Note)
        .where(condition, Note.deleted_at.is_(None))
        .values(text="", quotation=None, deleted_at=get_current_time())
    )


def erase_replies(condition: ColumnElement[bool]) -> None:
    db.session.execute(
        update(NoteReply)
        .where(condition, NoteReply.deleted_at.is_(None))
        .values(text="", deleted_at=get_current_time())
    )
