def seed_readings() -> None:
    pass
