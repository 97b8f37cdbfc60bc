import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Sheet, Text } from '@/design-system';
import type { Child, Plan } from '@/services/api/types';

import { ActiveChildrenForm } from './ActiveChildrenForm';
import { ChildRow } from './ChildRow';

/** The active children and, when the plan is too small, the archived ones and the way to swap them. */
export function ChildLists({ profiles, plan }: { profiles: Child[]; plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const archivedProfiles = profiles.filter(({ archived }) => archived);
  const closeSheet = (): void => setIsChoosing(false);

  function renderRow(child: Child): ReactElement {
    const openForm = (): void => navigation.navigate('ChildForm', { childId: child.id });
    return <ChildRow key={child.id} child={child} onPress={openForm} />;
  }

  return (
    <>
      <Text isSecondary>
        {t('parent.children.covered', { tier: t(`common.tier.${plan.tier}`), count: plan.childLimit })}
      </Text>
      {profiles.length > 0 && (
        <ListGroup>{profiles.filter(({ archived }) => !archived).map(renderRow)}</ListGroup>
      )}
      {archivedProfiles.length > 0 && (
        <>
          <ListGroup title={t('children.picker.readOnly')}>{archivedProfiles.map(renderRow)}</ListGroup>
          <Text variant="caption" isSecondary>
            {t('parent.children.overLimit')}
          </Text>
          <Button variant="tinted" label={t('parent.children.choose')} onPress={() => setIsChoosing(true)} />
        </>
      )}
      <Sheet
        isVisible={isChoosing}
        title={t('parent.children.choose')}
        closeLabel={t('common.close')}
        onClose={closeSheet}
      >
        <ActiveChildrenForm profiles={profiles} childLimit={plan.childLimit} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
