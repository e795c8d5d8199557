from derkenar.schemas.books import SuggestBookRequest
from derkenar.schemas.catalog import BookCorrectionRequest
from derkenar.services.books.suggestions import suggest_book
from derkenar.services.catalog.corrections import submit_correction

from .clock import rewind_clock
from .lookups import get_book, get_user


def seed_catalog() -> None:
    with rewind_clock(days=1):
        duplicate = SuggestBookRequest(title="Sinekli Bakkal", authors=["Halide Edip Adıvar"])
        suggest_book(get_user("hasanhoca"), duplicate)
        submit_correction(
            get_user("zeyneper"),
            get_book("1984").id,
            BookCorrectionRequest(translators=["Celâl Üster"], note="Künye sayfasından baktım."),
        )
    with rewind_clock(hours=5):
        submit_correction(
            get_user("mertk"),
            get_book("Dönüşüm").id,
            BookCorrectionRequest(original_title="Die Verwandlung"),
        )
