import type {TFunction} from 'i18next';
import {z} from 'zod';

import {limits} from '../services/api/generated/limits.gen';
import {countCodePoints} from './text';

const {displayName, handle, password} = limits.SignUpRequest;

const HANDLE_PATTERN = new RegExp(
  `^[a-z0-9_]{${handle.minLength},${handle.maxLength}}$`,
);
const CODE_PATTERN = new RegExp(
  `^[0-9]{${limits.ConfirmCodeRequest.code.maxLength}}$`,
);

export const isValidHandle = (value: string): boolean =>
  HANDLE_PATTERN.test(value);

export const normalizeHandle = (value: string): string =>
  value.trim().toLowerCase();

/** The rules of each account field, for every form that has one. */
export const createAccountSchemas = (t: TFunction) => ({
  displayName: z
    .string()
    .trim()
    .min(displayName.minLength, t('common.validation.required'))
    .refine(
      value => countCodePoints(value) <= displayName.maxLength,
      t('common.validation.maxLength', {count: displayName.maxLength}),
    ),
  handle: z
    .string()
    .overwrite(normalizeHandle)
    .refine(isValidHandle, t('auth.signUpForm.handleRules')),
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, t('common.validation.email')),
  code: z.string().trim().regex(CODE_PATTERN, t('account.code.format')),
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
