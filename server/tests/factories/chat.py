from derkenar.database import commit_transaction
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.chat import Message
from derkenar.queries.chat.channels import get_channel_name
from derkenar.schemas.chat_requests import SendMessageRequest
from derkenar.services.chat.conversations import start_conversation
from derkenar.services.chat.delivery import emit_message_change
from derkenar.services.chat.sending import send_message


def create_conversation(starter, peer):
    conversation = start_conversation(starter, peer.id)
    commit_transaction()
    return conversation


def create_message(sender, club_or_conversation, text="Merhaba", **fields):
    channel = get_channel_name(club_or_conversation.chat_channel_id)
    message = send_message(sender, SendMessageRequest(channel=channel, text=text, **fields))
    commit_transaction()
    return db.session.get_one(Message, message.id)


def mark_message_removed(message_id):
    message = db.session.get_one(Message, message_id)
    message.state = ContentState.REMOVED
    emit_message_change(message)
    commit_transaction()
