from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries.chat import conversations as conversation_queries
from derkenar.schemas.base import Page
from derkenar.schemas.conversations import (
    ConversationQuery,
    ConversationSchema,
    StartConversationRequest,
)
from derkenar.services.chat import conversations

blueprint = APIBlueprint("conversations", __name__)


@blueprint.get("/conversations")
@blueprint.input(ConversationQuery, location="query", arg_name="query")
@blueprint.output(Page[ConversationSchema])
def list_conversations(query: ConversationQuery) -> Page[ConversationSchema]:
    return conversation_queries.list_conversations(get_actor(), query)


@blueprint.post("/conversations")
@blueprint.input(StartConversationRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def start_conversation(body: StartConversationRequest) -> ConversationSchema:
    conversation = conversations.start_conversation(get_actor(), body.user_id)
    return conversation_queries.get_conversation(get_actor(), conversation.id)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.output(ConversationSchema)
def get_conversation(conversation_id: UUID) -> ConversationSchema:
    return conversation_queries.get_conversation(get_actor(), conversation_id)


@blueprint.put("/conversations/<uuid:conversation_id>/acceptance")
@blueprint.output(ConversationSchema)
def accept_conversation(conversation_id: UUID) -> ConversationSchema:
    conversations.accept_conversation(get_actor(), conversation_id)
    return conversation_queries.get_conversation(get_actor(), conversation_id)


@blueprint.delete("/conversations/<uuid:conversation_id>")
@blueprint.output({}, status_code=204)
def delete_conversation(conversation_id: UUID) -> str:
    conversations.delete_conversation(get_actor(), conversation_id)
    return ""
