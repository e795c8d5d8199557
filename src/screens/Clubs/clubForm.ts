import type {TFunction} from 'i18next';
import {z} from 'zod';

import {CITIES} from '../../config/cities';
import {limits} from '../../services/api/generated/limits.gen';
import type {Club} from '../../services/api/generated/types.gen';
import {createTextSchema} from '../../utils/fieldSchemas';

export const CLUB_LIMITS = limits.CreateClubRequest;

export const createClubSchema = (t: TFunction) =>
  z.object({
    name: createTextSchema(t, CLUB_LIMITS.name),
    description: createTextSchema(t, CLUB_LIMITS.description),
    city: z.enum(CITIES).nullable(),
    coverKey: z.string().nullable(),
    format: z.enum(['in_person', 'online', 'both']),
    visibility: z.enum(['open', 'approval']),
    rules: createTextSchema(t, CLUB_LIMITS.rules),
  });

export type ClubFormValues = z.infer<ReturnType<typeof createClubSchema>>;

export const getClubFormValues = (club: Partial<Club>): ClubFormValues => ({
  name: club.name ?? '',
  description: club.description ?? '',
  city: club.city ?? null,
  coverKey: club.coverKey ?? null,
  format: club.format ?? 'both',
  visibility: club.visibility ?? 'open',
  rules: club.rules ?? '',
});
