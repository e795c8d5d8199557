from derkenar.errors.common import ApiError


class ImportFileTooLargeError(ApiError):
    status = 413
    code = "import_file_too_large"
    message = "The file exceeds the size limit of a shelf import"


class ImportTooManyRowsError(ApiError):
    status = 422
    code = "import_too_many_rows"
    message = "The file exceeds the row limit of a shelf import"


class ImportFileUnreadableError(ApiError):
    status = 422
    code = "import_file_unreadable"
    message = "The file is not a CSV or XLSX table"


class ImportColumnMissingError(ApiError):
    status = 422
    code = "import_column_missing"
    message = "The file has neither a title nor an ISBN column"


class ImportTableAmbiguousError(ApiError):
    status = 422
    code = "import_table_ambiguous"
    message = "The file has several tables, or several columns for one field"


class ImportEmptyError(ApiError):
    status = 422
    code = "import_empty"
    message = "The input has no data rows"


class ImportStateConflictError(ApiError):
    status = 409
    code = "import_state_conflict"
    message = "The state of the import does not allow this action"
