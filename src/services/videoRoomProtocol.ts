/** What the app and the video room page tell each other. The page imports only the types. */
import {z} from 'zod';

import type {Language} from '../i18n/languages';

const deviceStateSchema = z.object({
  isMicrophoneOn: z.boolean(),
  isCameraOn: z.boolean(),
});

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('left')}),
  z.object({type: z.literal('settingsRequested')}),
  z.object({type: z.literal('ticketRequested')}),
  z.object({type: z.literal('joined'), deviceState: deviceStateSchema}),
  z.object({
    type: z.literal('refused'),
    error: z.object({
      code: z.string(),
      message: z.string(),
      suspendedUntil: z.string().nullable(),
    }),
  }),
]);

export type DeviceState = z.infer<typeof deviceStateSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

export type DevicePermissions = {
  canUseMicrophone: boolean;
  canUseCamera: boolean;
};

export type PageOptions = DevicePermissions &
  DeviceState & {
    ticket: string;
    language: Language;
    /** Skips the pre-join preview. */
    isRejoin: boolean;
  };

/** The options travel in the fragment, which reaches no server or proxy log. */
export const buildPageUrl = (roomUrl: string, options: PageOptions): string => {
  const fragment = Object.entries(options)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${roomUrl}#${fragment}`;
};

export const parsePageMessage = (data: string): PageMessage =>
  pageMessageSchema.parse(JSON.parse(data));
