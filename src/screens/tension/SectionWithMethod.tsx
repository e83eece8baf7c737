import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/Sheet';

import { MethodExplanation } from './MethodExplanation';

/** A section whose action opens the method sheet. */
export function SectionWithMethod({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetTitle = t('tension.method.title');

  return (
    <Section title={title} action={{ label: sheetTitle, onPress: () => setIsSheetOpen(true) }}>
      {children}
      <Sheet title={sheetTitle} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <MethodExplanation />
      </Sheet>
    </Section>
  );
}
