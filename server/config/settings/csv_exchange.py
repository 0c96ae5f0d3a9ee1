"""Settings of the CSV connector."""
