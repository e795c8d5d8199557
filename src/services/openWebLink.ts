import {Linking} from 'react-native';

import {getErrorMessage} from './api/getErrorMessage';
import {showErrorToast} from './toast';

export const openWebLink = (url: string): void => {
  Linking.openURL(url).catch(error => showErrorToast(getErrorMessage(error)));
};
