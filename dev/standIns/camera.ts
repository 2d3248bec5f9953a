import { useEffect } from 'react';
import type { BarcodeCameraProps } from '../../app/src/services/deviceServices';
import { createEmitter } from './emitter';

export function createCameraStandIn() {
  const reads = createEmitter<string>();
  const errors = createEmitter<void>();

  function BarcodeCamera({ onRead, onError }: BarcodeCameraProps) {
    useEffect(() => reads.addListener(onRead), [onRead]);
    useEffect(() => errors.addListener(onError), [onError]);
    return null;
  }

  return {
    BarcodeCamera,
    isOpen: reads.hasListeners,
    readBarcode: reads.emitEvent,
    reportError: errors.emitEvent,
  };
}
