import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../hooks/useSession';
import type { AppNavigation } from '../../../navigation/routes';
import { SignOutModal } from '../../auth';
import { Card, Divider, NavigationRow } from '../../ui';

interface AccountActionsCardProps {
  email: string | null;
}

export function AccountActionsCard({ email }: AccountActionsCardProps) {
  const { t } = useTranslation(['profile', 'common', 'auth']);
  const navigation = useNavigation<AppNavigation>();
  const { signOut } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Card>
      <NavigationRow
        icon={Lock}
        label={t('common:routes.Credentials')}
        description={email ?? t('credentials.notSet')}
        onPress={() => navigation.navigate('Credentials')}
      />
      <Divider />
      <NavigationRow
        icon={ShieldCheck}
        label={t('common:routes.Privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Divider />
      <NavigationRow
        icon={LogOut}
        label={t('auth:signOut.action')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <Divider />
      <NavigationRow
        icon={Trash2}
        label={t('deletion.action')}
        destructive
        onPress={() => navigation.navigate('AccountDeletion')}
      />
      <SignOutModal
        visible={isConfirmingSignOut}
        onConfirm={() => signOut('requested')}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Card>
  );
}
