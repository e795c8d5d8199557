import pytest

from tests.factories.books import create_book
from tests.factories.clubs import add_member
from tests.factories.readings import PAGE_COUNT, create_reading
from tests.support.clients import create_client


@pytest.fixture
def member(club):
    return add_member(club)


@pytest.fixture
def client(member):
    return create_client(member)


@pytest.fixture
def book():
    return create_book(pages=PAGE_COUNT)


@pytest.fixture
def short_edition(book):
    return create_book(title=book.title, pages=300)


@pytest.fixture
def reading(club, book):
    return create_reading(club, book)
