import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Stack, Text } from '@/design-system';
import type { Child } from '@/services/api/types';

import { ChildRow } from './ChildRow';

/** The active children, then the archived ones. A row opens the child's form. */
export function ChildLists({ profiles }: { profiles: Child[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeProfiles = profiles.filter(({ archived }) => !archived);
  const archivedProfiles = profiles.filter(({ archived }) => archived);

  function renderRow(child: Child): ReactElement {
    const openForm = (): void => navigation.navigate('ChildForm', { childId: child.id });
    return <ChildRow key={child.id} child={child} onPress={openForm} />;
  }

  return (
    <>
      {activeProfiles.length > 0 && <ListGroup>{activeProfiles.map(renderRow)}</ListGroup>}
      {archivedProfiles.length > 0 && (
        <Stack gap="xs">
          <ListGroup title={t('children.picker.readOnly')}>{archivedProfiles.map(renderRow)}</ListGroup>
          <Text variant="caption" isSecondary>
            {t('parent.children.overLimit')}
          </Text>
        </Stack>
      )}
    </>
  );
}
