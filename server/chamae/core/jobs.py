import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[Any, Any]", *task_arguments: str | int) -> None:
    """Publish `task` after the current transaction commits.

    A broker failure is only logged: a row holds the pending work, and a periodic task finds it.
    """

    def publish() -> None:
        try:
            task.apply_async(task_arguments, retry=False)
        except OperationalError as error:
            logger.warning("Task %s not published: %s", task.name, error)

    transaction.on_commit(publish, robust=True)
