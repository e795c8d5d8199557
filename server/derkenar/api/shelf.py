from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import shelf
from derkenar.schemas.base import Page
from derkenar.schemas.shelf import (
    PrivateShelfEntrySchema,
    RemoveShelfEntryQuery,
    SetShelfEntryRequest,
    ShelfCountsQuery,
    ShelfCountsSchema,
    ShelfEntrySchema,
    ShelfQuery,
    SwitchEditionRequest,
)
from derkenar.services.shelf import entries

blueprint = APIBlueprint("shelf", __name__)


@blueprint.get("/users/<uuid:user_id>/shelf")
@blueprint.input(ShelfQuery, location="query", arg_name="query")
@blueprint.output(Page[ShelfEntrySchema])
def list_shelf_entries(user_id: UUID, query: ShelfQuery) -> Page[ShelfEntrySchema]:
    return shelf.list_shelf_entries(get_actor(), user_id, query)


@blueprint.get("/users/<uuid:user_id>/shelf-counts")
@blueprint.input(ShelfCountsQuery, location="query", arg_name="query")
@blueprint.output(ShelfCountsSchema)
def count_shelf_entries(user_id: UUID, query: ShelfCountsQuery) -> ShelfCountsSchema:
    return shelf.count_shelf_entries(get_actor(), user_id, query)


@blueprint.put("/shelf/<uuid:book_id>")
@blueprint.input(SetShelfEntryRequest, arg_name="body")
@blueprint.output(PrivateShelfEntrySchema)
def set_shelf_entry(book_id: UUID, body: SetShelfEntryRequest) -> PrivateShelfEntrySchema:
    return shelf.get_private_entry(entries.set_shelf_entry(get_actor(), book_id, body))


@blueprint.delete("/shelf/<uuid:book_id>")
@blueprint.input(RemoveShelfEntryQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def remove_shelf_entry(book_id: UUID, query: RemoveShelfEntryQuery) -> str:
    entries.remove_shelf_entry(get_actor(), book_id, query)
    return ""


@blueprint.put("/shelf/<uuid:book_id>/edition")
@blueprint.input(SwitchEditionRequest, arg_name="body")
@blueprint.output(PrivateShelfEntrySchema)
def switch_shelf_edition(book_id: UUID, body: SwitchEditionRequest) -> PrivateShelfEntrySchema:
    return shelf.get_private_entry(entries.switch_edition(get_actor(), book_id, body.book_id))
