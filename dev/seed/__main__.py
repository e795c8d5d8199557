"""Seeds a database that has no users: `python -m dev.seed`."""

from sqlalchemy import select

from derkenar.app import create_app
from derkenar.database import commit_transaction
from derkenar.extensions import db
from derkenar.models.user import User

from .books import seed_books
from .catalog import seed_catalog
from .chat import seed_chat
from .clubs import seed_clubs
from .events import seed_events
from .imports import seed_imports
from .polls import seed_polls
from .posts import seed_posts
from .readings import seed_readings
from .safety import seed_safety
from .shelf import seed_shelf
from .users import seed_users


def seed_database() -> None:
    """Seed each area after those that it refers to. A failed run leaves no users behind."""
    seed_books()
    seed_users()
    seed_shelf()
    seed_clubs()
    seed_posts()
    seed_chat()
    seed_events()
    seed_readings()
    seed_polls()
    seed_imports()
    seed_catalog()
    seed_safety()
    commit_transaction()


if __name__ == "__main__":
    with create_app(use_message_queue=False).app_context():
        if db.session.scalar(select(User.id).limit(1)) is None:
            seed_database()
            print("Seeded the database with sample data.")
