def seed_events() -> None:
    pass
