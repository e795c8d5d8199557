from flask.cli import AppGroup

commands = AppGroup("catalog", help="Manage the book catalog.")
