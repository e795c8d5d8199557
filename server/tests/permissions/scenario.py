from datetime import timedelta
from functools import cached_property
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

from derkenar.database import commit_transaction
from derkenar.models.book import BookStatus
from derkenar.models.book_correction import BookCorrection
from derkenar.models.club import ClubVisibility, MembershipRole
from derkenar.models.user import UserRole, UserStatus
from derkenar.services.moderation.appeals import appeal_sanction
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member, create_club
from tests.factories.events import create_event
from tests.factories.media import upload_photo
from tests.factories.moderation import create_report_group, create_sanction
from tests.factories.posts import create_comment, create_post
from tests.factories.readings import (
    create_checkpoint,
    create_note,
    create_poll,
    create_reading,
    create_reply,
    list_option_ids,
)
from tests.factories.rows import save_row
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client
from tests.support.shelf_imports import build_row, list_import_rows, preview_rows

DEFAULT_PATH_PARAMETERS = {
    "bookId": "{book.id}",
    "channelId": "{club.chat_channel_id}",
    "checkpointId": "{checkpoint.id}",
    "clubId": "{club.id}",
    "code": "{club.invitation_code}",
    "commentId": "{comment.id}",
    "conversationId": "{own_conversation.id}",
    "correctionId": "{correction.id}",
    "eventId": "{event.id}",
    "groupId": "{report_group.id}",
    "importId": "{own_import[id]}",
    "key": "{photo[key]}",
    "messageId": "{message.id}",
    "noteId": "{note.id}",
    "optionId": "{poll_option_id}",
    "pollId": "{poll.id}",
    "postId": "{post.id}",
    "readingId": "{reading.id}",
    "replyId": "{reply.id}",
    "rowId": "{own_import[row_id]}",
    "sanctionId": "{appealed_sanction.id}",
    "userId": "{owner.id}",
}


class Scenario:
    """An approval club, its owner's content and one actor. A row is created on first use.

    The actor is a member unless the role is `non_member` or `moderator`. Attributes that start
    with `own_` belong to the actor; all other content belongs to the owner.
    """

    def __init__(self, role):
        self.role = role
        self.actor = create_user()
        self.unique_name = uuid4().hex[:12]

    def __getitem__(self, name):
        return getattr(self, name)

    def apply_role(self):
        """Return the actor's client. Call it last, since a restricted actor can create no rows."""
        match self.role:
            case "anonymous":
                return create_client()
            case "rules_not_accepted":
                self.actor.rules_accepted_at = None
            case "suspended":
                self.actor.status = UserStatus.SUSPENDED
            case "moderator":
                self.actor.role = UserRole.MODERATOR
            case "blocked":
                create_block(self.owner, self.actor)
        return create_client(self.actor)

    @cached_property
    def owner(self):
        return create_user()

    @cached_property
    def club(self):
        code = self.unique_name.upper()
        club = create_club(self.owner, visibility=ClubVisibility.APPROVAL, invitation_code=code)
        if self.role == "club_admin":
            add_member(club, self.actor, MembershipRole.ADMIN)
        elif self.role not in ("non_member", "moderator"):
            add_member(club, self.actor)
        return club

    @cached_property
    def club_with_call(self):
        create_client(self.owner).put(f"/clubs/{self.club.id}/call")
        return self.club

    @cached_property
    def other_member(self):
        return add_member(self.club)

    @cached_property
    def event(self):
        return create_event(self.club, starts_in=timedelta(minutes=10))

    @cached_property
    def post(self):
        return create_post(self.owner, club_id=self.club.id, is_members_only=True)

    @cached_property
    def own_post(self):
        return create_post(self.actor)

    @cached_property
    def comment(self):
        return create_comment(self.post, self.owner)

    @cached_property
    def own_comment(self):
        return create_comment(self.own_post, self.actor)

    @cached_property
    def photo(self):
        """The upload's key and the query parameters of its signed URL."""
        photo = upload_photo(create_client(self.owner)).json
        return {"key": photo["key"], **dict(parse_qsl(urlsplit(photo["url"]).query))}

    @cached_property
    def message(self):
        return create_message(self.owner, self.club)

    @cached_property
    def conversation(self):
        return create_conversation(self.owner, create_user())

    @cached_property
    def own_conversation(self):
        return create_conversation(self.actor, self.owner)

    @cached_property
    def book(self):
        return create_book()

    @cached_property
    def own_shelved_edition(self):
        edition = create_book()
        create_shelf_entry(self.actor, edition)
        return edition

    @cached_property
    def pending_book(self):
        return create_book(status=BookStatus.PENDING, suggested_by_id=self.owner.id)

    @cached_property
    def correction(self):
        return save_row(BookCorrection(book_id=self.book.id, author_id=self.owner.id, changes={}))

    @cached_property
    def shelf_import(self):
        return create_shelf_import(self.owner)

    @cached_property
    def own_import(self):
        return create_shelf_import(self.actor)

    @cached_property
    def reading(self):
        return create_reading(self.club)

    @cached_property
    def checkpoint(self):
        return create_checkpoint(self.owner, self.reading)

    @cached_property
    def note(self):
        return create_note(self.owner, self.reading)

    @cached_property
    def own_note(self):
        return create_note(self.actor, self.reading)

    @cached_property
    def reply(self):
        return create_reply(self.owner, self.note)

    @cached_property
    def own_reply(self):
        return create_reply(self.actor, self.own_note)

    @cached_property
    def poll(self):
        return create_poll(self.owner, self.club, allowsNominations=True)

    @cached_property
    def poll_option_id(self):
        return list_option_ids(self.poll)[0]

    @cached_property
    def tied_poll(self):
        create_client(self.owner).put(f"/polls/{self.poll.id}/closure")
        return self.poll

    @cached_property
    def report_group(self):
        return create_report_group(self.owner)

    @cached_property
    def appealed_sanction(self):
        sanction = create_sanction(self.owner)
        appeal_sanction(self.owner, sanction.id, "A mistake")
        commit_transaction()
        return sanction

    @cached_property
    def own_sanction(self):
        return create_sanction(self.actor)


def create_shelf_import(user):
    path = preview_rows(user, build_row(title="An unknown book"))
    return {"id": path.rpartition("/")[2], "row_id": list_import_rows(user, path)[0]["id"]}
