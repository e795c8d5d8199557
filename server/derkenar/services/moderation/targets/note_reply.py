from uuid import UUID

from derkenar.access.lookup import get_row
from derkenar.database import update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.moderation import Sanction
from derkenar.models.note import Note, NoteReply
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.services.moderation.evidence import ContentCopy, Evidence, report_flagged_terms
from derkenar.services.moderation.targets.note import copy_note, was_visible_to
from derkenar.services.readings.changes import emit_reading_change


def collect_evidence(reporter: User, reply_id: UUID) -> Evidence:
    reply = get_row(
        NoteReply,
        NoteReply.id == reply_id,
        Note.id == NoteReply.note_id,
        was_visible_to(reporter, NoteReply),
    )
    return build_evidence(reply)


def set_state(reply_id: UUID, state: ContentState, _removal: Sanction) -> None:
    reply = db.session.get_one(NoteReply, reply_id)
    update_row(reply, {"state": state})
    emit_reading_change(db.session.get_one(Note, reply.note_id).reading_id)


def check_reply_terms(reply: NoteReply) -> None:
    report_flagged_terms(reply.text, lambda: build_evidence(reply))


def build_evidence(reply: NoteReply) -> Evidence:
    content = ContentCopy(reply.author_id, reply.text, reply.created_at)
    note = db.session.get_one(Note, reply.note_id)
    return Evidence(TargetType.NOTE_REPLY, reply.id, content, [copy_note(note)])
