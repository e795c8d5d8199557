def seed_posts() -> None:
    pass
