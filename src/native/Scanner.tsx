import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {
  CodeScanner,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {ScannerProps} from '@/shared/services/types';

// A new array per render would recreate the scanner output.
const FORMATS: TargetBarcodeFormat[] = ['code-128', 'code-39'];

export function Scanner({active, onCode, onError}: ScannerProps) {
  return (
    // CodeScanner throws where there is no back camera.
    <ErrorBoundary fallback={null} onError={onError}>
      <CodeScanner
        style={StyleSheet.absoluteFill}
        isActive={active}
        barcodeFormats={FORMATS}
        onBarcodeScanned={barcodes =>
          barcodes.forEach(({rawValue}) => rawValue && onCode(rawValue))
        }
        onError={onError}
      />
    </ErrorBoundary>
  );
}
