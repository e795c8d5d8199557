from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries.readings import checkpoints as checkpoint_queries
from derkenar.queries.readings import pages, readings
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.clubs import ClubSchema
from derkenar.schemas.fields import OptionalIdempotencyHeaders
from derkenar.schemas.readings import (
    CheckpointSchema,
    CheckpointSummarySchema,
    CreateCheckpointRequest,
    RatedReadingSchema,
    ReadingDetailSchema,
    StartReadingRequest,
    UpdateCheckpointRequest,
    ViewerPageQuery,
    ViewerPageSchema,
)
from derkenar.services.readings import checkpoints, lifecycle

blueprint = APIBlueprint("readings", __name__)


@blueprint.get("/clubs/<uuid:club_id>/readings")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[RatedReadingSchema])
def list_club_readings(club_id: UUID, query: PageQuery) -> Page[RatedReadingSchema]:
    return readings.list_club_readings(get_actor(), club_id, query)


@blueprint.post("/clubs/<uuid:club_id>/readings")
@blueprint.input(StartReadingRequest, arg_name="body")
@blueprint.output(ReadingDetailSchema, status_code=201)
def start_reading(club_id: UUID, body: StartReadingRequest) -> ReadingDetailSchema:
    reading = lifecycle.start_reading(get_actor(), club_id, body.book_id)
    return readings.get_reading(get_actor(), reading.id)


@blueprint.get("/readings/<uuid:reading_id>")
@blueprint.output(ReadingDetailSchema)
def get_reading(reading_id: UUID) -> ReadingDetailSchema:
    return readings.get_reading(get_actor(), reading_id)


@blueprint.put("/readings/<uuid:reading_id>/completion")
@blueprint.output(ReadingDetailSchema)
def finish_reading(reading_id: UUID) -> ReadingDetailSchema:
    lifecycle.finish_reading(get_actor(), reading_id)
    return readings.get_reading(get_actor(), reading_id)


@blueprint.delete("/readings/<uuid:reading_id>")
@blueprint.output({}, status_code=204)
def delete_reading(reading_id: UUID) -> str:
    lifecycle.delete_reading(get_actor(), reading_id)
    return ""


@blueprint.get("/readings/<uuid:reading_id>/checkpoints")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[CheckpointSchema])
def list_checkpoints(reading_id: UUID, query: PageQuery) -> Page[CheckpointSchema]:
    return checkpoint_queries.list_checkpoints(get_actor(), reading_id, query)


@blueprint.post("/readings/<uuid:reading_id>/checkpoints")
@blueprint.input(OptionalIdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CreateCheckpointRequest, arg_name="body")
@blueprint.output(CheckpointSummarySchema, status_code=201)
def create_checkpoint(
    reading_id: UUID, headers: OptionalIdempotencyHeaders, body: CreateCheckpointRequest
) -> CheckpointSummarySchema:
    checkpoint = checkpoints.create_checkpoint(
        get_actor(), reading_id, body, headers.idempotency_key
    )
    return checkpoint_queries.serialize_checkpoint(get_actor(), checkpoint)


@blueprint.patch("/readings/<uuid:reading_id>/checkpoints/<uuid:checkpoint_id>")
@blueprint.input(UpdateCheckpointRequest, arg_name="body")
@blueprint.output(CheckpointSummarySchema)
def update_checkpoint(
    reading_id: UUID, checkpoint_id: UUID, body: UpdateCheckpointRequest
) -> CheckpointSummarySchema:
    checkpoint = checkpoints.update_checkpoint(get_actor(), reading_id, checkpoint_id, body)
    return checkpoint_queries.serialize_checkpoint(get_actor(), checkpoint)


@blueprint.delete("/readings/<uuid:reading_id>/checkpoints/<uuid:checkpoint_id>")
@blueprint.output({}, status_code=204)
def delete_checkpoint(reading_id: UUID, checkpoint_id: UUID) -> str:
    checkpoints.delete_checkpoint(get_actor(), reading_id, checkpoint_id)
    return ""


@blueprint.get("/books/<uuid:book_id>/clubs")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ClubSchema])
def list_reading_clubs(book_id: UUID, query: PageQuery) -> Page[ClubSchema]:
    return readings.list_reading_clubs(get_actor(), book_id, query)


@blueprint.get("/books/<uuid:book_id>/viewer-page")
@blueprint.input(ViewerPageQuery, location="query", arg_name="query")
@blueprint.output(ViewerPageSchema)
def get_viewer_page(book_id: UUID, query: ViewerPageQuery) -> ViewerPageSchema:
    return pages.get_viewer_page(get_actor(), book_id, query)
