def register_chat_events() -> None:
    pass
