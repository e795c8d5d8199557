"""Search and suggestions list users in tiers of descending priority, newest account first.

Each tier reads at most one page by index, so the cost does not grow with the match count.
"""

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    Subquery,
    Text,
    Uuid,
    and_,
    bindparam,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from derkenar.access.users import is_user_visible
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.follow import Follow
from derkenar.models.user import User, UserStatus
from derkenar.queries.city_distances import sort_cities_by_distance
from derkenar.queries.pagination import (
    ROW_LIMIT,
    AnySelect,
    PaginatedStatement,
    fetch_page,
    paginate_statement,
)
from derkenar.queries.users import LISTED_USERS
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.users import ListedUserSchema, UserSearchQuery
from derkenar.utils.folding import fold_text
from derkenar.utils.search_lexemes import split_query_words

NO_CITY = ""

CURSOR_PRIORITY = bindparam("cursor_0", None, type_=Integer)
CURSOR = tuple_(
    CURSOR_PRIORITY,
    bindparam("cursor_1", None, type_=DateTime(timezone=True)),
    bindparam("cursor_2", None, type_=Uuid()),
)
NAME_TSQUERY = bindparam("name_tsquery", type_=Text)

# Takes the `name_tsquery` parameter from `build_name_tsquery`.
HAS_MATCHING_NAME = or_(
    NAME_TSQUERY.is_(None), User.search_lexemes.bool_op("@@")(NAME_TSQUERY.cast(TSQUERY))
)
FOLLOWEE_IDS = select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID)
IS_SUGGESTED = and_(
    User.id != VIEWER_ID,
    User.status == UserStatus.ACTIVE,
    User.rules_accepted_at.is_not(None),
    User.id.not_in(FOLLOWEE_IDS),
)


def select_tier(priority: ColumnElement[int], *conditions: ColumnElement[bool]) -> AnySelect:
    # The first comparison skips a finished tier without reading its rows.
    is_after_cursor = and_(
        priority <= CURSOR_PRIORITY, tuple_(priority, User.created_at, User.id) < CURSOR
    )
    return (
        select(priority.label("priority"), User.created_at, User.id)
        .where(*conditions, is_user_visible(), or_(CURSOR_PRIORITY.is_(None), is_after_cursor))
        .order_by(User.created_at.desc(), User.id.desc())
        .limit(ROW_LIMIT)
        .correlate_except(User)
    )


def select_search_tiers() -> Subquery:
    has_exact_handle = User.handle == bindparam("handle")
    return union_all(
        select_tier(literal(2), has_exact_handle),
        select_tier(literal(1), ~has_exact_handle, HAS_MATCHING_NAME, User.id.in_(FOLLOWEE_IDS)),
        select_tier(literal(0), ~has_exact_handle, HAS_MATCHING_NAME, User.id.not_in(FOLLOWEE_IDS)),
    ).subquery()


def select_city_tiers() -> Subquery:
    """A city's priority is its position in the `cities` parameter."""
    positions = (
        func.unnest(bindparam("cities", type_=ARRAY(Text)))
        .table_valued("name", with_ordinality="position")
        .render_derived()
    )
    priority = positions.c.position.cast(Integer).label("priority")
    # Sorted input lets PostgreSQL stop at the city that fills the page.
    cities = select(positions.c.name, priority).order_by(priority.desc()).subquery()
    is_in_city = func.coalesce(User.city.cast(Text), NO_CITY) == cities.c.name
    tier = select_tier(cities.c.priority, IS_SUGGESTED, is_in_city).lateral()
    return (
        select(cities.c.priority, tier.c.created_at, tier.c.id)
        .join_from(cities, tier, true())
        .subquery()
    )


def paginate_tiers(tiers: Subquery, *, prepare: bool = True) -> PaginatedStatement:
    keys = (
        select(tiers).order_by(*(column.desc() for column in tiers.c)).limit(ROW_LIMIT).subquery()
    )
    users = LISTED_USERS.join_from(keys, User, User.id == keys.c.id).execution_options(
        prepare=prepare
    )
    return paginate_statement(users, order_by=list(keys.c), descending=True)


# A common prefix is best read in creation order, and a rare name from the GIN index.
MATCHING_USERS = paginate_tiers(select_search_tiers(), prepare=False)
NEAREST_USERS = paginate_tiers(select_city_tiers())
NEWEST_USERS = paginate_tiers(select_tier(literal(0), IS_SUGGESTED).subquery())


def build_name_tsquery(search_text: str) -> str | None:
    """An empty `search_text` matches every user; one without a word matches none."""
    return " & ".join(split_query_words(search_text)) if search_text else None


def search_users(viewer: User, query: UserSearchQuery) -> Page[ListedUserSchema]:
    """List the exact handle first, then the users whom the viewer follows, then the rest."""
    return fetch_page(
        MATCHING_USERS,
        ListedUserSchema,
        query,
        viewer_id=viewer.id,
        handle=fold_text(query.q).removeprefix("@"),
        name_tsquery=build_name_tsquery(query.q),
    )


def list_suggested_users(viewer: User, query: PageQuery) -> Page[ListedUserSchema]:
    """List users whom the viewer does not follow, nearest city first. Popularity is ignored."""
    if viewer.city is None:
        return fetch_page(NEWEST_USERS, ListedUserSchema, query, viewer_id=viewer.id)
    cities = [NO_CITY, *reversed(sort_cities_by_distance(viewer.city))]
    return fetch_page(NEAREST_USERS, ListedUserSchema, query, viewer_id=viewer.id, cities=cities)
