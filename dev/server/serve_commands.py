"""Runs commands inside Django for the Node scripts, which then pay its start-up time only once.

Each input line is a JSON `{name, args}`, and each output line is `{result}` or `{error}`.
"""

import json
import sys
import traceback
from collections.abc import Callable
from contextlib import redirect_stdout
from io import StringIO
from typing import Any

import django
from django.conf import settings
from django.core.management import call_command
from django.db import connections
from redis import Redis

django.setup()

from database_snapshots import restore_snapshot, save_snapshot  # noqa: E402
from load_test_logins import load_test_logins  # noqa: E402


def run_management_command(*args: str) -> str:
    with redirect_stdout(StringIO()) as output:
        call_command(*args)
    return output.getvalue()


def delete_redis_keys() -> None:
    client = Redis.from_url(settings.REDIS_URL)
    for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
        client.delete(key)


COMMANDS: dict[str, Callable[..., Any]] = {
    command.__name__: command
    for command in (
        run_management_command,
        load_test_logins,
        save_snapshot,
        restore_snapshot,
        delete_redis_keys,
    )
}

for line in sys.stdin:
    request = json.loads(line)
    try:
        reply = {"result": COMMANDS[request["name"]](*request["args"])}
    except Exception:  # noqa: BLE001 - The caller raises it again.
        reply = {"error": traceback.format_exc()}
    connections.close_all()
    print(json.dumps(reply), flush=True)
