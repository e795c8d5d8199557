import type {TFunction} from 'i18next';
import {z} from 'zod';

import {limits} from '../services/api/generated/limits.gen';
import {createTextSchema} from './fieldSchemas';
import {countCodePoints} from './text';

const {displayName, handle, password} = limits.SignUpRequest;

export const CODE_LENGTH = limits.ConfirmCodeRequest.code.maxLength;

const HANDLE_PATTERN = new RegExp(
  `^[a-z0-9_]{${handle.minLength},${handle.maxLength}}$`,
);
const CODE_PATTERN = new RegExp(`^[0-9]{${CODE_LENGTH}}$`);

export const isValidHandle = (value: string): boolean =>
  HANDLE_PATTERN.test(value);

// A Turkish keyboard capitalizes i as İ, which toLowerCase turns into two code points.
export const normalizeHandle = (value: string): string =>
  value.trim().replace(/^@/, '').replaceAll('İ', 'i').toLowerCase();

/** The rules of each account field, for every form that has one. */
export const createAccountSchemas = (t: TFunction) => ({
  displayName: createTextSchema(t, displayName),
  handle: z
    .string()
    .overwrite(normalizeHandle)
    .refine(isValidHandle, t('auth.signUpForm.handleRules')),
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, t('common.validation.email')),
  code: z
    .string()
    .trim()
    .regex(CODE_PATTERN, t('account.code.format', {length: CODE_LENGTH})),
  currentPassword: z.string().min(1, t('common.validation.required')),
  newPassword: z
    .string()
    .refine(
      value => countCodePoints(value) >= password.minLength,
      t('common.validation.minLength', {count: password.minLength}),
    )
    .refine(
      value => countCodePoints(value) <= password.maxLength,
      t('common.validation.maxLength', {count: password.maxLength}),
    ),
});
