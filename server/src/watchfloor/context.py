"""The per-process state that every route and task receives."""

from collections.abc import Callable
from datetime import datetime

from watchfloor.broker import get_task_name
from watchfloor.database import Database
from watchfloor.dependencies import Dependencies
from watchfloor.settings import Settings


class Context:
    def __init__(self, settings: Settings, dependencies: Dependencies) -> None:
        self.settings = settings
        self.dependencies = dependencies
        self.database = Database(settings.database_url)

    def get_time(self) -> datetime:
        return self.dependencies.clock()

    def get_current_minute(self) -> datetime:
        """Return the start of this minute, the cache key of a response that changes with time."""
        return self.get_time().replace(second=0, microsecond=0)

    def enqueue_task(self, task: Callable[["Context"], None]) -> None:
        """Ask a worker to run task. Never blocks and never raises.

        The message can be lost, so commit the job as a row first and schedule a sweep for it.
        """
        self.dependencies.task_queue.send_task(get_task_name(task))
