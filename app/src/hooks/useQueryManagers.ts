import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../services/deviceServices';

/** Makes queries pause offline, and refetch on reconnection and on return to the foreground. */
export function useQueryManagers(connectivity: ConnectivityService): void {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      connectivity.onConnectivityChange(setOnline)
    );
    focusManager.setEventListener((setFocused) => {
      // `inactive` counts as focused: iOS reports it during every system prompt.
      const subscription = AppState.addEventListener('change', (status) =>
        setFocused(status !== 'background')
      );
      return () => subscription.remove();
    });
    focusManager.setFocused(AppState.currentState !== 'background');
  }, [connectivity]);
}
