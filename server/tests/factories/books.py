from derkenar.models.book import Book
from tests.factories.rows import save_row


def create_book(**overrides):
    defaults = {"title": "Kürk Mantolu Madonna", "authors": ["Sabahattin Ali"], "pages": 160}
    return save_row(Book(**defaults | overrides))
