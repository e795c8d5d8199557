from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response
from werkzeug.exceptions import RequestEntityTooLarge

from derkenar.api.authentication import allow_anonymous, get_actor
from derkenar.api.error_handlers import handle_api_error
from derkenar.api.uploads import accept_upload
from derkenar.errors.media import PhotoTooLargeError
from derkenar.schemas.fields import FileUploadRequest
from derkenar.schemas.media import MediaQuery
from derkenar.schemas.summaries import PhotoSchema
from derkenar.services.media import files
from derkenar.utils.media_urls import SIGNATURE_PERIOD_SECONDS

DOWNLOAD_HEADERS = {
    "Cache-Control": f"private, max-age={SIGNATURE_PERIOD_SECONDS}, immutable",
    "X-Content-Type-Options": "nosniff",
}

blueprint = APIBlueprint("media", __name__)


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> Response:
    return handle_api_error(PhotoTooLargeError())


@blueprint.post("/media")
@accept_upload(files.MAX_PHOTO_BYTES)
@blueprint.input(FileUploadRequest, location="files", arg_name="body")
@blueprint.output(PhotoSchema, status_code=201)
def upload_media(body: FileUploadRequest) -> PhotoSchema:
    return PhotoSchema.model_validate(files.upload_media(get_actor(), body.file.read()))


@blueprint.get("/media/<uuid:key>")
@allow_anonymous
@blueprint.input(MediaQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def download_media(key: UUID, query: MediaQuery) -> Response:
    content = files.download_media(str(key), query)
    return Response(content, mimetype="image/jpeg", headers=DOWNLOAD_HEADERS)
