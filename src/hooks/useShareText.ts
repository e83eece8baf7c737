import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/dependencies';
import { showNotice } from '@/utils/notices';

export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useDependencies();

  return (text) => {
    sharing.shareText(text).catch(() => showNotice('danger', t('common.shareFailed')));
  };
}
