import Clipboard from '@react-native-clipboard/clipboard';

import type {ClipboardService} from '../services/device/sharing';

export const clipboard: ClipboardService = {
  copyText: async text => Clipboard.setString(text),
};
