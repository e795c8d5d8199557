def seed_shelf() -> None:
    pass
