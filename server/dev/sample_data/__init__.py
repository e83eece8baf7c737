"""Invented news and quakes for development and tests, dated relative to the current time."""
