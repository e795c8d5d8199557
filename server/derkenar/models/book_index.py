"""Lookup tables derived from the listed books."""

from enum import IntEnum, StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base

# Keys are computed in Python and compared by code point, whatever the database locale.
KeyText = Annotated[str, mapped_column(Text(collation="C"))]


class PopularityTier(IntEnum):
    TOP = 0
    POPULAR = 1
    DEFAULT = 2


class ContributorRole(StrEnum):
    AUTHOR = auto()
    TRANSLATOR = auto()


class SearchDocument(Base):
    __tablename__ = "search_documents"
    __table_args__ = (
        Index(None, "title_key", "popularity"),
        *(
            Index(
                f"ix_search_documents_lexemes_{tier.name.lower()}",
                "lexemes",
                postgresql_using="gin",
                postgresql_where=text(f"tier = {tier}"),
            )
            for tier in PopularityTier
        ),
    )

    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id"), primary_key=True)
    work_id: Mapped[UUID]
    title_key: Mapped[KeyText]
    lexemes: Mapped[str] = mapped_column(TSVECTOR)
    # Decides between equally popular editions of a work.
    completeness: Mapped[int] = mapped_column(SmallInteger)
    # A periodic copy of Book.shelf_count, so that shelving a book writes no GIN index.
    popularity: Mapped[int]
    tier: Mapped[int] = mapped_column(SmallInteger, default=PopularityTier.DEFAULT.value)


class SearchLexeme(Base):
    """The vocabulary of all search documents, in which spelling corrections are looked up."""

    __tablename__ = "search_lexemes"

    lexeme: Mapped[KeyText] = mapped_column(primary_key=True)


class Contribution(Base):
    """One author or translator of a book. The primary key orders that person's page."""

    __tablename__ = "contributions"

    name_key: Mapped[KeyText] = mapped_column(primary_key=True)
    role: Mapped[ContributorRole] = mapped_column(primary_key=True)
    title_sort_key: Mapped[KeyText] = mapped_column(primary_key=True)
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id"), primary_key=True, index=True)
