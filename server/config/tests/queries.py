from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(function, argument):
    with CaptureQueriesContext(connection) as queries:
        function(argument)
    return len(queries)
