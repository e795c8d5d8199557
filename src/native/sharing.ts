import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

import type {TextFile} from '../services/device/files';
import type {SharingService} from '../services/device/sharing';

// Everything that a file:// URI would have to percent-encode, and the path separator.
const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]+/g;

export const sharing: SharingService = {
  async shareLink(link) {
    await Share.open({...link, failOnCancel: false});
  },
};

export const shareTextFile = async ({
  fileName,
  mimeType,
  content,
}: TextFile): Promise<void> => {
  // The library's Android FileProvider exposes CacheDir. The file is left for the
  // system to purge, since the receiving app may read it after the sheet closes.
  const filePath = `${Dirs.CacheDir}/${fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}`;
  await FileSystem.writeFile(filePath, content, 'utf8');
  await Share.open({
    url: `file://${filePath}`,
    type: mimeType,
    failOnCancel: false,
  });
};
