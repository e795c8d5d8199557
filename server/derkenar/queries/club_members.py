from uuid import UUID

from sqlalchemy import bindparam, case, exists, or_, select

from derkenar.access.clubs import (
    get_readable_club,
    get_visible_club,
    require_club_admin,
)
from derkenar.access.users import is_not_blocked
from derkenar.models.club import Membership, MembershipState
from derkenar.models.user import User
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.summaries import Fields, label_fields, select_user_summary
from derkenar.queries.user_search import HAS_MATCHING_NAME, NAME_TSQUERY, build_name_tsquery
from derkenar.schemas.base import Page
from derkenar.schemas.clubs import (
    ClubMemberSchema,
    ManagedMemberSchema,
    MembershipsQuery,
    MembersQuery,
)

MEMBER_ORDER = (Membership.role_rank, Membership.changed_at, Membership.user_id)
HAS_MATCHING_USER = or_(
    NAME_TSQUERY.is_(None), exists().where(User.id == Membership.user_id, HAS_MATCHING_NAME)
)


def get_membership_fields(membership: type[Membership] = Membership) -> Fields:
    return {
        "club_id": membership.club_id,
        "user_id": membership.user_id,
        "role": membership.role,
        "state": membership.state,
        "joined_at": membership.joined_at,
    }


# Not prepared: a common prefix is best read in member order, and a rare name from the GIN index.
CLUB_MEMBERSHIPS = (
    select(
        *label_fields(get_membership_fields()),
        select_user_summary(Membership.user_id).label("user"),
    )
    .execution_options(prepare=False)
    .where(Membership.club_id == bindparam("club_id"), HAS_MATCHING_USER)
)

VISIBLE_MEMBERS = paginate_statement(
    CLUB_MEMBERSHIPS.where(
        Membership.state == MembershipState.ACTIVE, is_not_blocked(Membership.user_id)
    ),
    order_by=MEMBER_ORDER,
    descending=False,
)
MANAGED_MEMBERS = paginate_statement(
    CLUB_MEMBERSHIPS.add_columns(
        case((is_not_blocked(Membership.user_id), Membership.request_note), else_="").label("note"),
        Membership.changed_at,
    ).where(Membership.state == bindparam("state")),
    order_by=MEMBER_ORDER,
    descending=False,
)


def list_members(viewer: User, club_id: UUID, query: MembersQuery) -> Page[ClubMemberSchema]:
    club = get_readable_club(viewer, club_id)
    return fetch_page(
        VISIBLE_MEMBERS,
        ClubMemberSchema,
        query,
        viewer_id=viewer.id,
        club_id=club.id,
        name_tsquery=build_name_tsquery(query.q),
    )


def list_managed_members(
    viewer: User, club_id: UUID, query: MembershipsQuery
) -> Page[ManagedMemberSchema]:
    """Includes users who have a block with the viewer, without the notes of their requests."""
    club = get_visible_club(viewer, club_id)
    require_club_admin(viewer, club)
    return fetch_page(
        MANAGED_MEMBERS,
        ManagedMemberSchema,
        query,
        viewer_id=viewer.id,
        club_id=club.id,
        state=query.state,
        name_tsquery=build_name_tsquery(query.q),
    )
