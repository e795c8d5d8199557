from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries.chat import messages
from derkenar.queries.chat.channels import get_unread_counts
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.chat import (
    ChannelStatusSchema,
    ChatUnreadCountsSchema,
    MessageSchema,
    ReactionSchema,
)
from derkenar.services.chat.channels import set_muted

blueprint = APIBlueprint("chat", __name__)


@blueprint.get("/channels/unread-counts")
@blueprint.output(ChatUnreadCountsSchema)
def get_chat_unread_counts() -> ChatUnreadCountsSchema:
    return get_unread_counts(get_actor())


@blueprint.put("/channels/<uuid:channel_id>/mute")
@blueprint.output(ChannelStatusSchema)
def mute_channel(channel_id: UUID) -> ChannelStatusSchema:
    return set_muted(get_actor(), channel_id, is_muted=True)


@blueprint.delete("/channels/<uuid:channel_id>/mute")
@blueprint.output(ChannelStatusSchema)
def unmute_channel(channel_id: UUID) -> ChannelStatusSchema:
    return set_muted(get_actor(), channel_id, is_muted=False)


@blueprint.get("/channels/<uuid:channel_id>/blocked-messages")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[MessageSchema])
def list_blocked_messages(channel_id: UUID, query: PageQuery) -> Page[MessageSchema]:
    return messages.list_blocked_messages(get_actor(), channel_id, query)


@blueprint.get("/messages/<uuid:message_id>/reactions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ReactionSchema])
def list_message_reactions(message_id: UUID, query: PageQuery) -> Page[ReactionSchema]:
    return messages.list_reactions(get_actor(), message_id, query)
