import i18next from 'i18next';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';

import {ApiError} from './ApiError';
import {getErrorMessage} from './getErrorMessage';

/**
 * Marks the form fields that the server refused. `fieldsByCode` assigns an
 * error that names no field, such as `handle_taken`, to the field it is about.
 */
export const setFieldErrors = <Values extends FieldValues>(
  {setError}: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
  fieldsByCode: Record<string, Path<Values>> = {},
): void => {
  if (!(error instanceof ApiError)) {
    return;
  }
  for (const fieldPath of Object.keys(error.fields)) {
    // The server names an item of a list as `authors.0`.
    const [field] = fieldPath.split('.');
    setError(field as Path<Values>, {
      message: i18next.t('common.validation.invalid'),
    });
  }
  const field = fieldsByCode[error.code];
  if (field) {
    setError(field, {message: getErrorMessage(error)}, {shouldFocus: true});
  }
};
