from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries.readings import notes as note_queries
from derkenar.schemas.base import Page
from derkenar.schemas.fields import OptionalIdempotencyHeaders
from derkenar.schemas.notes import (
    CreateNoteRequest,
    NoteReplyRequest,
    NoteReplySchema,
    NoteSchema,
    PassedNotesQuery,
    PassedNotesSchema,
    RevealPageQuery,
    RevealQuery,
    UpdateNoteRequest,
)
from derkenar.services.readings import notes, replies

blueprint = APIBlueprint("notes", __name__)


@blueprint.get("/readings/<uuid:reading_id>/notes")
@blueprint.input(RevealPageQuery, location="query", arg_name="query")
@blueprint.output(Page[NoteSchema])
def list_notes(reading_id: UUID, query: RevealPageQuery) -> Page[NoteSchema]:
    return note_queries.list_notes(get_actor(), reading_id, query)


@blueprint.post("/readings/<uuid:reading_id>/notes")
@blueprint.input(OptionalIdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CreateNoteRequest, arg_name="body")
@blueprint.output(NoteSchema, status_code=201)
def create_note(
    reading_id: UUID, headers: OptionalIdempotencyHeaders, body: CreateNoteRequest
) -> NoteSchema:
    note = notes.create_note(get_actor(), reading_id, body, headers.idempotency_key)
    return note_queries.get_note(get_actor(), note.id)


@blueprint.get("/notes/<uuid:note_id>")
@blueprint.input(RevealQuery, location="query", arg_name="query")
@blueprint.output(NoteSchema)
def get_note(note_id: UUID, query: RevealQuery) -> NoteSchema:
    return note_queries.get_note(get_actor(), note_id, reveal=query.reveal)


@blueprint.patch("/notes/<uuid:note_id>")
@blueprint.input(UpdateNoteRequest, arg_name="body")
@blueprint.output(NoteSchema)
def update_note(note_id: UUID, body: UpdateNoteRequest) -> NoteSchema:
    notes.update_note(get_actor(), note_id, body)
    return note_queries.get_note(get_actor(), note_id)


@blueprint.delete("/notes/<uuid:note_id>")
@blueprint.output({}, status_code=204)
def delete_note(note_id: UUID) -> str:
    notes.delete_note(get_actor(), note_id)
    return ""


@blueprint.get("/notes/<uuid:note_id>/replies")
@blueprint.input(RevealPageQuery, location="query", arg_name="query")
@blueprint.output(Page[NoteReplySchema])
def list_note_replies(note_id: UUID, query: RevealPageQuery) -> Page[NoteReplySchema]:
    return note_queries.list_replies(get_actor(), note_id, query)


@blueprint.post("/notes/<uuid:note_id>/replies")
@blueprint.input(OptionalIdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(NoteReplyRequest, arg_name="body")
@blueprint.output(NoteReplySchema, status_code=201)
def create_note_reply(
    note_id: UUID, headers: OptionalIdempotencyHeaders, body: NoteReplyRequest
) -> NoteReplySchema:
    reply = replies.create_reply(get_actor(), note_id, body.text, headers.idempotency_key)
    return note_queries.get_own_reply(get_actor(), reply.id)


@blueprint.patch("/note-replies/<uuid:reply_id>")
@blueprint.input(NoteReplyRequest, arg_name="body")
@blueprint.output(NoteReplySchema)
def update_note_reply(reply_id: UUID, body: NoteReplyRequest) -> NoteReplySchema:
    replies.update_reply(get_actor(), reply_id, body.text)
    return note_queries.get_own_reply(get_actor(), reply_id)


@blueprint.delete("/note-replies/<uuid:reply_id>")
@blueprint.output({}, status_code=204)
def delete_note_reply(reply_id: UUID) -> str:
    replies.delete_reply(get_actor(), reply_id)
    return ""


@blueprint.get("/books/<uuid:book_id>/passed-notes")
@blueprint.input(PassedNotesQuery, location="query", arg_name="query")
@blueprint.output(PassedNotesSchema)
def count_passed_notes(book_id: UUID, query: PassedNotesQuery) -> PassedNotesSchema:
    return note_queries.count_passed_notes(get_actor(), book_id, query)
