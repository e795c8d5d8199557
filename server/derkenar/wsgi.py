"""Entry point for gunicorn's gevent worker."""

import psycopg2.extensions
import psycopg2.extras

from derkenar.app import create_app

# gevent has patched select(), so a query now yields to other requests while it waits.
psycopg2.extensions.set_wait_callback(psycopg2.extras.wait_select)

app = create_app()
