from datetime import time

from derkenar.models.poll import Poll, PollKind
from derkenar.queries.polls import get_poll
from derkenar.schemas.polls import CreatePollRequest, PollOptionRequest
from derkenar.services.polls.creation import create_poll
from derkenar.services.polls.results import close_poll
from derkenar.services.polls.votes import set_votes

from .clock import rewind_clock
from .events import get_local_time
from .lookups import get_book, get_club, get_user

EVENING = time(21)

# Each option with the handles of the users who vote for it.
OptionVotes = list[tuple[PollOptionRequest, list[str]]]


def seed_polls() -> None:
    with rewind_clock(minutes=30):
        create_open_book_poll()
        create_open_date_poll()
        create_tied_poll()


def create_open_book_poll() -> None:
    votes = [
        (build_book_option("Deniz Feneri"), ["elifokur", "zeyneper", "selinkoc", "denizak"]),
        (build_book_option("Aylak Adam"), ["mertk", "barisoz", "canyildiz"]),
        (build_book_option("Sevgili Arsız Ölüm"), ["hasanhoca"]),
    ]
    create_sample_poll("Kadıköy Okurları", "mertk", "Gelecek ay ne okuyalım?", votes)


def create_open_date_poll() -> None:
    votes = [
        (build_date_option(18), ["barisoz", "emrecelik"]),
        (build_date_option(20), ["barisoz", "emrecelik", "elifokur", "denizak"]),
        (build_date_option(25), ["elifokur"]),
    ]
    create_sample_poll("Uzak Gezegenler", "barisoz", "Anarres’ten ne zaman dönelim?", votes)


def create_tied_poll() -> None:
    votes = [
        (build_book_option("Sevda Sözleri"), ["selinkoc", "elifokur"]),
        (build_book_option("Hasretinden Prangalar Eskittim"), ["rojdatan", "hasanhoca"]),
    ]
    poll = create_sample_poll("Şiir Saati", "selinkoc", "Baştan sona hangisini okuyalım?", votes)
    close_poll(get_user("selinkoc"), poll.id)


def build_book_option(title: str) -> PollOptionRequest:
    return PollOptionRequest(book_id=get_book(title).id)


def build_date_option(day_offset: int) -> PollOptionRequest:
    return PollOptionRequest(starts_at=get_local_time(day_offset, EVENING))


def create_sample_poll(
    club_name: str, admin_handle: str, question: str, votes: OptionVotes
) -> Poll:
    options = [option for option, _ in votes]
    request = CreatePollRequest(
        kind=PollKind.BOOK if options[0].book_id else PollKind.DATE,
        question=question,
        options=options,
        closes_at=get_local_time(6, EVENING),
        allows_nominations=True,
    )
    poll = create_poll(get_user(admin_handle), get_club(club_name).id, request)
    for option, (_, handles) in zip(get_poll(None, poll.id).options, votes, strict=True):
        for user in map(get_user, handles):
            own_ids = [each.id for each in get_poll(user, poll.id).options if each.has_own_vote]
            set_votes(user, poll.id, [*own_ids, option.id])
    return poll
