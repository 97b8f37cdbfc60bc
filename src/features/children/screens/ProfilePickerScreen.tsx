import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/status/QueryFallback';
import { Button, Mascot, Row, Screen, spacing, Stack, Text, useIsCompact } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { selectChild } from '@/services/children/activeChild';
import { useChildrenQuery } from '@/services/children/queries';
import { useAddChild } from '@/services/children/useAddChild';

import { ChildForm } from '../components/ChildForm';
import { AddProfileCard, ProfileCard } from '../components/ProfileCards';

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const childrenQuery = useChildrenQuery();
  const addChild = useAddChild();

  function openChild(childId: string): void {
    selectChild(childId);
    navigation.navigate('ChildTabs');
  }

  if (!childrenQuery.data) {
    return (
      <Screen>
        <Stack flex={1} justify="center">
          <QueryFallback query={childrenQuery} skeletonHeights={[80, 180, 180]} />
        </Stack>
      </Screen>
    );
  }
  if (childrenQuery.data.length === 0) {
    return <ChildForm />;
  }
  const footer = (
    <Button
      variant="secondary"
      icon={LockKeyhole}
      label={t('children.picker.parentArea')}
      onPress={() => navigation.navigate('ParentArea')}
    />
  );
  return (
    <Screen footer={footer}>
      <Stack gap="xs" align="center" style={styles.heading}>
        <Mascot size={isCompact ? 72 : 104} isAnimated />
        <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
          {t('children.picker.title')}
        </Text>
      </Stack>
      <Row canWrap align="stretch" justify="space-between" style={styles.grid}>
        {childrenQuery.data.map((child) => (
          <ProfileCard key={child.id} child={child} onPress={() => openChild(child.id)} />
        ))}
        <AddProfileCard onPress={addChild} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
  grid: { rowGap: spacing.sm },
});
