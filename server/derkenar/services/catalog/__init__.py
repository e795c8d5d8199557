"""What moderators do to book records: edit, review suggestions and corrections, merge."""
