"""Blocking file conversion. Nothing here uses the database or the event loop."""
