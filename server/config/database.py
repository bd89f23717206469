from django.db import connection


def release_database_connection() -> None:
    """Return this thread's connection to the pool. Call it before a slow call, such as the engine or SMTP.

    The next query takes a connection again. An open transaction keeps its connection.
    """
    if not connection.in_atomic_block:
        connection.close()
