from derkenar.errors.common import ApiError


class MembersOnlyError(ApiError):
    status = 403
    code = "members_only"
    message = "Only active members of the club have access"


class RemovedFromClubError(ApiError):
    status = 403
    code = "removed_from_club"
    message = "A removed member cannot rejoin until a club admin allows it"


class OwnerCannotLeaveError(ApiError):
    status = 409
    code = "owner_cannot_leave"
    message = "The owner must transfer ownership before leaving or changing role"


class MembershipChangedError(ApiError):
    status = 409
    code = "membership_changed"
    message = "The membership is not in the state that this change requires"


class InvitationNotFoundError(ApiError):
    status = 404
    code = "invitation_not_found"
    message = "The invitation code is unknown or revoked"
