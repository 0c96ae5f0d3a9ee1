from config.settings.environment import env
from config.settings.security import NUM_PROXIES

HISTORY_MONTHS = env.int("HISTORY_MONTHS", default=24)
SYNC_PAGE_ROWS = env.int("SYNC_PAGE_ROWS", default=20_000)
TOMBSTONE_RETENTION_DAYS = env.int("TOMBSTONE_RETENTION_DAYS", default=90)

LOGIN_THROTTLE_RATE = env.str("LOGIN_THROTTLE_RATE", default="10/min")
# A whole sales team can sign in from one office address.
ADDRESS_THROTTLE_RATE = env.str("ADDRESS_THROTTLE_RATE", default="300/min")
PASSWORD_RESET_THROTTLE_RATE = env.str("PASSWORD_RESET_THROTTLE_RATE", default="5/hour")

DATA_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024

REST_FRAMEWORK = {
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "NUM_PROXIES": NUM_PROXIES,
}
