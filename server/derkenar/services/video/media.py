"""The Janus sessions of this process's sockets.

Each function commits before it waits for Janus, so that a slow Janus holds no database connection.
"""

import re
from uuid import uuid4

from derkenar.access.video import CallAccess, get_joined_participant, require_admission
from derkenar.database import commit_transaction
from derkenar.errors.common import InvalidInputError
from derkenar.integrations.janus.media_session import MediaSession
from derkenar.integrations.janus.rooms import AUDIO_MID, VIDEO_MID, ensure_room, set_feed_muted
from derkenar.integrations.janus.session import JanusSession
from derkenar.integrations.video_events import SocketMediaListener
from derkenar.queries.video import get_lobby
from derkenar.schemas.video import (
    CallJoinResultSchema,
    CallLobbySchema,
    JoinCallRequest,
    MediaAnswerSchema,
    SdpRequest,
    SubscribeMediaRequest,
)
from derkenar.services.video.participants import MAX_PARTICIPANTS, join_call

PUBLISHED_MEDIA_LINES = ["m=audio", f"a=mid:{AUDIO_MID}", "m=video", f"a=mid:{VIDEO_MID}"]

sessions_by_socket_id: dict[str, MediaSession] = {}


def preview_call(access: CallAccess) -> CallLobbySchema:
    """Also connects to Janus, so that the user learns before the preview that it is down."""
    require_admission(access)
    lobby = get_lobby(access)
    commit_transaction()
    JanusSession().close()
    return lobby


def open_media_session(
    access: CallAccess, request: JoinCallRequest, socket_id: str
) -> CallJoinResultSchema:
    require_admission(access)
    commit_transaction()
    feed_id = uuid4()
    ensure_room(access.call.id, MAX_PARTICIPANTS)
    media_session = MediaSession(access.call.id, feed_id, SocketMediaListener(socket_id))
    try:
        result = join_call(access, request, socket_id, feed_id)
    except Exception:
        media_session.close()
        raise
    close_media_session(socket_id)
    sessions_by_socket_id[socket_id] = media_session
    return result


def close_media_session(socket_id: str) -> None:
    if media_session := sessions_by_socket_id.pop(socket_id, None):
        media_session.close()


def publish_media(access: CallAccess, request: SdpRequest, socket_id: str) -> MediaAnswerSchema:
    # A mute applies to AUDIO_MID, so audio under any other mid would escape it.
    if re.findall(r"^(?:m=|a=mid:)\S+", request.sdp, re.MULTILINE) != PUBLISHED_MEDIA_LINES:
        raise InvalidInputError(fields={"sdp": f"Expected the lines {PUBLISHED_MEDIA_LINES}"})
    answer_sdp = get_media_session(access, socket_id).publish(request.sdp)
    # No media flows before the page has the answer, so the mute is back in time.
    participant = get_joined_participant(access, socket_id)
    commit_transaction()
    if participant.is_muted:
        set_feed_muted(access.call.id, participant.feed_id, is_muted=True)
    return MediaAnswerSchema(sdp=answer_sdp)


def subscribe_to_media(access: CallAccess, request: SubscribeMediaRequest, socket_id: str) -> None:
    video_feed_ids = {str(feed_id) for feed_id in request.video_feed_ids}
    get_media_session(access, socket_id).subscribe(video_feed_ids, request.quality)


def accept_answer(access: CallAccess, request: SdpRequest, socket_id: str) -> None:
    get_media_session(access, socket_id).accept_answer(request.sdp)


def get_media_session(access: CallAccess, socket_id: str) -> MediaSession:
    get_joined_participant(access, socket_id)
    commit_transaction()
    return sessions_by_socket_id[socket_id]
