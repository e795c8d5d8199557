import re
from uuid import UUID

from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.user import User

# The lookbehind excludes e-mail addresses and URL paths. The app links the same pattern.
MENTION_PATTERN = re.compile(r"(?<![\w@/])@([A-Za-z0-9_]{3,20})(?!\w)")
MAX_MENTION_COUNT = 20


def parse_mentioned_handles(text: str) -> set[str]:
    """Return the first MAX_MENTION_COUNT distinct handles, in lower case."""
    handles = dict.fromkeys(handle.lower() for handle in MENTION_PATTERN.findall(text))
    return set(list(handles)[:MAX_MENTION_COUNT])


def find_mentioned_user_ids(text: str, previous_text: str = "") -> list[UUID]:
    """Return the users whom `text` mentions and `previous_text`, before an edit, did not."""
    handles = parse_mentioned_handles(text) - parse_mentioned_handles(previous_text)
    if not handles:
        return []
    return list(db.session.scalars(select(User.id).where(User.handle.in_(handles))))
