"""Whole-word matching of flagged terms. The app's utils/flaggedTerms.ts has the same rules."""

import re

from derkenar.utils.turkish import to_turkish_lowercase

WORD_PATTERN = re.compile(r"[^\W_]+")

STARTER_TERMS = frozenset(
    {
        "amk",
        "faggot",
        "geber",
        "geri zekalı",
        "gerizekalı",
        "ibne",
        "kahpe",
        "kaltak",
        "orospu",
        "pezevenk",
        "piç",
        "sik",
        "siktir",
        "slut",
        "sürtük",
        "şerefsiz",
        "whore",
        "yavşak",
    }
)


def normalize_words(text: str) -> str:
    """Return the words of `text` in Turkish lower case, joined by spaces.

    Letters are not folded as in search, because ı and i, or s and ş, distinguish words.
    """
    return " ".join(WORD_PATTERN.findall(to_turkish_lowercase(text)))
