import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="close"
      accessibilityLabel={t('broadcast.player.close')}
      onPress={navigation.goBack}
    />
  );
}
