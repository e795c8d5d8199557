import csv
import io

from derkenar.extensions import db
from derkenar.services.imports.shelf_job import process_shelf_imports
from tests.support.clients import create_client

ISBN = "9789753638029"
OTHER_ISBN = "9789754589023"


def build_row(**overrides):
    """Return a row of a Goodreads export. Column names match in any spelling."""
    defaults = {"title": "Kürk Mantolu Madonna", "author": "Sabahattin Ali", "isbn13": '=""'}
    return defaults | {"my_rating": "0", "exclusive_shelf": "read"} | overrides


def build_csv(rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, dict.fromkeys(name for row in rows for name in row))
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


def upload_file(user, content, file_name="export.csv"):
    data = {"file": (io.BytesIO(content), file_name)}
    return create_client(user).post("/shelf-imports", data=data)


def run_import_job():
    db.session.expire_all()
    process_shelf_imports()


def run_import_worker(app):
    """Like `run_import_job`, in a database session of its own."""
    with app.app_context():
        process_shelf_imports()


def preview_file(user, content):
    """Upload and match a file, and return the path of its import."""
    import_id = upload_file(user, content).json["id"]
    run_import_job()
    return f"/shelf-imports/{import_id}"


def preview_rows(user, *rows):
    return preview_file(user, build_csv(rows))


def list_import_rows(user, path, **query):
    return create_client(user).get_all_items(f"{path}/rows", **query)


def confirm_import(user, path, **body):
    """Confirm and apply an import, and return its rows."""
    create_client(user).put(f"{path}/confirmation", json=body or None)
    run_import_job()
    return list_import_rows(user, path)


def import_rows(user, *rows):
    return confirm_import(user, preview_rows(user, *rows))
