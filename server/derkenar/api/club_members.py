from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import club_members
from derkenar.schemas.base import Page
from derkenar.schemas.clubs import (
    ClubMemberSchema,
    JoinClubRequest,
    JoinDecisionRequest,
    ManagedMemberSchema,
    MembershipSchema,
    MembershipsQuery,
    MembersQuery,
    UpdateMemberRequest,
)
from derkenar.services.clubs import management, own_membership

blueprint = APIBlueprint("club_members", __name__)


@blueprint.put("/clubs/<uuid:club_id>/membership")
@blueprint.input(JoinClubRequest, arg_name="body")
@blueprint.output(MembershipSchema)
def join_club(club_id: UUID, body: JoinClubRequest) -> MembershipSchema:
    membership = own_membership.join_club(get_actor(), club_id, body.note)
    return MembershipSchema.model_validate(membership)


@blueprint.delete("/clubs/<uuid:club_id>/membership")
@blueprint.output({}, status_code=204)
def leave_club(club_id: UUID) -> str:
    own_membership.leave_club(get_actor(), club_id)
    return ""


@blueprint.get("/clubs/<uuid:club_id>/members")
@blueprint.input(MembersQuery, location="query", arg_name="query")
@blueprint.output(Page[ClubMemberSchema])
def list_club_members(club_id: UUID, query: MembersQuery) -> Page[ClubMemberSchema]:
    return club_members.list_members(get_actor(), club_id, query)


@blueprint.get("/clubs/<uuid:club_id>/memberships")
@blueprint.input(MembershipsQuery, location="query", arg_name="query")
@blueprint.output(Page[ManagedMemberSchema])
def list_managed_members(club_id: UUID, query: MembershipsQuery) -> Page[ManagedMemberSchema]:
    return club_members.list_managed_members(get_actor(), club_id, query)


@blueprint.post("/clubs/<uuid:club_id>/join-decisions")
@blueprint.input(JoinDecisionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def decide_join_requests(club_id: UUID, body: JoinDecisionRequest) -> str:
    management.decide_requests(get_actor(), club_id, body)
    return ""


@blueprint.patch("/clubs/<uuid:club_id>/members/<uuid:user_id>")
@blueprint.input(UpdateMemberRequest, arg_name="body")
@blueprint.output(MembershipSchema)
def update_club_member(club_id: UUID, user_id: UUID, body: UpdateMemberRequest) -> MembershipSchema:
    membership = management.update_member(get_actor(), club_id, user_id, body)
    return MembershipSchema.model_validate(membership)


@blueprint.delete("/clubs/<uuid:club_id>/members/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def remove_club_member(club_id: UUID, user_id: UUID) -> str:
    management.remove_member(get_actor(), club_id, user_id)
    return ""
