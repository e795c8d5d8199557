from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import clubs
from derkenar.schemas.base import Page
from derkenar.schemas.clubs import (
    ClubSchema,
    ClubsQuery,
    CreateClubRequest,
    OwnClubsQuery,
    UpdateClubRequest,
)
from derkenar.schemas.fields import OptionalIdempotencyHeaders
from derkenar.services.clubs import lifecycle

blueprint = APIBlueprint("clubs", __name__)


@blueprint.get("/clubs")
@blueprint.input(ClubsQuery, location="query", arg_name="query")
@blueprint.output(Page[ClubSchema])
def list_clubs(query: ClubsQuery) -> Page[ClubSchema]:
    return clubs.list_clubs(get_actor(), query)


@blueprint.get("/me/clubs")
@blueprint.input(OwnClubsQuery, location="query", arg_name="query")
@blueprint.output(Page[ClubSchema])
def list_own_clubs(query: OwnClubsQuery) -> Page[ClubSchema]:
    return clubs.list_own_clubs(get_actor(), query)


@blueprint.post("/clubs")
@blueprint.input(OptionalIdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CreateClubRequest, arg_name="body")
@blueprint.output(ClubSchema, status_code=201)
def create_club(headers: OptionalIdempotencyHeaders, body: CreateClubRequest) -> ClubSchema:
    club = lifecycle.create_club(get_actor(), body, headers.idempotency_key)
    return clubs.get_club(get_actor(), club.id)


@blueprint.get("/clubs/<uuid:club_id>")
@blueprint.output(ClubSchema)
def get_club(club_id: UUID) -> ClubSchema:
    return clubs.get_club(get_actor(), club_id)


@blueprint.patch("/clubs/<uuid:club_id>")
@blueprint.input(UpdateClubRequest, arg_name="body")
@blueprint.output(ClubSchema)
def update_club(club_id: UUID, body: UpdateClubRequest) -> ClubSchema:
    lifecycle.update_club(get_actor(), club_id, body)
    return clubs.get_club(get_actor(), club_id)


@blueprint.delete("/clubs/<uuid:club_id>")
@blueprint.output({}, status_code=204)
def delete_club(club_id: UUID) -> str:
    lifecycle.delete_club(get_actor(), club_id)
    return ""
