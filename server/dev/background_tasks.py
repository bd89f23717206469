from concurrent.futures import ThreadPoolExecutor

from celery import Task

from config.database import release_database_connection

executor = ThreadPoolExecutor(max_workers=1)


def run_task_in_background(task: "Task[..., None]", *arguments: object) -> None:
    """Stands in for `task.delay` without Redis, where an eager task would run inside the request."""

    def run_task() -> None:
        task.apply(arguments)
        release_database_connection()

    executor.submit(run_task)
