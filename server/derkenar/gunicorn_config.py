"""Run with `gunicorn -c python:derkenar.gunicorn_config derkenar.wsgi:app`."""

worker_class = "gevent"
worker_connections = 2000
