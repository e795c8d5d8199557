from uuid import UUID

from apiflask import APIBlueprint
from apiflask.types import ResponsesObjectType
from flask import Response

from derkenar.api.authentication import get_actor
from derkenar.queries import events
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.events import (
    ClubEventSchema,
    CreateEventRequest,
    RsvpRequest,
    UpdateEventRequest,
)
from derkenar.schemas.fields import OptionalIdempotencyHeaders
from derkenar.schemas.summaries import UserSummarySchema
from derkenar.services.events import lifecycle, rsvps
from derkenar.services.events.calendar_file import build_calendar_file

CALENDAR_RESPONSES: ResponsesObjectType = {
    200: {
        "description": "iCalendar file",
        "content": {"text/calendar": {"schema": {"type": "string"}}},
    }
}

blueprint = APIBlueprint("events", __name__)


@blueprint.get("/clubs/<uuid:club_id>/events")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ClubEventSchema])
def list_club_events(club_id: UUID, query: PageQuery) -> Page[ClubEventSchema]:
    return events.list_club_events(get_actor(), club_id, query)


@blueprint.get("/me/events")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ClubEventSchema])
def list_own_events(query: PageQuery) -> Page[ClubEventSchema]:
    return events.list_own_events(get_actor(), query)


@blueprint.post("/clubs/<uuid:club_id>/events")
@blueprint.input(OptionalIdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CreateEventRequest, arg_name="body")
@blueprint.output(ClubEventSchema, status_code=201)
def create_event(
    club_id: UUID, headers: OptionalIdempotencyHeaders, body: CreateEventRequest
) -> ClubEventSchema:
    event = lifecycle.create_event(get_actor(), club_id, body, headers.idempotency_key)
    return events.get_event(get_actor(), event.id)


@blueprint.get("/events/<uuid:event_id>")
@blueprint.output(ClubEventSchema)
def get_event(event_id: UUID) -> ClubEventSchema:
    return events.get_event(get_actor(), event_id)


@blueprint.patch("/events/<uuid:event_id>")
@blueprint.input(UpdateEventRequest, arg_name="body")
@blueprint.output(ClubEventSchema)
def update_event(event_id: UUID, body: UpdateEventRequest) -> ClubEventSchema:
    lifecycle.update_event(get_actor(), event_id, body)
    return events.get_event(get_actor(), event_id)


@blueprint.put("/events/<uuid:event_id>/cancellation")
@blueprint.output(ClubEventSchema)
def cancel_event(event_id: UUID) -> ClubEventSchema:
    lifecycle.cancel_event(get_actor(), event_id)
    return events.get_event(get_actor(), event_id)


@blueprint.put("/events/<uuid:event_id>/rsvp")
@blueprint.input(RsvpRequest, arg_name="body")
@blueprint.output(ClubEventSchema)
def set_rsvp(event_id: UUID, body: RsvpRequest) -> ClubEventSchema:
    rsvps.set_rsvp(get_actor(), event_id, body.answer)
    return events.get_event(get_actor(), event_id)


@blueprint.put("/events/<uuid:event_id>/waitlist")
@blueprint.output(ClubEventSchema)
def join_waitlist(event_id: UUID) -> ClubEventSchema:
    rsvps.join_waitlist(get_actor(), event_id)
    return events.get_event(get_actor(), event_id)


@blueprint.delete("/events/<uuid:event_id>/waitlist")
@blueprint.output(ClubEventSchema)
def leave_waitlist(event_id: UUID) -> ClubEventSchema:
    rsvps.leave_waitlist(get_actor(), event_id)
    return events.get_event(get_actor(), event_id)


@blueprint.get("/events/<uuid:event_id>/attendees")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[UserSummarySchema])
def list_event_attendees(event_id: UUID, query: PageQuery) -> Page[UserSummarySchema]:
    return events.list_attendees(get_actor(), event_id, query)


@blueprint.get("/events/<uuid:event_id>/calendar")
@blueprint.doc(responses=CALENDAR_RESPONSES)
def get_event_calendar(event_id: UUID) -> Response:
    content = build_calendar_file(events.get_event(get_actor(), event_id))
    return Response(content, mimetype="text/calendar")
