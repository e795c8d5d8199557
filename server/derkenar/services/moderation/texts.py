"""Removal of a target that has to keep existing, such as a profile: its texts are replaced."""

from derkenar.database import update_row
from derkenar.models.base import Base
from derkenar.models.moderation import ReplacedText

ReplacedTexts = dict[str, ReplacedText]


def replace_texts(row: Base, replacements: dict[str, str | None]) -> ReplacedTexts:
    """Write `replacements` to `row` and return what `restore_texts` needs to undo that."""
    replaced_texts = {
        name: ReplacedText(original=getattr(row, name), replacement=replacement)
        for name, replacement in replacements.items()
    }
    update_row(row, replacements)
    return replaced_texts


def restore_texts(row: Base, replaced_texts: ReplacedTexts) -> None:
    """An attribute that was edited after its replacement keeps the edit."""
    originals = {
        name: text["original"]
        for name, text in replaced_texts.items()
        if getattr(row, name) == text["replacement"]
    }
    update_row(row, originals)
