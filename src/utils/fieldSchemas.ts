import type {TFunction} from 'i18next';
import {z} from 'zod';

import {countCodePoints} from './text';

type LengthLimits = {minLength?: number; maxLength: number};
type NumberRange = {minimum: number; maximum: number};

/** Trimmed text whose length counts code points, as on the server. */
export const createTextSchema = (
  t: TFunction,
  {minLength = 0, maxLength}: LengthLimits,
) =>
  z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) >= minLength,
      minLength > 1
        ? t('common.validation.minLength', {count: minLength})
        : t('common.validation.required'),
    )
    .refine(
      text => countCodePoints(text) <= maxLength,
      t('common.validation.maxLength', {count: maxLength}),
    );

/** Converts typed digits to a number, and an empty field to null. */
export const createOptionalIntegerSchema = (
  t: TFunction,
  {minimum, maximum}: NumberRange,
) =>
  z
    .string()
    .trim()
    .refine(text => /^\d*$/.test(text), t('common.validation.integer'))
    .transform(text => (text ? Number(text) : null))
    .refine(
      value => value === null || (value >= minimum && value <= maximum),
      t('common.validation.range', {min: minimum, max: maximum}),
    );

export const createIntegerSchema = (t: TFunction, range: NumberRange) =>
  createOptionalIntegerSchema(t, range).pipe(
    z.number(t('common.validation.required')),
  );
