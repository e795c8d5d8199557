from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries.polls import get_poll
from derkenar.schemas.fields import OptionalIdempotencyHeaders
from derkenar.schemas.polls import (
    CreatePollRequest,
    PollOptionRequest,
    PollSchema,
    PollVoteRequest,
    PollWinnerRequest,
)
from derkenar.services.polls import creation, options, results, votes

blueprint = APIBlueprint("polls", __name__)


@blueprint.post("/clubs/<uuid:club_id>/polls")
@blueprint.input(OptionalIdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CreatePollRequest, arg_name="body")
@blueprint.output(PollSchema, status_code=201)
def create_poll(
    club_id: UUID, headers: OptionalIdempotencyHeaders, body: CreatePollRequest
) -> PollSchema:
    poll = creation.create_poll(get_actor(), club_id, body, headers.idempotency_key)
    return get_poll(get_actor(), poll.id)


@blueprint.post("/polls/<uuid:poll_id>/options")
@blueprint.input(PollOptionRequest, arg_name="body")
@blueprint.output(PollSchema)
def nominate_poll_option(poll_id: UUID, body: PollOptionRequest) -> PollSchema:
    options.nominate_option(get_actor(), poll_id, body)
    return get_poll(get_actor(), poll_id)


@blueprint.delete("/polls/<uuid:poll_id>/options/<uuid:option_id>")
@blueprint.output(PollSchema)
def withdraw_poll_option(poll_id: UUID, option_id: UUID) -> PollSchema:
    options.withdraw_nomination(get_actor(), poll_id, option_id)
    return get_poll(get_actor(), poll_id)


@blueprint.put("/polls/<uuid:poll_id>/votes")
@blueprint.input(PollVoteRequest, arg_name="body")
@blueprint.output(PollSchema)
def set_poll_votes(poll_id: UUID, body: PollVoteRequest) -> PollSchema:
    votes.set_votes(get_actor(), poll_id, body.option_ids)
    return get_poll(get_actor(), poll_id)


@blueprint.put("/polls/<uuid:poll_id>/closure")
@blueprint.output(PollSchema)
def close_poll(poll_id: UUID) -> PollSchema:
    results.close_poll(get_actor(), poll_id)
    return get_poll(get_actor(), poll_id)


@blueprint.put("/polls/<uuid:poll_id>/winner")
@blueprint.input(PollWinnerRequest, arg_name="body")
@blueprint.output(PollSchema)
def break_poll_tie(poll_id: UUID, body: PollWinnerRequest) -> PollSchema:
    results.break_tie(get_actor(), poll_id, body.option_id)
    return get_poll(get_actor(), poll_id)
