"""Each check runs in a new process, because settings load once."""

import os
import secrets
import subprocess
import sys

from django.conf import settings
from django.core.management import call_command
from django.db import connection

from config.celery import app as celery_app

MINIMAL_ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
    "ERP_URL": "https://erp.example",
    "ERP_TOKEN": "token",
}


def run_deployment_check(**environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=MINIMAL_ENVIRONMENT | environment,
        capture_output=True,
        text=True,
        check=False,
    )


def test_the_server_refuses_to_start_without_a_secret_key():
    result = run_deployment_check()

    assert result.returncode == 1
    assert "Set SECRET_KEY" in result.stderr


def test_the_defaults_pass_the_deployment_check():
    result = run_deployment_check(SECRET_KEY=secrets.token_urlsafe(50))

    assert (result.stdout, result.stderr) == (
        "System check identified no issues (0 silenced).\n",
        "",
    )


def test_the_database_is_reached_through_a_bounded_pool():
    assert connection.pool.max_size == 10


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names - celery_app.tasks.keys() == set()


def test_the_migrations_match_the_models(db, capsys):
    call_command("makemigrations", check=True, dry_run=True)

    assert capsys.readouterr().out == "No changes detected\n"
