import {Suspense} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CameraType, type CodeFormat} from 'react-native-camera-kit';

import type {BarcodeScannerProps} from '../services/device/barcodeScanner';

const BARCODE_FORMATS: CodeFormat[] = ['ean-13'];
const SCAN_INTERVAL_MS = 500;

// The library exports Camera through React.lazy.
const BarcodeScanner = ({isTorchOn, onScan, onError}: BarcodeScannerProps) => (
  <Suspense>
    <Camera
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={BARCODE_FORMATS}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      onError={() => onError()}
      style={styles.camera}
    />
  </Suspense>
);

const styles = StyleSheet.create({
  camera: {flex: 1},
});

export default BarcodeScanner;
