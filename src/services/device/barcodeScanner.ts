/** A camera preview that fills its parent. Mount it once the camera permission is granted. */
export type BarcodeScannerProps = {
  isTorchOn?: boolean;
  /** Receives the digits of an EAN-13 barcode, repeatedly while it stays in view. */
  onScan(barcode: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
};
