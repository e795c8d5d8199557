"""Streaming CSV and XLSX parser shared by the catalog and shelf importers."""
