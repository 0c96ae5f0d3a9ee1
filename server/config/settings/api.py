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
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "routebook.accounts.authentication.DeviceTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["routebook.core.formats.DepthSafeJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["routebook.core.formats.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "routebook.core.formats.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_THROTTLE_RATES": {
        "address": ADDRESS_THROTTLE_RATE,
        "login": LOGIN_THROTTLE_RATE,
        "password_reset": PASSWORD_RESET_THROTTLE_RATE,
    },
    "EXCEPTION_HANDLER": "routebook.core.errors.handle_api_exception",
    "NUM_PROXIES": NUM_PROXIES,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Routebook API",
    "DESCRIPTION": "Sign-in, sync, live stock and files for the Routebook app. See docs/api.md.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "DiscardResolution": "routebook.sales.models.DiscardResolution",
        "HistoryKind": "routebook.sales.models.HistoryKind",
        "ReceiptResolution": "routebook.receivables.models.ReceiptResolution",
        "RecordKind": "routebook.sync.upload.serializers.KIND_NAMES",
        "RecordStatus": "routebook.customers.models.RecordStatus",
        "UploadStatus": "routebook.sync.upload.serializers.UPLOAD_STATUSES",
    },
    "SCHEMA_PATH_PREFIX": "",
}
