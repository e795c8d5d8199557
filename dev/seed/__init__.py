"""Sample data for development, created through the server's services."""
