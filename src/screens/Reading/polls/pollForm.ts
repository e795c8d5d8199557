import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import type {Control} from 'react-hook-form';
import {z} from 'zod';

import {limits} from '../../../services/api/generated/limits.gen';
import type {CreatePollRequest} from '../../../services/api/generated/types.gen';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {buildOptionRequest, type PollChoice} from '../../../utils/polls';

export const POLL_LIMITS = limits.CreatePollRequest;
export const MAX_DURATION_DAYS = 90;
const DEFAULT_DURATION_DAYS = 3;
const MIN_OPTION_COUNT = 2;

/** The form keeps the choices of both kinds, so that switching the kind loses none. */
export const filterChoices = (
  choices: PollChoice[],
  kind: CreatePollRequest['kind'],
) => choices.filter(choice => (choice.book ? 'book' : 'date') === kind);

export const createPollSchema = (t: TFunction) =>
  z
    .object({
      kind: z.enum(['book', 'date']),
      question: createTextSchema(t, {
        maxLength: POLL_LIMITS.question.maxLength,
      }),
      options: z.array(z.custom<PollChoice>()),
      allowsNominations: z.boolean(),
      closesAt: z
        .date()
        .refine(date => date > new Date(), t('polls.editor.timeInPast')),
    })
    .refine(
      ({kind, options, allowsNominations}) =>
        allowsNominations ||
        filterChoices(options, kind).length >= MIN_OPTION_COUNT,
      {path: ['options'], error: t('polls.editor.tooFewOptions')},
    )
    .transform((values): CreatePollRequest => ({
      ...values,
      question: values.question || t(`polls.${values.kind}.question`),
      options: filterChoices(values.options, values.kind).map(
        buildOptionRequest,
      ),
      closesAt: values.closesAt.toISOString(),
    }));

type PollFormValues = z.input<ReturnType<typeof createPollSchema>>;
export type PollFormControl = Control<
  PollFormValues,
  unknown,
  CreatePollRequest
>;

export const getNewPollValues = (): PollFormValues => ({
  kind: 'book',
  question: '',
  options: [],
  allowsNominations: false,
  closesAt: dayjs().add(DEFAULT_DURATION_DAYS, 'day').startOf('hour').toDate(),
});
