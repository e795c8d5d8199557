"""What account deletion does with each foreign key to `users`. A test requires one list each."""

from typing import Any

from sqlalchemy.orm import InstrumentedAttribute

from derkenar.models.account_code import AccountCode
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
from derkenar.models.mail import OutgoingMail
from derkenar.models.media import Media
from derkenar.models.moderation import AuditEntry, Sanction
from derkenar.models.note import Note, NoteReply
from derkenar.models.notification import Notification, NotificationSetting
from derkenar.models.poll import PollOption, PollVote
from derkenar.models.post import Like, Post
from derkenar.models.report import Report, ReportGroup, Snapshot
from derkenar.models.session import UserSession
from derkenar.models.shelf import ShelfEntry, ShelfEntryVersion
from derkenar.models.shelf_import import ShelfImport
from derkenar.models.socket_connection import SocketConnection
from derkenar.models.video import CallParticipant

References = list[InstrumentedAttribute[Any]]

# The rows are deleted, in this order.
DELETED_REFERENCES: References = [
    AccountCode.user_id,
    BookCorrection.author_id,
    CallParticipant.user_id,
    ChannelUserState.user_id,
    DeviceToken.user_id,
    MessageReaction.user_id,
    Notification.actor_id,
    Notification.recipient_id,
    NotificationSetting.user_id,
    OutgoingMail.user_id,
    PollVote.user_id,
    ShelfImport.user_id,
    SocketConnection.user_id,
    UserSession.user_id,
]

# A step of `erase_account` deletes the rows and corrects the counters that depend on them.
COUNTED_REFERENCES: References = [
    Follow.followee_id,
    Follow.follower_id,
    Like.user_id,
    Membership.user_id,
    Rsvp.user_id,
    ShelfEntry.user_id,
    ShelfEntryVersion.user_id,
    WaitlistEntry.user_id,
]

# The column is set to NULL.
CLEARED_REFERENCES: References = [
    Book.suggested_by_id,
    PollOption.nominator_id,
]

# The rows stay and refer to the anonymized user.
RETAINED_REFERENCES: References = [
    AuditEntry.moderator_id,
    # A block keeps hiding the content that outlives the account.
    Block.blocked_id,
    Block.blocker_id,
    Club.creator_id,
    Club.owner_id,
    Comment.author_id,
    Conversation.first_user_id,
    Conversation.second_user_id,
    ConversationParticipant.peer_id,
    ConversationParticipant.user_id,
    Event.author_id,
    Media.owner_id,
    Message.sender_id,
    Note.author_id,
    NoteReply.author_id,
    Post.author_id,
    Report.reporter_id,
    ReportGroup.author_id,
    ReportGroup.handled_by_id,
    Sanction.user_id,
    Snapshot.author_id,
]
