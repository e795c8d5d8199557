"""Keys under which differently written titles and names compare equal."""

import re
from difflib import SequenceMatcher
from functools import lru_cache

from derkenar.utils.folding import split_words
from derkenar.utils.turkish import build_sort_key

# Keeps an index entry of two keys below PostgreSQL's limit of 2,704 bytes.
MAX_KEY_LENGTH = 200
MIN_GIVEN_NAME_SIMILARITY = 0.65
# Several keys derive from each title and name, so the caches hold those of one import batch.
CACHE_SIZE = 4096

BRACKETS_PATTERN = re.compile(r"[(\[]([^()\[\]]*)[)\]]")
LAST_SEGMENT_PATTERN = re.compile(r"(.+)[-–—:/&](.+)")
VOLUME_PATTERN = re.compile(r"\d\s*\.\s*(?:c[iİ]lt|k[iİ]tap)|(?:c[iİ]lt|k[iİ]tap)\W*\d", re.I)
SERIES_PATTERN = re.compile(r"\b(?:serisi|series|dizisi|uclemesi|trilogy)\b")
# Matches the folded words that shops and publishers append to describe a printing.
EDITION_PATTERN = re.compile(
    r"\b(?:ciltli|ciltsiz|somizli|kutulu|hediyeli|imzali|tam metin|gunumuz turkcesi\w*"
    r"|(?:\d+|tek|bez) (?:cilt|kitap)|\w+ (?:kapak|baski|baskisi|basim)"
    r"|(?:cep|midi|mini|orta|buyuk) boy|klasikler|klasikleri)\b"
)
VOLUME_NUMBER_PATTERN = re.compile(r"\b(?:\d{1,2}|i{2,3}|iv|vi{1,3})\b")
NAME_SUFFIXES = frozenset(["jr", "sr"])
# English and Turkish transliterate differently: Chekhov and Çehov, Dostoevsky and Dostoyevski.
TRANSLITERATIONS = {"ch": "c", "sh": "s", "kh": "h", "yev": "ev", "ky": "ki"}


@lru_cache(maxsize=CACHE_SIZE)
def strip_title_suffixes(title: str) -> str:
    """Remove "(2 Cilt)", "- Modern Klasikler 163" or "(Dune, #2)", but keep "(2. Cilt)"."""
    stripped_title = BRACKETS_PATTERN.sub(
        lambda match: "" if is_edition_label(match[1]) or is_series_label(match[1]) else match[0],
        title,
    )
    while (match := LAST_SEGMENT_PATTERN.match(stripped_title)) and is_edition_label(match[2]):
        stripped_title = match[1]
    return stripped_title.strip() or title


def build_title_key(title: str) -> str:
    return " ".join(split_words(strip_title_suffixes(title)))[:MAX_KEY_LENGTH]


def build_title_sort_key(title: str) -> str:
    return build_sort_key(strip_title_suffixes(title))[:MAX_KEY_LENGTH]


def build_name_sort_key(name: str) -> str:
    given_names, _, surname = name.rpartition(" ")
    return build_sort_key(f"{surname} {given_names}")[:MAX_KEY_LENGTH]


def build_name_key(name: str) -> str:
    """Return the first given name and the surname: middle names vary between publishers."""
    given_names, surname = split_name(name)
    return " ".join([*given_names[:1], surname])[:MAX_KEY_LENGTH]


def build_work_key(title_key: str, author: str) -> str | None:
    _, surname = split_name(author)
    return f"{surname[:MAX_KEY_LENGTH]}/{title_key}" if surname and title_key else None


def build_original_work_key(original_title: str, title_key: str, author: str) -> str | None:
    """Volumes often share an original title, so the key takes the numbers of `title_key`."""
    original_key = build_title_key(original_title)
    if not original_key or SERIES_PATTERN.search(original_key):
        return None
    numbers = VOLUME_NUMBER_PATTERN.findall(title_key)
    missing_numbers = [number for number in numbers if number not in original_key.split()]
    return build_work_key(" ".join([original_key, *missing_numbers]), author)


def is_same_person(name: str, other_name: str) -> bool:
    """True for equal surnames whose given names are absent, abbreviated or spelled alike."""
    given_names, surname = split_name(name)
    other_given_names, other_surname = split_name(other_name)
    if surname != other_surname:
        return False
    if not given_names or not other_given_names:
        return True
    return any(
        is_same_given_name(first, second) for first in given_names for second in other_given_names
    )


def is_edition_label(text: str) -> bool:
    has_edition_words = EDITION_PATTERN.search(" ".join(split_words(text))) is not None
    return has_edition_words and not VOLUME_PATTERN.search(text)


def is_series_label(text: str) -> bool:
    return "#" in text[1:] or SERIES_PATTERN.search(" ".join(split_words(text))) is not None


@lru_cache(maxsize=CACHE_SIZE)
def split_name(name: str) -> tuple[tuple[str, ...], str]:
    words = [
        word for word in split_words(BRACKETS_PATTERN.sub("", name)) if word not in NAME_SUFFIXES
    ]
    *given_names, surname = words or [""]
    for spelling, common_spelling in TRANSLITERATIONS.items():
        surname = surname.replace(spelling, common_spelling)
    return tuple(given_names), surname


def is_same_given_name(first: str, second: str) -> bool:
    if first.startswith(second) or second.startswith(first):
        return True
    return (
        first[0] == second[0]
        and SequenceMatcher(None, first, second).ratio() >= MIN_GIVEN_NAME_SIMILARITY
    )
