import {ApiError} from './ApiError';
import {setFieldErrors} from './setFieldErrors';

it.each(['authors', 'authors.0'])(
  'marks the authors field when the server refuses %s',
  fieldPath => {
    const setError = jest.fn();
    const error = new ApiError({
      status: 422,
      code: 'invalid_input',
      message: 'The request is invalid',
      fields: {[fieldPath]: 'Too long'},
    });

    setFieldErrors({setError}, error);

    expect(setError).toHaveBeenCalledWith('authors', expect.anything());
  },
);
