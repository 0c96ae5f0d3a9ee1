"""Settings of the ERP exchange."""

from typing import Any

ERP_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
