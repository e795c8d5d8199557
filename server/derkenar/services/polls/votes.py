from uuid import UUID

from sqlalchemy import delete

from derkenar.access.polls import lock_open_poll
from derkenar.errors.common import InvalidInputError
from derkenar.extensions import db
from derkenar.models.poll import PollKind, PollVote
from derkenar.models.user import User
from derkenar.services.chat.delivery import emit_message_change
from derkenar.services.polls.options import list_options


def set_votes(actor: User, poll_id: UUID, option_ids: list[UUID]) -> None:
    """Replace the actor's votes: at most one in a book poll, any number in a date poll."""
    access = lock_open_poll(actor, poll_id)
    selected_ids = set(option_ids)
    poll_option_ids = {option.id for option in list_options(access.poll)}
    if not selected_ids <= poll_option_ids:
        raise InvalidInputError(fields={"optionIds": "Must be options of this poll"})
    if access.poll.kind == PollKind.BOOK and len(selected_ids) > 1:
        raise InvalidInputError(fields={"optionIds": "A book poll takes one vote per member"})

    db.session.execute(
        delete(PollVote).where(
            PollVote.user_id == actor.id, PollVote.option_id.in_(poll_option_ids)
        )
    )
    db.session.add_all(
        PollVote(option_id=option_id, user_id=actor.id) for option_id in selected_ids
    )
    emit_message_change(access.message, affects_unread_count=False)
