import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../ui';
import { SignOutModal } from './SignOutModal';

interface SignOutLinkProps {
  onConfirm: () => void;
}

export function SignOutLink({ onConfirm }: SignOutLinkProps) {
  const { t } = useTranslation('auth');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextLink
        label={t('signOut.action')}
        centered
        onPress={() => setIsConfirming(true)}
      />
      <SignOutModal
        visible={isConfirming}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
