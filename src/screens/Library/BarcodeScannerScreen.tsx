const BarcodeScannerScreen = () => null;

export default BarcodeScannerScreen;
