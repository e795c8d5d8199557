"""Entry point for the Celery worker and scheduler."""

from typing import Any

from celery import Celery, Task

from derkenar.app import create_app
from derkenar.config import Settings
from derkenar.database import commit_transaction
from derkenar.tasks.schedule import TASK_INTERVALS

settings = Settings()
flask_app = create_app(settings)


class TransactionalTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
    def __call__(self, *args: Any, **kwargs: Any) -> None:
        with flask_app.app_context():
            self.run(*args, **kwargs)
            commit_transaction()


celery_app = Celery("derkenar", task_cls=TransactionalTask)
celery_app.set_default()
celery_app.conf.update(
    broker_url=settings.redis_url,
    broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
    broker_connection_max_retries=None,
    task_ignore_result=True,
    # A run that waits longer than a minute is dropped: the next one finds the same due rows.
    beat_schedule={
        task.name: {"task": task.name, "schedule": interval, "options": {"expires": 60}}
        for task, interval in TASK_INTERVALS
    },
)
