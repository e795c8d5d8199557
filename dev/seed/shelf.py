from collections.abc import Sequence
from datetime import timedelta
from random import Random

from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.shelf import Shelf
from derkenar.models.user import User
from derkenar.schemas.shelf import SetShelfEntryRequest
from derkenar.services.books.popularity import refresh_search_popularity
from derkenar.services.shelf.entries import set_shelf_entry

from .clock import SEED_START_TIME, rewind_clock
from .lookups import get_book, get_user

# Older than the reviews and club readings that later areas seed, which then take precedence.
MIN_AGE_DAYS = 45
MAX_AGE_DAYS = 600
RATINGS = [2.5, 3, 3.5, 4, 4, 4, 4.5, 4.5, 4.5, 5, 5, 5]
CLUB_READING_TITLE = "Saatleri Ayarlama Enstitüsü"
WIDELY_READ_TITLES = [
    "Kürk Mantolu Madonna",
    "İnce Memed 1",
    "Deniz Feneri",
    "Suç ve Ceza",
    "Benim Adım Kırmızı",
    "Sevgili Arsız Ölüm",
    "Aylak Adam",
    "Küçük Prens",
    "Çalıkuşu",
]
DEFAULT_USER_HANDLE = "elifokur"
DEFAULT_USER_PAGES = {"Tutunamayanlar": 212, CLUB_READING_TITLE: 146}
DEFAULT_USER_NOTE = (
    "İlk kez lisede okumuştum. Bu sefer aşk hikâyesinden çok Raif Efendi’nin "
    "bürodaki sessizliği aklımda kaldı. Anneme de bir tane alacağım."
)


def seed_shelf() -> None:
    books = db.session.scalars(select(Book).order_by(Book.isbn13)).all()
    reserved_titles = {*WIDELY_READ_TITLES, *DEFAULT_USER_PAGES}
    other_books = [book for book in books if book.title not in reserved_titles]
    for user in db.session.scalars(select(User).order_by(User.handle)).all():
        random = Random(user.handle)
        shelve_widely_read_books(user, books, random)
        shelve_random_books(user, other_books, random)
    shelve_default_user_details()
    refresh_search_popularity()


def shelve_widely_read_books(user: User, books: Sequence[Book], random: Random) -> None:
    is_default_user = user.handle == DEFAULT_USER_HANDLE
    for index, title in enumerate(WIDELY_READ_TITLES):
        if is_default_user:
            shelve_read_book(user, get_book(title), MIN_AGE_DAYS + 9 * index, random)
        elif random.random() > index / 15:
            editions = [get_book(title), *(book for book in books if book.title == title)]
            age_days = random.uniform(MIN_AGE_DAYS, MAX_AGE_DAYS)
            shelve_read_book(user, random.choice(editions), age_days, random)


def shelve_random_books(user: User, books: list[Book], random: Random) -> None:
    read_count = 30 if user.handle == DEFAULT_USER_HANDLE else random.randint(8, 16)
    reading_book, *chosen_books = random.sample(books, 1 + read_count + read_count // 3)
    for book in chosen_books[:read_count]:
        shelve_read_book(user, book, random.uniform(3 * MIN_AGE_DAYS, MAX_AGE_DAYS), random)
    for book in chosen_books[read_count:]:
        shelve_book(user, book, random.uniform(MIN_AGE_DAYS, MAX_AGE_DAYS), shelf=Shelf.WANT)
    shelve_book(user, reading_book, MIN_AGE_DAYS + 2, current_page=random.randint(12, 48))


def shelve_default_user_details() -> None:
    user = get_user(DEFAULT_USER_HANDLE)
    for index, (title, page) in enumerate(DEFAULT_USER_PAGES.items()):
        shelve_book(user, get_book(title), MIN_AGE_DAYS - index, current_page=page)
    shelve_book(user, get_book(WIDELY_READ_TITLES[0]), MIN_AGE_DAYS, note=DEFAULT_USER_NOTE)


def shelve_read_book(user: User, book: Book, age_days: float, random: Random) -> None:
    finish_date = (SEED_START_TIME - timedelta(days=age_days)).date()
    shelve_book(user, book, age_days, rating=random.choice(RATINGS), finished_at=finish_date)


def shelve_book(user: User, book: Book, age_days: float, **fields: object) -> None:
    with rewind_clock(days=age_days):
        set_shelf_entry(user, book.id, SetShelfEntryRequest.model_validate(fields))
