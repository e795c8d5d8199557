from derkenar.cli import catalog, users

COMMAND_GROUPS = [catalog.commands, users.commands]
