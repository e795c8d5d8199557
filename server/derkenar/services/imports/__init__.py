"""Catalog import, and shelf import and export."""
