"""Settings of the ERP link."""

from typing import Any

from config.settings.environment import env

ERP_CONNECTOR = env.str("ERP_CONNECTOR", default="http")
ERP_URL = env.str("ERP_URL", default="")
ERP_TOKEN = env.str("ERP_TOKEN", default="").strip()
ERP_IMPORT_INTERVAL_SECONDS = env.float("ERP_IMPORT_INTERVAL_SECONDS", default=60)
ERP_SWEEP_INTERVAL_SECONDS = env.float("ERP_SWEEP_INTERVAL_SECONDS", default=30)

_TASK_INTERVALS = {
    "import_changes": ERP_IMPORT_INTERVAL_SECONDS,
    "deliver_outbox": ERP_SWEEP_INTERVAL_SECONDS,
    "notify_link_status": 60,
    "purge_link_history": 6 * 60 * 60,
}

# Messages expire, so that a worker that returns after an outage does not replay the backlog.
ERP_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    task_name: {
        "task": f"routebook.erp.tasks.{task_name}",
        "schedule": interval_seconds,
        "options": {"expires": max(interval_seconds, 10)},
    }
    for task_name, interval_seconds in _TASK_INTERVALS.items()
}
