export { ErrorBoundary } from './ErrorBoundary';
export { SessionRouter } from './SessionRouter';
export { UpdateGate } from './UpdateGate';
