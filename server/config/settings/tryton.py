"""Settings of the Tryton connector. `docs/erp-tryton.md` describes them."""

from config.settings.environment import env

TRYTON_URL = env.str("TRYTON_URL", "")
TRYTON_DATABASE = env.str("TRYTON_DATABASE", "")
TRYTON_USERNAME = env.str("TRYTON_USERNAME", "")
TRYTON_PASSWORD = env.str("TRYTON_PASSWORD", "")
# Longer than Tryton's own 60 s limit on a read, so that its error arrives first.
TRYTON_TIMEOUT_SECONDS = env.float("TRYTON_TIMEOUT_SECONDS", 90)
TRYTON_OVERLAP_SECONDS = env.int("TRYTON_OVERLAP_SECONDS", 300)
TRYTON_FULL_REFRESH_HOURS = env.int("TRYTON_FULL_REFRESH_HOURS", 24)
TRYTON_STATEMENT_JOURNALS = {
    method: env.str(f"TRYTON_{method.upper()}_JOURNAL", f"Routebook {method}")
    for method in ("cash", "card", "cheque", "transfer")
}
