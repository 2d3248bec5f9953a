export { ErrorBoundary } from './ErrorBoundary';
export { SessionRouter } from './SessionRouter';
