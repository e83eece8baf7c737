import { t } from 'i18next';
import { Linking } from 'react-native';

import { showNotice } from './notices';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showNotice('danger', t('common.linkFailed')));
}
