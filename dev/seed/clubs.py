def seed_clubs() -> None:
    pass
