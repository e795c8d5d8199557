"""Splits a cell of author or translator names."""

import re

from derkenar.utils.tables.cells import convert_html_to_text, remove_placeholder

SEPARATOR_PATTERN = re.compile(r"[|;/\n]")
CONJUNCTION_PATTERN = re.compile(r" (?:ve|and|&) ", re.IGNORECASE)
COMMA_PATTERN = re.compile(r",(?! ?(?:Jr|Sr|II|III|IV|Ph\.?D|M\.?D)\b)")
INITIAL_PATTERN = re.compile(r"(?:\w\.)+")
SURNAME_PARTICLES = frozenset(["da", "de", "del", "di", "du", "la", "le", "van", "von"])


def split_names(cell: str) -> list[str]:
    """Return the distinct names in `cell`, each in "Given Surname" order."""
    names = []
    for segment in SEPARATOR_PATTERN.split(convert_html_to_text(remove_placeholder(cell))):
        for name_list in split_at_conjunctions(" ".join(segment.split())):
            names.extend(split_at_commas(name_list))
    return list(dict.fromkeys(names))


def split_at_conjunctions(text: str) -> list[str]:
    parts = CONJUNCTION_PATTERN.split(text)
    # In "Chip and Dan Heath" the first part is not a full name.
    return parts if all(" " in part for part in parts) else [text]


def split_at_commas(text: str) -> list[str]:
    parts = [name for part in COMMA_PATTERN.split(text) if (name := part.strip(" []'"))]
    if len(parts) % 2 == 1:
        return parts
    pairs = list(zip(parts[::2], parts[1::2], strict=True))
    if all(is_inverted_name(surname, given_name) for surname, given_name in pairs):
        return [f"{given_name} {surname}" for surname, given_name in pairs]
    return parts


def is_inverted_name(first_part: str, second_part: str) -> bool:
    """Tell "Le Guin, Ursula K." (one name) from "Sezer Duru, Orhan Duru" (two)."""
    first_words = first_part.lower().split()
    second_words = second_part.lower().split()
    return (
        len(first_words) == 1
        or len(second_words) == 1
        or first_words[0] in SURNAME_PARTICLES
        or second_words[-1] in SURNAME_PARTICLES
        or INITIAL_PATTERN.fullmatch(second_words[-1]) is not None
    )
