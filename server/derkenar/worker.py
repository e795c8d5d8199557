"""Entry point for the Celery worker and scheduler."""

import logging
from typing import Any

from celery import Celery, Task
from celery.signals import setup_logging

from derkenar.app import create_app
from derkenar.config import Settings
from derkenar.database import commit_transaction
from derkenar.logs import configure_logging
from derkenar.tasks.schedule import TASK_INTERVALS

logger = logging.getLogger(__name__)

settings = Settings()
flask_app = create_app(settings)


@setup_logging.connect
def configure_celery_logging(**_signal_arguments: object) -> None:
    configure_logging(settings.log_level)


class TransactionalTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
    def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            with flask_app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()
        except Exception:
            # Celery's own entry would quote the exception's message, which can hold users' text.
            logger.exception("Task %s failed", self.name)


celery_app = Celery("derkenar", task_cls=TransactionalTask)
celery_app.set_default()
celery_app.conf.update(
    broker_url=settings.redis_url,
    broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
    broker_connection_max_retries=None,
    task_ignore_result=True,
    # Not the core count: a hanging mail server or a long import must leave processes free.
    worker_concurrency=4,
    worker_prefetch_multiplier=1,
    # A run that waits longer than a minute is dropped: the next one finds the same due rows.
    beat_schedule={
        task.name: {"task": task.name, "schedule": interval, "options": {"expires": 60}}
        for task, interval in TASK_INTERVALS
    },
)
