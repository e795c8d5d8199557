from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import Uuid, bindparam, exists, or_, select, update

from derkenar.access.chat import ChannelAccess, get_channel_access, get_visible_conversation
from derkenar.access.clubs import select_member_club_ids
from derkenar.access.users import get_visible_user, require_social_write_access
from derkenar.database import insert_row, lock_row, update_row
from derkenar.errors.chat import RecipientDeletedError
from derkenar.errors.common import InvalidInputError
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.chat import (
    ChatChannel,
    Conversation,
    ConversationParticipant,
    ConversationState,
    Message,
)
from derkenar.models.follow import Follow
from derkenar.models.user import User, UserStatus
from derkenar.services.chat.channels import emit_channel_status, mark_read

NEW_CONVERSATION_LIMIT = RateLimitItemPerHour(200)

SENDER_ID = bindparam("sender_id", type_=Uuid())
RECIPIENT_ID = bindparam("recipient_id", type_=Uuid())
RECIPIENT_KNOWS_SENDER = select(
    or_(
        exists().where(Follow.follower_id == RECIPIENT_ID, Follow.followee_id == SENDER_ID),
        select_member_club_ids(SENDER_ID).intersect(select_member_club_ids(RECIPIENT_ID)).exists(),
    )
)
PARTICIPANTS = (
    select(ConversationParticipant, User.status)
    .join(User, User.id == ConversationParticipant.user_id)
    .where(ConversationParticipant.conversation_id == bindparam("conversation_id"))
)
SET_LAST_MESSAGE_TIME = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(last_message_at=bindparam("sent_at"))
    .execution_options(synchronize_session=False)
)


def start_conversation(actor: User, user_id: UUID) -> Conversation:
    """Return the two users' conversation. The peer's list shows it from its first message."""
    require_social_write_access(actor)
    if user_id == actor.id:
        raise InvalidInputError(fields={"userId": "Must name another user"})
    peer = get_visible_user(actor, user_id)
    first_user, second_user = sorted([actor, peer], key=lambda user: user.id)

    # Both users lock the same row, so simultaneous requests create one conversation.
    lock_row(first_user)
    conversation = db.session.scalar(
        select(Conversation).filter_by(first_user_id=first_user.id, second_user_id=second_user.id)
    )
    if conversation is None:
        enforce_rate_limit(NEW_CONVERSATION_LIMIT, f"conversations:{actor.id}")
        conversation = create_conversation(first_user.id, second_user.id)

    participant = db.session.get_one(ConversationParticipant, (conversation.id, actor.id))
    if participant.state == ConversationState.UNLISTED:
        update_row(participant, {"state": ConversationState.ACCEPTED})
    return conversation


def create_conversation(first_user_id: UUID, second_user_id: UUID) -> Conversation:
    channel = insert_row(ChatChannel())
    conversation = insert_row(
        Conversation(
            first_user_id=first_user_id, second_user_id=second_user_id, chat_channel_id=channel.id
        )
    )
    for user_id, peer_id in (first_user_id, second_user_id), (second_user_id, first_user_id):
        insert_row(
            ConversationParticipant(
                conversation_id=conversation.id, user_id=user_id, peer_id=peer_id
            )
        )
    return conversation


def record_direct_message(access: ChannelAccess, message: Message) -> None:
    """List the conversation for both participants. Replying to a request accepts it."""
    conversation_key = {"conversation_id": access.conversation_id}
    for participant, user_status in db.session.execute(PARTICIPANTS, conversation_key).all():
        if user_status == UserStatus.DELETED:
            raise RecipientDeletedError
        if participant.state != ConversationState.ACCEPTED:
            update_row(participant, {"state": choose_state(participant.user_id, message)})
    db.session.execute(SET_LAST_MESSAGE_TIME, conversation_key | {"sent_at": message.created_at})


def choose_state(user_id: UUID, message: Message) -> ConversationState:
    is_accepted = user_id == message.sender_id or db.session.scalar(
        RECIPIENT_KNOWS_SENDER, {"sender_id": message.sender_id, "recipient_id": user_id}
    )
    return ConversationState.ACCEPTED if is_accepted else ConversationState.REQUESTED


def accept_conversation(actor: User, conversation_id: UUID) -> None:
    access, participant = lock_conversation(actor, conversation_id)
    update_row(participant, {"state": ConversationState.ACCEPTED})
    emit_channel_status(access)


def delete_conversation(actor: User, conversation_id: UUID) -> None:
    """Delete the actor's copy. A later message lists the conversation again."""
    access, participant = lock_conversation(actor, conversation_id)
    last_sequence = access.channel.last_sequence
    update_row(
        participant, {"state": ConversationState.UNLISTED, "cleared_sequence": last_sequence}
    )
    mark_read(access, last_sequence)


def lock_conversation(
    actor: User, conversation_id: UUID
) -> tuple[ChannelAccess, ConversationParticipant]:
    conversation = get_visible_conversation(actor, conversation_id)
    access = get_channel_access(actor, conversation.chat_channel_id, lock=True)
    return access, db.session.get_one(ConversationParticipant, (conversation.id, actor.id))
