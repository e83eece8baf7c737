import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

export function StateMediaBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.stateMedia')} color="textSecondary" icon="business" />;
}
