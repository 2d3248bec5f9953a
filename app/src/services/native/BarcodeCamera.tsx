import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';
import type { BarcodeCameraProps } from '../deviceServices';

/** The boleto symbology, under its Android name and its iOS name. */
const BOLETO_FORMATS: CodeFormat[] = ['itf', 'interleaved-2of5'];

/** With the default of 2000, each partial read delays the next by 2 seconds. */
const SCAN_THROTTLE_MS = 250;

export function BarcodeCamera({ onRead, onError }: BarcodeCameraProps) {
  return (
    <Camera
      style={styles.camera}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      // The frame restricts the scan area to less than a boleto's width.
      showFrame={false}
      allowedBarcodeTypes={BOLETO_FORMATS}
      scanThrottleDelay={SCAN_THROTTLE_MS}
      onReadCode={(event) => onRead(event.nativeEvent.codeStringValue)}
      // The library reports errors on Android only.
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
