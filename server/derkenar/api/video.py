from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, current_app

from derkenar.api.authentication import allow_anonymous, get_actor, get_session_id
from derkenar.config import get_settings
from derkenar.queries import video
from derkenar.schemas.video import ClubCallSchema, VideoTicketSchema
from derkenar.services.video import calls, tickets

blueprint = APIBlueprint("video", __name__)


@blueprint.post("/events/<uuid:event_id>/video-tickets")
@blueprint.output(VideoTicketSchema, status_code=201)
def create_event_video_ticket(event_id: UUID) -> VideoTicketSchema:
    return tickets.create_event_ticket(get_actor(), get_session_id(), event_id)


@blueprint.post("/clubs/<uuid:club_id>/video-tickets")
@blueprint.output(VideoTicketSchema, status_code=201)
def create_club_video_ticket(club_id: UUID) -> VideoTicketSchema:
    return tickets.create_club_ticket(get_actor(), get_session_id(), club_id)


@blueprint.get("/clubs/<uuid:club_id>/call")
@blueprint.output(ClubCallSchema)
def get_club_call(club_id: UUID) -> ClubCallSchema:
    return video.get_club_call(get_actor(), club_id)


@blueprint.put("/clubs/<uuid:club_id>/call")
@blueprint.output(ClubCallSchema)
def start_club_call(club_id: UUID) -> ClubCallSchema:
    calls.start_club_call(get_actor(), club_id)
    return video.get_club_call(get_actor(), club_id)


@blueprint.get("/video-rooms/<uuid:room_id>")
@blueprint.doc(hide=True)
@allow_anonymous
def get_video_room_page(room_id: UUID) -> Response:
    """Every room has the same page; its ticket decides which call it joins."""
    settings = get_settings()
    socket_origin = settings.public_url.replace("http", "ws", 1)
    frame_ancestors = " ".join(settings.cors_origins) or "'none'"
    response = current_app.send_static_file("video-room/index.html")
    response.headers["Content-Security-Policy"] = (
        f"default-src 'self'; connect-src {socket_origin}; frame-ancestors {frame_ancestors}"
    )
    return response
