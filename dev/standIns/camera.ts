import { useEffect } from 'react';
import type { BarcodeCameraProps } from '../../app/src/services/deviceServices';
import { createEmitter } from './emitter';

export function createCameraStandIn() {
  const reads = createEmitter<string>();

  function BarcodeCamera({ onRead }: BarcodeCameraProps) {
    useEffect(() => reads.addListener(onRead), [onRead]);
    return null;
  }

  return {
    BarcodeCamera,
    isOpen: reads.hasListeners,
    readBarcode: reads.emitEvent,
  };
}
