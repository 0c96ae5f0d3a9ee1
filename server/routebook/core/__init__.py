"""Helpers shared by every app. This package has no tables and imports no app."""
