"""Finds the rows that an earlier area has seeded."""

import csv
from pathlib import Path

from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.club import Club
from derkenar.models.user import User


def get_user(handle: str) -> User:
    return db.session.scalars(select(User).where(User.handle == handle)).one()


def get_club(name: str) -> Club:
    return db.session.scalars(select(Club).where(Club.name == name)).one()


def get_book_by_isbn(isbn13: str) -> Book:
    return db.session.scalars(select(Book).where(Book.isbn13 == isbn13)).one()


def get_book(title: str) -> Book:
    """Return the edition of `title` that comes first in books.csv."""
    with Path(__file__).with_name("books.csv").open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            if row["title"] == title:
                return get_book_by_isbn(row["isbn13"])
    raise LookupError(f"books.csv has no row with the title {title!r}")
