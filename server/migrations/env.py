from importlib import import_module
from pkgutil import iter_modules

from alembic import context

from derkenar import models
from derkenar.extensions import db
from derkenar.models.base import Base

# A table enters the metadata when its module is imported.
for module in iter_modules(models.__path__):
    import_module(f"{models.__name__}.{module.name}")

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
