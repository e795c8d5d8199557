"""Entry point for gunicorn's gevent worker."""

import gc

from psycopg2.extensions import set_wait_callback

from derkenar.app import create_app
from derkenar.config import Settings
from derkenar.database_engine import wait_for_database
from derkenar.logs import configure_logging

settings = Settings()
configure_logging(settings.log_level)
set_wait_callback(wait_for_database)

app = create_app(settings, use_request_timeouts=True)

# A full garbage collection would otherwise scan every module and statement, stalling the worker.
gc.freeze()
