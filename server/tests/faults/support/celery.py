import sys

from tests.support.processes import run_process

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "derkenar.worker:celery_app", "--quiet"]


def run_celery_worker(settings):
    """The worker and its pool receive SIGKILL when the block ends."""
    return run_process([*CELERY_COMMAND, "worker"], settings)


def run_celery_scheduler(settings, schedule_path):
    return run_process([*CELERY_COMMAND, "beat", "--schedule", schedule_path], settings)
