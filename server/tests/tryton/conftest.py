import os

# `npm run test:tryton` starts the Tryton servers and sets this variable.
collect_ignore = [] if os.environ.get("TRYTON_TEST_URLS") else ["live"]
