import type {LocalPhoto} from './photos';

/** The multipart field that the server reads an upload from. */
export const UPLOAD_FIELD_NAME = 'file';

/** Readable by this process only; do not persist it. */
export type PickedDocument = {
  uri: string;
  name: string;
  mimeType: string;
  /** Null when the document provider reports no size. */
  sizeBytes: number | null;
};

export type DocumentPickResult =
  {status: 'picked'; document: PickedDocument} | {status: 'cancelled'};

export type TextFile = {
  /** With its extension and without a path separator, such as `derkenar-shelf.csv`. */
  fileName: string;
  mimeType: 'text/calendar' | 'text/csv' | 'application/json';
  content: string;
};

export type FileService = {
  /** Picks one table file: CSV, TSV, plain text or XLSX. */
  pickDocument(): Promise<DocumentPickResult>;
  buildPhotoFormData(photo: LocalPhoto): FormData;
  buildDocumentFormData(document: PickedDocument): FormData;
  /** Opens the share sheet on a UTF-8 file. Dismissing the sheet is not an error. */
  shareTextFile(file: TextFile): Promise<void>;
};
