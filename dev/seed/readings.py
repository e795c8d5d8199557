import json
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.reading import Reading
from derkenar.models.shelf import Shelf
from derkenar.models.user import User
from derkenar.schemas.notes import CreateNoteRequest
from derkenar.schemas.readings import CreateCheckpointRequest
from derkenar.services.readings.checkpoints import create_checkpoint
from derkenar.services.readings.lifecycle import finish_reading, start_reading
from derkenar.services.readings.notes import create_note
from derkenar.services.readings.replies import create_reply

from .clock import SEED_START_TIME, rewind_clock
from .lookups import get_book, get_club, get_user
from .posts import Record
from .shelf import shelve_book


def seed_readings() -> None:
    records = json.loads(Path(__file__).with_name("readings.json").read_text(encoding="utf-8"))
    for record in records:
        create_sample_reading(record)


def create_sample_reading(record: Record) -> None:
    club, book = get_club(record["club"]), get_book(record["book"])
    owner = db.session.get_one(User, club.owner_id)
    with rewind_clock(days=record["startAgeDays"]):
        reading = start_reading(owner, club.id, book.id)
        for checkpoint in record.get("checkpoints", []):
            create_sample_checkpoint(owner, reading, checkpoint)

    set_member_pages(book, record)
    for index, note in enumerate(record.get("notes", []), start=1):
        create_sample_note(reading, note, age_days=record["startAgeDays"] - index)
    if "finishAgeDays" in record:
        with rewind_clock(days=record["finishAgeDays"]):
            finish_reading(owner, reading.id)


def create_sample_checkpoint(owner: User, reading: Reading, record: Record) -> None:
    due_on = SEED_START_TIME.date() + timedelta(days=record["dueInDays"])
    request = CreateCheckpointRequest(page=record["page"], label=record["label"], due_on=due_on)
    create_checkpoint(owner, reading.id, request)


def set_member_pages(book: Book, record: Record) -> None:
    other_editions = select(Book).where(Book.work_id == book.work_id, Book.id != book.id)
    for handle, page in record.get("pages", {}).items():
        has_other_edition = handle in record.get("otherEditionUsers", [])
        edition = db.session.scalars(other_editions).one() if has_other_edition else book
        shelve_book(
            get_user(handle),
            edition,
            record["startAgeDays"],
            shelf=Shelf.READING,
            current_page=page,
        )


def create_sample_note(reading: Reading, record: Record, age_days: int) -> None:
    request = CreateNoteRequest(
        page=record["page"], text=record["text"], quotation=record.get("quotation")
    )
    with rewind_clock(days=age_days):
        note = create_note(get_user(record["author"]), reading.id, request)
    for index, (handle, text) in enumerate(record.get("replies", []), start=1):
        with rewind_clock(days=age_days, hours=-index):
            create_reply(get_user(handle), note.id, text)
