from uuid import UUID

from sqlalchemy import bindparam, case, func, select

from derkenar.access.books import resolve_book_id
from derkenar.access.clubs import is_club_member
from derkenar.access.content import is_content_visible
from derkenar.access.notes import IS_NOTE_READABLE, get_visible_note
from derkenar.access.readings import READING_ID, get_reading_access
from derkenar.access.viewer import VIEWER_ID
from derkenar.errors.common import NotFoundError
from derkenar.extensions import db
from derkenar.models.note import Note, NoteReply
from derkenar.models.reading import Reading
from derkenar.models.user import User
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.readings.pages import (
    add_viewer_page,
    build_parameters,
    fetch_with_viewer_pages,
)
from derkenar.queries.readings.summaries import is_reading_of_work
from derkenar.queries.rows import fetch_one, fetch_rows
from derkenar.queries.summaries import select_user_summary
from derkenar.schemas.base import Page
from derkenar.schemas.notes import (
    NoteReplySchema,
    NoteSchema,
    PassedNotesQuery,
    PassedNotesSchema,
    RevealPageQuery,
)

REPLY_COUNT = select(func.count()).where(
    NoteReply.note_id == Note.id, is_content_visible(NoteReply)
)
VISIBLE_NOTES = select(
    Note.id,
    Note.reading_id,
    Note.author_id,
    select_user_summary(Note.author_id).label("author"),
    Note.page,
    Note.page_count,
    case((IS_NOTE_READABLE, Note.text)).label("text"),
    case((IS_NOTE_READABLE, Note.quotation)).label("quotation"),
    REPLY_COUNT.label("reply_count"),
    Note.state,
    Note.created_at,
    Note.edited_at,
).where(Note.reading_id == READING_ID, is_content_visible(Note))
NOTE_BY_ID = VISIBLE_NOTES.where(Note.id == bindparam("note_id"))
READABLE_NOTES = paginate_statement(
    VISIBLE_NOTES.where(IS_NOTE_READABLE),
    order_by=[Note.position, Note.created_at, Note.id],
    descending=False,
)

VISIBLE_REPLIES = select(
    NoteReply.id,
    NoteReply.note_id,
    NoteReply.author_id,
    select_user_summary(NoteReply.author_id).label("author"),
    NoteReply.text,
    NoteReply.state,
    NoteReply.created_at,
    NoteReply.edited_at,
).where(is_content_visible(NoteReply))
OWN_REPLY = VISIBLE_REPLIES.where(
    NoteReply.id == bindparam("reply_id"), NoteReply.author_id == VIEWER_ID
)
READABLE_REPLIES = paginate_statement(
    VISIBLE_REPLIES.join_from(NoteReply, Note).where(
        Note.id == bindparam("note_id"), IS_NOTE_READABLE
    ),
    order_by=[NoteReply.created_at, NoteReply.id],
    descending=False,
)

PASSED_NOTE_COUNTS = (
    select(Note.reading_id, func.count().label("note_count"))
    .join(Reading)
    .where(
        is_club_member(Reading.club_id),
        is_reading_of_work(resolve_book_id()),
        is_content_visible(Note),
        Note.author_id != VIEWER_ID,
        Note.position > bindparam("start_position"),
        Note.position <= bindparam("end_position"),
    )
    .group_by(Note.reading_id)
    .order_by(func.count().desc())
)


def list_notes(viewer: User, reading_id: UUID, query: RevealPageQuery) -> Page[NoteSchema]:
    """List the notes that the viewer may read, in page order."""
    access = get_reading_access(viewer, reading_id)
    return fetch_with_viewer_pages(READABLE_NOTES, NoteSchema, query, access, reveal=query.reveal)


def get_note(viewer: User, note_id: UUID, *, reveal: bool = False) -> NoteSchema:
    access = get_reading_access(viewer, get_visible_note(viewer, note_id).reading_id)
    rows = fetch_rows(NOTE_BY_ID, build_parameters(access, note_id=note_id, reveal=reveal))
    if not rows:
        raise NotFoundError
    return NoteSchema.model_validate(add_viewer_page(access, rows[0]))


def list_replies(viewer: User, note_id: UUID, query: RevealPageQuery) -> Page[NoteReplySchema]:
    """The list is empty while the note is redacted."""
    access = get_reading_access(viewer, get_visible_note(viewer, note_id).reading_id)
    parameters = build_parameters(access, note_id=note_id, reveal=query.reveal)
    return fetch_page(READABLE_REPLIES, NoteReplySchema, query, **parameters)


def get_own_reply(author: User, reply_id: UUID) -> NoteReplySchema:
    return fetch_one(OWN_REPLY, NoteReplySchema, viewer_id=author.id, reply_id=reply_id)


def count_passed_notes(viewer: User, book_id: UUID, query: PassedNotesQuery) -> PassedNotesSchema:
    """Count other members' notes after `previous_page` up to `page`, in all the viewer's clubs."""
    parameters = {
        "viewer_id": viewer.id,
        "book_id": book_id,
        "start_position": query.previous_page / query.page_count,
        "end_position": query.page / query.page_count,
    }
    rows = db.session.execute(PASSED_NOTE_COUNTS, parameters).all()
    return PassedNotesSchema(
        count=sum(row.note_count for row in rows), reading_id=rows[0].reading_id if rows else None
    )
