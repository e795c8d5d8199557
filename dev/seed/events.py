from datetime import datetime, time, timedelta
from typing import Any

from derkenar.models.event import Event, RsvpAnswer
from derkenar.schemas.events import CreateEventRequest
from derkenar.services.events.lifecycle import create_event
from derkenar.services.events.rsvps import join_waitlist, set_rsvp
from derkenar.utils.clock import TURKEY_TIME_ZONE

from .clock import SEED_START_TIME, rewind_clock
from .lookups import get_book, get_club, get_user

MAIN_CLUB_NAME = "Kadıköy Okurları"
DEFAULT_DURATION = timedelta(minutes=90)


def seed_events() -> None:
    with rewind_clock(days=14):
        seed_past_event()
    with rewind_clock(days=4):
        seed_upcoming_events()
    with rewind_clock(days=2):
        seed_full_event()
        seed_joinable_event()


def seed_past_event() -> None:
    create_sample_event(
        MAIN_CLUB_NAME,
        ["elifokur", "mertk", "zeyneper", "canyildiz", "barisoz", "hasanhoca"],
        title="Yeni dönem, yeni liste",
        kind="meetup",
        starts_at=get_local_time(-6, time(15)),
        location="Moda Çay Bahçesi, Kadıköy",
        description="Herkes okumak istediği üç kitapla geliyor, listeyi birlikte yapıyoruz.",
    )


def seed_upcoming_events() -> None:
    create_sample_event(
        MAIN_CLUB_NAME,
        [
            "elifokur",
            "mertk",
            "zeyneper",
            "denizak",
            "barisoz",
            "iremsahin",
            "aysedemir",
            "selinkoc",
        ],
        title="Ayın buluşması: ilk yarı",
        kind="online",
        starts_at=get_local_time(5, time(20, 30)),
        capacity=12,
        book_id=get_book("Saatleri Ayarlama Enstitüsü").id,
        description="Enstitü kurulana kadarki bölümleri konuşuyoruz. Altını çizdiğin bir cümleyi "
        "yanında getir.",
    )
    create_sample_event(
        "Rus Klasikleri",
        ["zeyneper", "hasanhoca", "mertk", "iremsahin"],
        title="Raskolnikov’un rüyaları",
        kind="meetup",
        starts_at=get_local_time(9, time(19)),
        location="Atatürk Kitaplığı, Beyoğlu",
        book_id=get_book("Suç ve Ceza").id,
        description="Kendi çevirini getir, aynı sahneyi sırayla okuyalım.",
    )
    create_sample_event(
        "Pazar Sabahı Kitapları",
        ["mertk", "zeyneper", "nurarslan"],
        title="Bostanda sessiz okuma",
        kind="meetup",
        starts_at=get_local_time(13 - SEED_START_TIME.weekday(), time(10)),
        location="Kuzguncuk Bostanı, Üsküdar",
    )


def seed_full_event() -> None:
    event = create_sample_event(
        MAIN_CLUB_NAME,
        ["mertk", "hasanhoca", "zeyneper", "iremsahin", "selinkoc"],
        title="Yakın okuma atölyesi",
        kind="workshop",
        starts_at=get_local_time(14, time(14)),
        location="Moda İskelesi Kütüphanesi, Kadıköy",
        capacity=5,
        description="Hasan Hoca’yla tek bir sayfayı cümle cümle okuyoruz. Kalemini getir.",
    )
    join_waitlist(get_user("canyildiz"), event.id)


def seed_joinable_event() -> None:
    create_sample_event(
        "Uzak Gezegenler",
        ["barisoz", "emrecelik", "elifokur"],
        title="Açık okuma odası",
        kind="online",
        starts_at=get_local_time(-1, time(20)),
        # A long event keeps a room open for days after the database was seeded.
        ends_at=get_local_time(7, time(23)),
        description="Oda bütün hafta açık. Kitabını al, istediğin saatte uğra.",
    )


def create_sample_event(club_name: str, attendee_handles: list[str], **fields: Any) -> Event:
    """The first of `attendee_handles` creates the event."""
    fields.setdefault("ends_at", fields["starts_at"] + DEFAULT_DURATION)
    attendees = [get_user(handle) for handle in attendee_handles]
    event = create_event(attendees[0], get_club(club_name).id, CreateEventRequest(**fields))
    for attendee in attendees:
        set_rsvp(attendee, event.id, RsvpAnswer.GOING)
    return event


def get_local_time(day_offset: int, time_of_day: time) -> datetime:
    day = SEED_START_TIME.date() + timedelta(days=day_offset)
    return datetime.combine(day, time_of_day, TURKEY_TIME_ZONE)
