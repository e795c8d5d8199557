from derkenar.database import commit_transaction
from derkenar.models.book import Book
from derkenar.schemas.shelf import SetShelfEntryRequest
from derkenar.services.books.indexing import save_books
from derkenar.services.shelf.entries import set_shelf_entry


def build_book(**overrides):
    defaults = {"title": "Kürk Mantolu Madonna", "authors": ["Sabahattin Ali"], "pages": 160}
    return Book(**defaults | overrides)


def store_books(books):
    save_books(books)
    commit_transaction()
    return books


def create_book(**overrides):
    return store_books([build_book(**overrides)])[0]


def create_shelf_entry(user, book, **fields):
    entry = set_shelf_entry(user, book.id, SetShelfEntryRequest(**{"shelf": "read"} | fields))
    commit_transaction()
    return entry
