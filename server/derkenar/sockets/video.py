def register_video_events() -> None:
    pass
