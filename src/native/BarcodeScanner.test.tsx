import {fireEvent, render, screen} from '@testing-library/react-native';

import BarcodeScanner from './BarcodeScanner';

jest.mock('react-native-camera-kit', () => ({
  Camera: require('react-native').View,
  CameraType: {Back: 'back'},
}));

it('scans EAN-13 barcodes only', () => {
  render(<BarcodeScanner onScan={jest.fn()} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('allowedBarcodeTypes', ['ean-13']);
});

it('reports the digits of a scanned barcode', () => {
  const onScan = jest.fn();
  render(<BarcodeScanner onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: {codeStringValue: '9789753638029', codeFormat: 'ean-13'},
  });

  expect(onScan).toHaveBeenCalledWith('9789753638029');
});
