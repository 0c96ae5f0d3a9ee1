"""Shifts a test server's clock. Python imports this at start-up when it is on PYTHONPATH."""

import os
import time

import time_machine

time_machine.travel(time.time() + float(os.environ["CLOCK_OFFSET_SECONDS"]), tick=True).start()
