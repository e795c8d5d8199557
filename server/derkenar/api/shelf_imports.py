from typing import Any
from urllib.parse import unquote
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response
from werkzeug.exceptions import RequestEntityTooLarge

from derkenar.api.authentication import get_actor
from derkenar.api.error_handlers import handle_api_error
from derkenar.api.uploads import accept_upload
from derkenar.errors.imports import ImportFileTooLargeError
from derkenar.queries import shelf_imports as queries
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.fields import FileUploadRequest
from derkenar.schemas.shelf_imports import (
    ConfirmShelfImportRequest,
    IsbnImportRequest,
    ShelfImportRowBookRequest,
    ShelfImportRowQuery,
    ShelfImportRowSchema,
    ShelfImportSchema,
)
from derkenar.services.imports import shelf_export, shelf_imports
from derkenar.services.imports.shelf_files import MAX_SHELF_FILE_BYTES

CSV_RESPONSES: dict[int | str, Any] = {
    200: {
        "description": "The shelf as CSV",
        "content": {"text/csv": {"schema": {"type": "string"}}},
    }
}

blueprint = APIBlueprint("shelf_imports", __name__)


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> Response:
    return handle_api_error(ImportFileTooLargeError())


@blueprint.post("/shelf-imports")
@accept_upload(MAX_SHELF_FILE_BYTES)
@blueprint.input(FileUploadRequest, location="files", arg_name="body")
@blueprint.output(ShelfImportSchema, status_code=201)
def create_shelf_import(body: FileUploadRequest) -> ShelfImportSchema:
    # React Native's FormData percent-encodes the file name.
    file_name = unquote(body.file.filename or "")
    shelf_import = shelf_imports.create_file_import(get_actor(), body.file.stream, file_name)
    return queries.get_shelf_import(get_actor(), shelf_import.id)


@blueprint.post("/shelf-imports/isbns")
@blueprint.input(IsbnImportRequest, arg_name="body")
@blueprint.output(ShelfImportSchema, status_code=201)
def create_isbn_import(body: IsbnImportRequest) -> ShelfImportSchema:
    shelf_import = shelf_imports.create_isbn_import(get_actor(), body)
    return queries.get_shelf_import(get_actor(), shelf_import.id)


@blueprint.get("/shelf-imports")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ShelfImportSchema])
def list_shelf_imports(query: PageQuery) -> Page[ShelfImportSchema]:
    return queries.list_shelf_imports(get_actor(), query)


@blueprint.get("/shelf-imports/<uuid:import_id>")
@blueprint.output(ShelfImportSchema)
def get_shelf_import(import_id: UUID) -> ShelfImportSchema:
    return queries.get_shelf_import(get_actor(), import_id)


@blueprint.delete("/shelf-imports/<uuid:import_id>")
@blueprint.output({}, status_code=204)
def delete_shelf_import(import_id: UUID) -> str:
    shelf_imports.delete_import(get_actor(), import_id)
    return ""


@blueprint.get("/shelf-imports/<uuid:import_id>/rows")
@blueprint.input(ShelfImportRowQuery, location="query", arg_name="query")
@blueprint.output(Page[ShelfImportRowSchema])
def list_shelf_import_rows(
    import_id: UUID, query: ShelfImportRowQuery
) -> Page[ShelfImportRowSchema]:
    return queries.list_shelf_import_rows(get_actor(), import_id, query)


@blueprint.put("/shelf-imports/<uuid:import_id>/rows/<uuid:row_id>/book")
@blueprint.input(ShelfImportRowBookRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def set_shelf_import_row_book(
    import_id: UUID, row_id: UUID, body: ShelfImportRowBookRequest
) -> str:
    shelf_imports.set_row_book(get_actor(), import_id, row_id, body.book_id)
    return ""


@blueprint.put("/shelf-imports/<uuid:import_id>/confirmation")
@blueprint.input(ConfirmShelfImportRequest, arg_name="body")
@blueprint.output(ShelfImportSchema)
def confirm_shelf_import(import_id: UUID, body: ConfirmShelfImportRequest) -> ShelfImportSchema:
    shelf_imports.confirm_import(get_actor(), import_id, body.shelf_mappings)
    return queries.get_shelf_import(get_actor(), import_id)


@blueprint.get("/shelf-export")
@blueprint.doc(responses=CSV_RESPONSES)
def export_shelf() -> Response:
    response = Response(shelf_export.export_shelf(get_actor()), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename="derkenar-shelf.csv")
    return response
