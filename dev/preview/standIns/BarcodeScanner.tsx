import type {KeyboardEvent} from 'react';
import {StyleSheet, View} from 'react-native';

import type {BarcodeScannerProps} from '../../../src/services/device/barcodeScanner';
import {useInputStyle} from './useInputStyle';

const BarcodeScanner = ({onScan}: BarcodeScannerProps) => {
  const inputStyle = useInputStyle();
  const handleKeyDown = (event: KeyboardEvent<HTMLInputElement>) => {
    if (event.key === 'Enter') {
      onScan(event.currentTarget.value);
    }
  };

  return (
    <View style={styles.container}>
      <input
        autoFocus
        data-testid="barcode-input"
        aria-label="EAN-13"
        placeholder="EAN-13 + Enter"
        inputMode="numeric"
        size={15}
        onKeyDown={handleKeyDown}
        style={inputStyle}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default BarcodeScanner;
