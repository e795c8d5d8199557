"""The sections of a user's data export. No section holds another user's private data."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Label, select

from derkenar.access.viewer import VIEWER_ID, IdColumn
from derkenar.models.block import Block
from derkenar.models.book import Book
from derkenar.models.book_correction import BookCorrection
from derkenar.models.chat import (
    ChannelUserState,
    Conversation,
    ConversationParticipant,
    Message,
    MessageReaction,
)
from derkenar.models.club import Club, Membership
from derkenar.models.comment import Comment
from derkenar.models.device_token import DeviceToken
from derkenar.models.event import Event, Rsvp, WaitlistEntry
from derkenar.models.follow import Follow
from derkenar.models.media import Media
from derkenar.models.moderation import Sanction
from derkenar.models.note import Note, NoteReply
from derkenar.models.notification import Notification, NotificationSetting
from derkenar.models.poll import PollOption, PollVote
from derkenar.models.post import Like, Post, PostPhoto
from derkenar.models.reading import Reading
from derkenar.models.report import Report
from derkenar.models.session import UserSession
from derkenar.models.shelf import ShelfEntry
from derkenar.models.shelf_import import ShelfImport
from derkenar.models.user import User
from derkenar.models.video import CallParticipant
from derkenar.queries.pagination import AnySelect
from derkenar.queries.rows import build_json_object, fetch_all, fetch_rows
from derkenar.schemas.account import AccountExportSchema
from derkenar.schemas.auth import CurrentUserSchema
from derkenar.schemas.summaries import PhotoSchema
from derkenar.utils.clock import get_current_time


def select_handle(user_id: IdColumn) -> Label[Any]:
    return select(User.handle).where(User.id == user_id).label("handle")


def select_book(book_id: IdColumn) -> Label[Any]:
    book = build_json_object(title=Book.title, authors=Book.authors, isbn13=Book.isbn13)
    return select(book).where(Book.id == book_id).label("book")


def select_event(event_id: IdColumn) -> Label[Any]:
    event = build_json_object(title=Event.title, startsAt=Event.starts_at)
    return select(event).where(Event.id == event_id).label("event")


POLL_OPTIONS = select(PollOption.poll_id, select_book(PollOption.book_id), PollOption.starts_at)

EXPORT_SECTIONS: dict[str, AnySelect] = {
    "shelf": select(
        select_book(ShelfEntry.book_id),
        ShelfEntry.shelf,
        ShelfEntry.rating,
        ShelfEntry.finished_at,
        ShelfEntry.current_page,
        ShelfEntry.page_count,
        ShelfEntry.note,
        ShelfEntry.updated_at,
    ).where(ShelfEntry.user_id == VIEWER_ID),
    "shelfImports": select(ShelfImport.file_name, ShelfImport.state, ShelfImport.created_at).where(
        ShelfImport.user_id == VIEWER_ID
    ),
    "bookSuggestions": select(
        Book.title, Book.authors, Book.isbn13, Book.status, Book.created_at
    ).where(Book.suggested_by_id == VIEWER_ID),
    "bookCorrections": select(
        select_book(BookCorrection.book_id), BookCorrection.changes, BookCorrection.note
    ).where(BookCorrection.author_id == VIEWER_ID),
    "posts": select(
        Post.id,
        Post.kind,
        Post.text,
        select_book(Post.book_id),
        Post.rating,
        Post.club_id,
        Post.is_spoiler,
        Post.state,
        Post.created_at,
        Post.edited_at,
    ).where(Post.author_id == VIEWER_ID, Post.deleted_at.is_(None)),
    "postPhotos": select(PostPhoto.post_id, PostPhoto.position, PostPhoto.media_key).where(
        PostPhoto.post_id == Post.id, Post.author_id == VIEWER_ID
    ),
    "comments": select(Comment.post_id, Comment.text, Comment.state, Comment.created_at).where(
        Comment.author_id == VIEWER_ID, Comment.deleted_at.is_(None)
    ),
    "likes": select(Like.post_id, Like.created_at).where(Like.user_id == VIEWER_ID),
    "following": select(select_handle(Follow.followee_id), Follow.created_at).where(
        Follow.follower_id == VIEWER_ID
    ),
    "followers": select(select_handle(Follow.follower_id), Follow.created_at).where(
        Follow.followee_id == VIEWER_ID
    ),
    "blocks": select(select_handle(Block.blocked_id), Block.created_at).where(
        Block.blocker_id == VIEWER_ID
    ),
    "reports": select(
        Report.target_type, Report.target_id, Report.reason, Report.note, Report.created_at
    ).where(Report.reporter_id == VIEWER_ID),
    "sanctions": select(
        Sanction.kind,
        Sanction.suspended_until,
        Sanction.appeal_text,
        Sanction.appeal_state,
        Sanction.created_at,
        Sanction.reversed_at,
    ).where(Sanction.user_id == VIEWER_ID),
    "ownedClubs": select(Club.id, Club.name, Club.description, Club.rules, Club.created_at).where(
        Club.owner_id == VIEWER_ID, Club.deleted_at.is_(None)
    ),
    "memberships": select(
        Membership.club_id,
        Club.name,
        Club.chat_channel_id,
        Membership.role,
        Membership.state,
        Membership.request_note,
        Membership.joined_at,
    ).where(Membership.user_id == VIEWER_ID, Membership.club_id == Club.id),
    "marginNotes": select(
        Note.id,
        select_book(Reading.book_id),
        Note.page,
        Note.page_count,
        Note.quotation,
        Note.text,
        Note.state,
        Note.created_at,
    )
    .join_from(Note, Reading)
    .where(Note.author_id == VIEWER_ID, Note.deleted_at.is_(None)),
    "noteReplies": select(
        NoteReply.note_id, NoteReply.text, NoteReply.state, NoteReply.created_at
    ).where(NoteReply.author_id == VIEWER_ID, NoteReply.deleted_at.is_(None)),
    "pollNominations": POLL_OPTIONS.where(PollOption.nominator_id == VIEWER_ID),
    "pollVotes": POLL_OPTIONS.add_columns(PollVote.created_at).where(
        PollVote.option_id == PollOption.id, PollVote.user_id == VIEWER_ID
    ),
    "events": select(
        Event.club_id, Event.title, Event.location, Event.description, Event.starts_at
    ).where(Event.author_id == VIEWER_ID),
    "rsvps": select(select_event(Rsvp.event_id), Rsvp.answer, Rsvp.created_at).where(
        Rsvp.user_id == VIEWER_ID
    ),
    "waitlistEntries": select(select_event(WaitlistEntry.event_id), WaitlistEntry.created_at).where(
        WaitlistEntry.user_id == VIEWER_ID
    ),
    "calls": select(CallParticipant.joined_at, CallParticipant.last_seen_at).where(
        CallParticipant.user_id == VIEWER_ID
    ),
    "conversations": select(
        Conversation.chat_channel_id,
        select_handle(ConversationParticipant.peer_id),
        ConversationParticipant.state,
    )
    .join_from(Conversation, ConversationParticipant)
    .where(ConversationParticipant.user_id == VIEWER_ID, Conversation.last_message_at.is_not(None)),
    "messages": select(
        Message.id,
        Message.channel_id,
        Message.text,
        Message.photo_key,
        select_book(Message.book_id),
        Message.created_at,
    ).where(Message.sender_id == VIEWER_ID, Message.deleted_at.is_(None)),
    "reactions": select(MessageReaction.message_id, MessageReaction.kind).where(
        MessageReaction.user_id == VIEWER_ID
    ),
    "mutedChats": select(ChannelUserState.channel_id).where(
        ChannelUserState.user_id == VIEWER_ID, ChannelUserState.is_muted
    ),
    "notifications": select(
        Notification.kind, Notification.subject, Notification.link, Notification.created_at
    ).where(Notification.recipient_id == VIEWER_ID),
    "notificationSettings": select(
        NotificationSetting.category,
        NotificationSetting.is_enabled,
        NotificationSetting.is_mail_enabled,
    ).where(NotificationSetting.user_id == VIEWER_ID),
    "sessions": select(UserSession.created_at, UserSession.last_used_at).where(
        UserSession.user_id == VIEWER_ID
    ),
    "devices": select(DeviceToken.platform, DeviceToken.updated_at).where(
        DeviceToken.user_id == VIEWER_ID
    ),
}

OWN_PHOTOS = select(Media.key, Media.width, Media.height, Media.is_restricted).where(
    Media.owner_id == VIEWER_ID, ~Media.is_restricted
)


def build_account_export(viewer: User) -> AccountExportSchema:
    return AccountExportSchema(
        exported_at=get_current_time(),
        account=CurrentUserSchema.model_validate(viewer),
        photos=fetch_all(OWN_PHOTOS, PhotoSchema, viewer_id=viewer.id),
        records={name: fetch_section(section, viewer) for name, section in EXPORT_SECTIONS.items()},
    )


def fetch_section(section: AnySelect, viewer: User) -> list[dict[str, Any]]:
    keys = [to_camel(column.name) for column in section.selected_columns]
    rows = fetch_rows(section, {"viewer_id": viewer.id})
    return [dict(zip(keys, row.values(), strict=True)) for row in rows]
