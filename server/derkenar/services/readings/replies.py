from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from derkenar.access.clubs import select_member_ids
from derkenar.access.content import lock_editable_content, require_not_removed
from derkenar.access.lookup import get_row
from derkenar.access.notes import get_visible_note, get_visible_reply
from derkenar.access.readings import ReadingAccess, get_reading_access, lock_managed_reading
from derkenar.access.users import is_not_blocked, require_social_write_access
from derkenar.database import insert_row, update_row
from derkenar.extensions import db
from derkenar.models.club import Membership
from derkenar.models.note import Note, NoteReply
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.services.mentions import find_mentioned_user_ids
from derkenar.services.moderation.targets.note_reply import check_reply_terms
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.services.readings.changes import emit_reading_change
from derkenar.services.readings.notes import erase_replies
from derkenar.utils.clock import get_current_time


def create_reply(
    actor: User, note_id: UUID, text: str, idempotency_key: str | None = None
) -> NoteReply:
    """A repeated `idempotency_key` returns the first reply."""
    require_social_write_access(actor)
    note = get_visible_note(actor, note_id)
    access = get_reading_access(actor, note.reading_id, lock=True)
    require_not_removed(note)
    identity = {"author_id": actor.id, "note_id": note.id, "idempotency_key": idempotency_key}
    if idempotency_key and (reply := db.session.scalar(select(NoteReply).filter_by(**identity))):
        return reply

    reply = insert_row(NoteReply(text=text, **identity))
    mentioned_ids = find_mentioned_user_ids(text)
    notify_about_note(access, note, NotificationKind.MENTIONED, mentioned_ids)
    if note.author_id not in mentioned_ids:
        notify_about_note(access, note, NotificationKind.NOTE_REPLIED, [note.author_id])
    check_reply_terms(reply)
    emit_reading_change(note.reading_id)
    return reply


def update_reply(actor: User, reply_id: UUID, text: str) -> None:
    require_social_write_access(actor)
    reply = get_visible_reply(actor, reply_id)
    note = get_visible_note(actor, reply.note_id)
    access = get_reading_access(actor, note.reading_id)
    lock_editable_content(actor, reply)
    if text == reply.text:
        return

    mentioned_ids = find_mentioned_user_ids(text, previous_text=reply.text)
    update_row(reply, {"text": text, "edited_at": get_current_time()})
    notify_about_note(access, note, NotificationKind.MENTIONED, mentioned_ids)
    check_reply_terms(reply)
    emit_reading_change(note.reading_id)


def delete_reply(actor: User, reply_id: UUID) -> None:
    """Its author and the club's admins can delete a reply."""
    reply = get_row(NoteReply, NoteReply.id == reply_id)
    reading_id = db.session.get_one(Note, reply.note_id).reading_id
    if reply.author_id != actor.id:
        lock_managed_reading(actor, reading_id)
    erase_replies(NoteReply.id == reply.id)
    emit_reading_change(reading_id)


def notify_about_note(
    access: ReadingAccess, note: Note, kind: NotificationKind, user_ids: Collection[UUID]
) -> None:
    """The notification holds no text, because its recipient may not have reached the note."""
    if not user_ids:
        return
    recipient_ids = select_member_ids(access.reading.club_id).where(
        Membership.user_id.in_(user_ids), is_not_blocked(Membership.user_id, note.author_id)
    )
    notify_users(recipient_ids, NotificationContent(kind, f"notes/{note.id}", access.actor))
