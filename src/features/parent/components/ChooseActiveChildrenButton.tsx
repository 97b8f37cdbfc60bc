import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/design-system';
import type { Child } from '@/services/api/types';

import { ActiveChildrenForm } from './ActiveChildrenForm';

interface ChooseActiveChildrenButtonProps {
  profiles: Child[];
  childLimit: number;
}

export function ChooseActiveChildrenButton(props: ChooseActiveChildrenButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('parent.children.choose');
  const closeSheet = (): void => setIsChoosing(false);
  return (
    <>
      <Button variant="tinted" label={label} onPress={() => setIsChoosing(true)} />
      <Sheet isVisible={isChoosing} title={label} closeLabel={t('common.close')} onClose={closeSheet}>
        <ActiveChildrenForm {...props} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
