import json
from pathlib import Path

import pytest


def load_cases(file_name):
    """Return the cases that the app's tests also read, as pytest parameters."""
    cases = json.loads((Path(__file__).parents[1] / "cases" / file_name).read_text())
    return [pytest.param(case, id=case["name"]) for case in cases]
