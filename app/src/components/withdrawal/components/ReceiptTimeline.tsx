import type { Withdrawal } from '@folego/core';
import Circle from 'lucide-react-native/icons/circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { colors, sizes, spacing } from '../../../theme';
import { getDeviceDate } from '../../../utils/dateFormatter';
import { AppText, Card, SplitRow, TONES } from '../../ui';
import { STATUS_APPEARANCE } from '../utils/statusAppearance';
import { getPaymentStatus } from '../utils/withdrawalStatus';

const PENDING_APPEARANCE = { tone: 'neutral', icon: Circle } as const;

interface ReceiptTimelineProps {
  withdrawal: Withdrawal;
}

export function ReceiptTimeline({ withdrawal }: ReceiptTimelineProps) {
  const { t } = useTranslation('withdrawal');
  const { formatDateTime, formatTimeWithSeconds } = useDateFormatter();
  const { createdAt, processingAt, settledAt, entries } = withdrawal;
  const status = getPaymentStatus(withdrawal);
  const outcome = status === 'failed' ? 'failed' : 'paid';
  const returnedAt =
    status === 'returned'
      ? entries.filter(({ kind }) => kind === 'reversal').at(-1)?.createdAt
      : undefined;
  const spansDays =
    getDeviceDate(createdAt) !==
    getDeviceDate(returnedAt ?? settledAt ?? createdAt);
  const formatTimestamp = spansDays ? formatDateTime : formatTimeWithSeconds;

  const steps = [
    {
      label: t('timeline.received'),
      timestamp: createdAt,
      ...STATUS_APPEARANCE.paid,
    },
    {
      label: t('statuses.processing'),
      timestamp: processingAt,
      ...STATUS_APPEARANCE[settledAt ? 'paid' : 'processing'],
    },
    settledAt
      ? {
          label: t(`statuses.${outcome}`),
          timestamp: settledAt,
          ...STATUS_APPEARANCE[outcome],
        }
      : {
          label: t('timeline.bankConfirmation'),
          timestamp: null,
          ...PENDING_APPEARANCE,
        },
    ...(returnedAt
      ? [
          {
            label: t('statuses.returned'),
            timestamp: returnedAt,
            ...STATUS_APPEARANCE.returned,
          },
        ]
      : []),
  ];

  return (
    <Card>
      {steps.map(({ label, timestamp, tone, icon: Icon }) => (
        <View key={label} accessible style={styles.step}>
          <Icon size={sizes.icon} color={colors[TONES[tone].color]} />
          <View style={styles.texts}>
            <SplitRow>
              <AppText
                variant="detail"
                style={styles.label}
                color={tone === 'neutral' ? 'secondaryText' : 'text'}
              >
                {label}
              </AppText>
              {timestamp ? (
                <AppText variant="detail">{formatTimestamp(timestamp)}</AppText>
              ) : null}
            </SplitRow>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
  texts: { flex: 1 },
});
