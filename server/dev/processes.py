"""Runs functions as child processes that stop together."""

import logging
import multiprocessing
import os
import threading
import time
from collections.abc import Callable, Sequence
from multiprocessing.connection import wait

from dev.config import DevConfig
from watchfloor.logs import configure_logging

STOP_TIMEOUT_SECONDS = 3

Target = Callable[[DevConfig], None]


def run_processes(targets: Sequence[Target], config: DevConfig) -> int:
    """Run each target until the first one exits, stop the others, and return its exit code."""
    processes = [
        multiprocessing.Process(target=_run_target, args=(target, config), name=target.__name__)
        for target in targets
    ]
    try:
        for process in processes:
            process.start()
        sentinels = wait([process.sentinel for process in processes])
        exited_process = next(process for process in processes if process.sentinel in sentinels)
        exited_process.join()
        return exited_process.exitcode or 0
    finally:
        _stop_children()


def _stop_children() -> None:
    children = multiprocessing.active_children()
    for child in children:
        child.terminate()
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    for child in children:
        child.join(max(0, deadline - time.monotonic()))
        child.kill()
        child.join()


def _run_target(target: Target, config: DevConfig) -> None:
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    configure_logging(level=logging.WARNING)
    target(config)


def _exit_with_parent() -> None:
    """Exit when the parent does, since a parent that gets SIGKILL cannot stop its children."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
