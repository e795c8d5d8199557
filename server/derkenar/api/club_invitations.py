from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from derkenar.api.authentication import allow_anonymous, get_actor, get_client_address
from derkenar.api.html import render_page
from derkenar.queries import clubs
from derkenar.schemas.clubs import ClubSchema, InvitationSchema, MembershipSchema
from derkenar.services.clubs import invitations

blueprint = APIBlueprint("club_invitations", __name__)


@blueprint.get("/clubs/<uuid:club_id>/invitation")
@blueprint.output(InvitationSchema)
def get_club_invitation(club_id: UUID) -> InvitationSchema:
    return InvitationSchema(code=invitations.get_invitation_code(get_actor(), club_id))


@blueprint.put("/clubs/<uuid:club_id>/invitation")
@blueprint.output(InvitationSchema)
def create_club_invitation(club_id: UUID) -> InvitationSchema:
    return InvitationSchema(code=invitations.create_invitation_code(get_actor(), club_id))


@blueprint.delete("/clubs/<uuid:club_id>/invitation")
@blueprint.output({}, status_code=204)
def revoke_club_invitation(club_id: UUID) -> str:
    invitations.revoke_invitation_code(get_actor(), club_id)
    return ""


@blueprint.get("/invitations/<code>")
@blueprint.output(ClubSchema)
def get_inviting_club(code: str) -> ClubSchema:
    club = invitations.get_inviting_club(get_actor(), code)
    return clubs.get_club(get_actor(), club.id)


@blueprint.put("/invitations/<code>/acceptance")
@blueprint.output(MembershipSchema)
def accept_invitation(code: str) -> MembershipSchema:
    return MembershipSchema.model_validate(invitations.accept_invitation(get_actor(), code))


@blueprint.get("/links/invitations/<code>")
@blueprint.doc(hide=True)
@allow_anonymous
def get_invitation_page(code: str) -> Response:
    club = invitations.find_inviting_club_anonymously(get_client_address(), code)
    if club is None:
        return render_page("invitation_not_found.html", status=404)
    return render_page("invitation.html", club=club)
