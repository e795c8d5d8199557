from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from derkenar.extensions import db
from derkenar.models.base import Base


def test_migrations_produce_the_schema_of_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []
