import Activity from 'lucide-react-native/icons/activity';
import IdCard from 'lucide-react-native/icons/id-card';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { IconListItem, SupportLink } from '../auth';
import { AppText, Card, Screen } from '../ui';

const DATA_KINDS = [
  { name: 'financial', icon: Wallet },
  { name: 'contact', icon: Smartphone },
  { name: 'identifiers', icon: IdCard },
  { name: 'usage', icon: Lightbulb },
  { name: 'diagnostics', icon: Activity },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen>
      <AppText color="secondaryText">{t('privacy.message')}</AppText>
      <Card>
        {DATA_KINDS.map(({ name, icon }) => (
          <IconListItem
            key={name}
            icon={icon}
            label={t(`privacy.kinds.${name}.label`)}
            description={t(`privacy.kinds.${name}.description`)}
          />
        ))}
      </Card>
      <Card title={t('privacy.employerTitle')}>
        <AppText variant="detail">{t('privacy.employerMessage')}</AppText>
      </Card>
      <SupportLink />
    </Screen>
  );
}
