"""Settings of the Tryton connector."""
