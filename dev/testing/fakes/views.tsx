import {View} from 'react-native';

import type {BarcodeScannerProps} from '../../../src/services/device/barcodeScanner';
import type {DateTimePickerProps} from '../../../src/services/device/dateTimePicker';
import type {WebViewProps} from '../../../src/services/device/webView';

/** `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)` */
export const FakeDateTimePicker = (props: DateTimePickerProps) => (
  <View testID="date-time-picker" {...props} />
);

/** `fireEvent(screen.getByTestId('barcode-scanner'), 'scan', barcode)` */
export const FakeBarcodeScanner = (props: BarcodeScannerProps) => (
  <View testID="barcode-scanner" {...props} />
);

/** `fireEvent(screen.getByTestId('web-view'), 'message', data)` */
export const FakeWebView = (props: WebViewProps) => (
  <View testID="web-view" {...props} />
);
