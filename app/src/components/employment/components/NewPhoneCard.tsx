import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../hooks/useSession';
import { SignOutModal } from '../../auth';
import { AppText, Button, Card } from '../../ui';

/** Leads an employee whose number changed to the sign-in with the new one. */
export function NewPhoneCard() {
  const { t } = useTranslation('employment');
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card title={t('lost.newPhoneTitle')}>
      <AppText variant="detail">{t('lost.newPhoneMessage')}</AppText>
      <Button
        label={t('lost.signInAgain')}
        onPress={() => setIsConfirming(true)}
      />
      <SignOutModal
        visible={isConfirming}
        onConfirm={() => signOut('requested')}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
