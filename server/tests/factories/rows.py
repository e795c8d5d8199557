from derkenar.database import commit_transaction, insert_row


def save_row(row):
    insert_row(row)
    commit_transaction()
    return row
