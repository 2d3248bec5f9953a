import { AppState } from 'react-native';
import { createEmitter } from '../../dev/standIns/emitter';

/** Gives React Native's inert AppState mock a state, and returns the function that changes it. */
export function installAppStateStandIn() {
  const changes = createEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => ({
    remove: type === 'change' ? changes.addListener(listener) : () => {},
  });
  return (status) => {
    AppState.currentState = status;
    changes.emitEvent(status);
  };
}
