import {ApiError} from '../../src/services/api/ApiError';

export const createNotFoundError = (message: string): ApiError =>
  new ApiError({status: 404, code: 'not_found', message});

/** Answers 404 when `records` has no record with `id`. */
export const findRecord = <T extends {id: string}>(
  records: T[],
  id: string,
): T => {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw createNotFoundError(`No record has id ${id}.`);
  }
  return record;
};

export const toPage = <T>(items: T[]) => ({items, nextCursor: null});

/** Rethrows anything but an ApiError, so that a faulty route fails its test. */
export const toErrorResponse = (error: unknown) => {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const {status, code, message, fields, suspendedUntil} = error;
  return {status, body: {code, message, fields, suspendedUntil}};
};
