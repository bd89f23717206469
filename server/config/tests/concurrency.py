from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, arguments):
    """Call `function` with each argument, all at once, and return the results in order.

    Each call has its own database connection, so the test needs `django_db(transaction=True)`.
    """
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        try:
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))
