import type {ComponentType} from 'react';

import type {BarcodeScannerProps} from './barcodeScanner';
import type {ConnectivityService} from './connectivity';
import type {DateTimePickerProps} from './dateTimePicker';
import type {FileService} from './files';
import type {PermissionService} from './permissions';
import type {PhotoService} from './photos';
import type {PushService, PushSocket} from './push';
import type {ClipboardService, SharingService} from './sharing';
import type {KeyValueStorage, TokenStorage} from './storage';
import type {WebViewProps} from './webView';

/** Everything that touches the device. An entry point builds it and passes it to `<App>`. */
export type DeviceServices = {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: ConnectivityService;
  photos: PhotoService;
  files: FileService;
  permissions: PermissionService;
  sharing: SharingService;
  clipboard: ClipboardService;
  /** Returns the lowercase ISO 639 code of the device's first preferred language. */
  getDeviceLanguage(): string;
  hideSplashScreen(): Promise<void>;
  createPushService(socket: PushSocket): PushService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  WebView: ComponentType<WebViewProps>;
};
