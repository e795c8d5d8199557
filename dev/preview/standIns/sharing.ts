import type {
  ClipboardService,
  SharingService,
} from '../../../src/services/device/sharing';

export const clipboard: ClipboardService = {
  copyText: text => navigator.clipboard.writeText(text),
};

/** Desktop Chromium has no share sheet, so the link goes to the clipboard. */
export const sharing: SharingService = {
  shareLink: ({url}) => clipboard.copyText(url),
};
