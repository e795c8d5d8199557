def seed_books() -> None:
    pass
