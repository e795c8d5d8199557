export type SharedLink = {
  url: string;
  /** Text that precedes the URL. It must not repeat the URL. */
  message?: string;
};

export type SharingService = {
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  shareLink(link: SharedLink): Promise<void>;
};

export type ClipboardService = {
  copyText(text: string): Promise<void>;
};
