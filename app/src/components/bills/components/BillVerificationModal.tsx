import type { ComponentProps } from 'react';
import { useSession } from '../../../hooks/useSession';
import { SmsVerificationModal } from '../../auth';
import { resendDraftsNeedingSms } from '../utils/draftOperations';

type BillVerificationModalProps = ComponentProps<typeof SmsVerificationModal>;

/** The SMS step. One code also releases every draft that was refused for lack of it. */
export function BillVerificationModal({
  onVerified,
  ...modalProps
}: BillVerificationModalProps) {
  const session = useSession();
  function handleVerified() {
    void resendDraftsNeedingSms(session);
    onVerified();
  }
  return <SmsVerificationModal {...modalProps} onVerified={handleVerified} />;
}
