from datetime import timedelta

from derkenar.database import commit_transaction
from derkenar.models.note import Note, NoteReply
from derkenar.models.reading import Reading
from derkenar.schemas.polls import CreatePollRequest
from derkenar.schemas.readings import CreateCheckpointRequest
from derkenar.services.polls import creation
from derkenar.services.polls.options import list_options
from derkenar.services.readings import checkpoints
from derkenar.utils.clock import get_current_time, get_turkey_time
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.rows import save_row

PAGE_COUNT = 400


def create_reading(club, book=None, **overrides):
    book = book or create_book(pages=PAGE_COUNT)
    return save_row(Reading(club_id=club.id, book_id=book.id, **overrides))


def set_page(user, book, page, **fields):
    create_shelf_entry(user, book, shelf="reading", current_page=page, **fields)


def create_note(author, reading, page=1, **overrides):
    defaults = {"text": "A note", "page_count": PAGE_COUNT}
    return save_row(
        Note(author_id=author.id, reading_id=reading.id, page=page, **defaults | overrides)
    )


def create_reply(author, note, text="A reply"):
    return save_row(NoteReply(author_id=author.id, note_id=note.id, text=text))


def create_checkpoint(admin, reading, page=200, **fields):
    defaults = {"due_on": get_turkey_time().date() + timedelta(days=7)}
    request = CreateCheckpointRequest(page=page, **defaults | fields)
    checkpoint = checkpoints.create_checkpoint(admin, reading.id, request)
    commit_transaction()
    return checkpoint


def build_poll_body(**fields):
    if "options" not in fields:
        books = [create_book(title="Deniz Feneri"), create_book(title="Aylak Adam")]
        fields["options"] = [{"bookId": book.id} for book in books]
    closes_at = get_current_time() + timedelta(days=1)
    return {"kind": "book", "question": "What next?", "closesAt": closes_at} | fields


def create_poll(admin, club, **fields):
    request = CreatePollRequest.model_validate(build_poll_body(**fields))
    poll = creation.create_poll(admin, club.id, request)
    commit_transaction()
    return poll


def list_option_ids(poll):
    options = sorted(list_options(poll), key=lambda option: option.position)
    return [str(option.id) for option in options]
