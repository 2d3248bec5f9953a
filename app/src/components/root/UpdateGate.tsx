import { useEffect, useState, type PropsWithChildren } from 'react';
import { onUpdateRequired } from '../../services/appVersion';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

/** Unmounts `children` once the server refuses the app's version. Stored data is left as it is. */
export function UpdateGate({ children }: PropsWithChildren) {
  const [isUpdateRequired, setIsUpdateRequired] = useState(false);
  useEffect(() => onUpdateRequired(() => setIsUpdateRequired(true)), []);

  if (!isUpdateRequired) return children;
  return <UpdateRequiredScreen onRetry={() => setIsUpdateRequired(false)} />;
}
