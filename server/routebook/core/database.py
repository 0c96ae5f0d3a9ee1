from collections.abc import Callable, Iterator
from contextlib import contextmanager

from django.db import connection, transaction
from django.http import HttpRequest, HttpResponseBase

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


@contextmanager
def read_snapshot() -> Iterator[None]:
    """Run the block's queries against one snapshot. An enclosing transaction keeps its own."""
    is_outermost = not connection.in_atomic_block
    with transaction.atomic():
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        yield


def release_connection() -> None:
    """Return this thread's connection to the pool, unless a transaction is using it."""
    if not connection.in_atomic_block:
        connection.close()


def release_connection_middleware(get_response: RequestHandler) -> RequestHandler:
    """Django holds the connection until the body is sent, so slow phones would drain the pool."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        release_connection()
        return response

    return handle_request
