from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, exists, false, func, select

from derkenar.access.viewer import CURRENT_TIME, VIEWER_ID
from derkenar.models.chat import Message
from derkenar.models.poll import Poll, PollOption, PollVote
from derkenar.models.reading import Reading
from derkenar.models.user import User
from derkenar.queries.rows import build_json_array, build_json_object, fetch_one
from derkenar.queries.summaries import Fields, label_fields, select_book_summary
from derkenar.schemas.polls import PollSchema


def select_options() -> ColumnElement[Any]:
    is_option_vote = PollVote.option_id == PollOption.id
    option = build_json_object(
        id=PollOption.id,
        book=select_book_summary(PollOption.book_id),
        starts_at=PollOption.starts_at,
        vote_count=select(func.count()).where(is_option_vote).scalar_subquery(),
        has_own_vote=exists().where(is_option_vote, PollVote.user_id == VIEWER_ID),
        is_own_nomination=func.coalesce(PollOption.nominator_id == VIEWER_ID, false()),
        is_winner=PollOption.is_winner,
    )
    return build_json_array(
        select(option)
        .where(PollOption.poll_id == Poll.id)
        .order_by(PollOption.starts_at, PollOption.position)
        .correlate(Poll)
    )


POLL_FIELDS: Fields = {
    "id": Poll.id,
    "club_id": Poll.club_id,
    "kind": Poll.kind,
    "allows_nominations": Poll.allows_nominations,
    "closes_at": Poll.closes_at,
    "is_closed": Poll.closes_at <= CURRENT_TIME,
    "options": select_options(),
    "voter_count": select(func.count(PollVote.user_id.distinct()))
    .join_from(PollVote, PollOption)
    .where(PollOption.poll_id == Poll.id)
    .scalar_subquery(),
    "is_reading_started": exists().where(
        PollOption.poll_id == Poll.id,
        Reading.book_id == PollOption.book_id,
        Reading.club_id == Poll.club_id,
        Reading.started_at >= Poll.closes_at,
        Reading.deleted_at.is_(None),
    ),
}
POLL_BY_ID = select(*label_fields(POLL_FIELDS)).where(Poll.id == bindparam("poll_id"))


def select_message_poll() -> ColumnElement[Any]:
    poll = select(build_json_object(**POLL_FIELDS)).where(Poll.id == Message.poll_id)
    return case((Message.poll_id.is_not(None), poll.correlate(Message).scalar_subquery()))


def get_poll(viewer: User | None, poll_id: UUID) -> PollSchema:
    """The caller has checked the access. Without a viewer, the result marks no vote as own."""
    return fetch_one(POLL_BY_ID, PollSchema, viewer_id=viewer and viewer.id, poll_id=poll_id)
