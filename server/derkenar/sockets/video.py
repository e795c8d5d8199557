"""Signaling for the video room page, which authenticates with a ticket instead of a token."""

import logging
from collections.abc import Callable

from flask import session
from socketio import exceptions

from derkenar.access.lookup import get_row
from derkenar.access.video import CallAccess, get_call_access
from derkenar.database import commit_transaction
from derkenar.errors.video import VideoTicketInvalidError, VideoUnavailableError
from derkenar.extensions import socketio
from derkenar.integrations.janus.errors import JanusError
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.integrations.video_events import VIDEO_NAMESPACE
from derkenar.models.video import Call
from derkenar.queries.video import get_roster
from derkenar.schemas.base import ResponseModel
from derkenar.schemas.errors import serialize_error
from derkenar.schemas.video import (
    CallJoinResultSchema,
    CallLobbySchema,
    CallRosterSchema,
    EmptyCallRequest,
    JoinCallRequest,
    MediaAnswerSchema,
    MuteParticipantRequest,
    RemoveParticipantRequest,
    SdpRequest,
    SubscribeMediaRequest,
    UpdateParticipantRequest,
)
from derkenar.services.sessions import authenticate_session
from derkenar.services.video import media, moderation, participants, tickets
from derkenar.sockets.dispatch import (
    EVENT_LIMIT,
    Acknowledgement,
    PayloadT,
    get_socket_id,
    parse_payload,
    run_in_transaction,
)

logger = logging.getLogger(__name__)


def register_video_events() -> None:
    socketio.on_event("connect", handle_connect, VIDEO_NAMESPACE)
    socketio.on_event("disconnect", handle_disconnect, VIDEO_NAMESPACE)
    register_call_event("call:preview", EmptyCallRequest, preview_call)
    register_call_event("call:join", JoinCallRequest, join_call)
    register_call_event("call:heartbeat", EmptyCallRequest, record_heartbeat)
    register_call_event("call:end", EmptyCallRequest, end_call)
    register_call_event("participant:update", UpdateParticipantRequest, update_participant)
    register_call_event("participant:mute", MuteParticipantRequest, moderation.mute_participant)
    register_call_event(
        "participant:remove", RemoveParticipantRequest, moderation.remove_participant
    )
    register_call_event("media:publish", SdpRequest, publish_media)
    register_call_event("media:subscribe", SubscribeMediaRequest, subscribe_to_media)
    register_call_event("media:answer", SdpRequest, accept_answer)


def register_call_event(
    event: str,
    payload_model: type[PayloadT],
    handler: Callable[[CallAccess, PayloadT], ResponseModel | None],
) -> None:
    """Call `handler(access, payload)` for `event`, checking session and membership each time."""

    def call_handler(payload: object) -> ResponseModel | None:
        actor = authenticate_session(session["ticket_session_id"])
        enforce_rate_limit(EVENT_LIMIT, f"video:{actor.id}")
        access = get_call_access(actor, get_ticket_call())
        try:
            return handler(access, parse_payload(payload_model, payload))
        except JanusError as error:
            logger.warning("Janus request failed during %s: %s", event, error)
            raise VideoUnavailableError from error

    def handle_event(payload: object = None, *_extra_arguments: object) -> Acknowledgement:
        return run_in_transaction(lambda: call_handler(payload))

    socketio.on_event(event, handle_event, VIDEO_NAMESPACE)


def handle_connect(auth: object = None) -> None:
    try:
        ticket = tickets.redeem_ticket(auth.get("ticket") if isinstance(auth, dict) else None)
    except VideoTicketInvalidError as error:
        raise exceptions.ConnectionRefusedError(error.code, serialize_error(error)) from error
    session.update(ticket_session_id=ticket.session_id, ticket_call_id=ticket.call_id)
    commit_transaction()


def handle_disconnect(_reason: str) -> None:
    media.close_media_session(get_socket_id())
    run_in_transaction(lambda: participants.leave_call(get_ticket_call(), get_socket_id()))


def preview_call(access: CallAccess, _payload: EmptyCallRequest) -> CallLobbySchema:
    return media.preview_call(access)


def join_call(access: CallAccess, payload: JoinCallRequest) -> CallJoinResultSchema:
    return media.open_media_session(access, payload, get_socket_id())


def record_heartbeat(access: CallAccess, _payload: EmptyCallRequest) -> CallRosterSchema:
    participants.record_heartbeat(access, get_socket_id())
    return get_roster(access.call)


def end_call(access: CallAccess, _payload: EmptyCallRequest) -> None:
    moderation.end_call_for_all(access)


def update_participant(access: CallAccess, payload: UpdateParticipantRequest) -> None:
    participants.update_participant(access, payload, get_socket_id())


def publish_media(access: CallAccess, payload: SdpRequest) -> MediaAnswerSchema:
    return media.publish_media(access, payload, get_socket_id())


def subscribe_to_media(access: CallAccess, payload: SubscribeMediaRequest) -> None:
    media.subscribe_to_media(access, payload, get_socket_id())


def accept_answer(access: CallAccess, payload: SdpRequest) -> None:
    media.accept_answer(access, payload, get_socket_id())


def get_ticket_call() -> Call:
    return get_row(Call, Call.id == session["ticket_call_id"])
