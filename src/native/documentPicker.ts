import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import type {
  DocumentPickResult,
  PickedDocument,
} from '../services/device/files';

const LOCAL_FILE_NAME = 'document';
const BINARY_MIME_TYPE = 'application/octet-stream';

// Android providers also report a downloaded CSV as XLS or as binary data.
const TABLE_FILE_TYPES =
  Platform.OS === 'ios'
    ? ['public.text', types.xlsx]
    : ['text/*', 'application/csv', types.xls, types.xlsx, BINARY_MIME_TYPE];

// A content:// URI from a cloud provider has no reliable length, which an upload needs.
const copyToCache = async (
  source: DocumentPickerResponse,
): Promise<PickedDocument> => {
  const [copy] = await keepLocalCopy({
    files: [{uri: source.uri, fileName: LOCAL_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: source.name ?? LOCAL_FILE_NAME,
    mimeType: source.type ?? BINARY_MIME_TYPE,
    sizeBytes: source.size,
  };
};

export const pickDocument = async (): Promise<DocumentPickResult> => {
  try {
    const [source] = await pick({mode: 'import', type: TABLE_FILE_TYPES});
    return {status: 'picked', document: await copyToCache(source)};
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return {status: 'cancelled'};
    }
    throw error;
  }
};
