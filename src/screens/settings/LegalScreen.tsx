import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/Text';
import type { RootScreenProps } from '@/navigation/types';

import { TextSections } from './TextSections';

export function LegalScreen({ route }: RootScreenProps<'Privacy' | 'Terms'>) {
  const { t } = useTranslation();
  const { title, introduction, sections } = t(`legal.${route.name}`, { returnObjects: true });

  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView tabIndex={0}>
        <Card>
          <Text>{introduction}</Text>
        </Card>
        <TextSections sections={sections} />
      </ScreenScrollView>
    </Screen>
  );
}
