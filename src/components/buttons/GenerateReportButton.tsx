import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsPro } from '@/hooks/useEntitlement';
import { useIsOffline } from '@/stores/connectionStore';

import { Button } from './Button';
import { Text } from '../Text';

/** Calls `onGenerate` for a Pro user and opens the paywall for a free one. Disabled offline. */
export function GenerateReportButton({ onGenerate }: { onGenerate: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isOffline = useIsOffline();

  return (
    <>
      <Button
        icon={isPro ? 'sparkles' : 'lock-closed'}
        label={t('report.generate')}
        isDisabled={isOffline}
        onPress={isPro ? onGenerate : () => navigation.navigate('Paywall')}
      />
      {isOffline && (
        <Text variant="caption" color="textTertiary" isCentered>
          {t('report.needsConnection')}
        </Text>
      )}
    </>
  );
}
