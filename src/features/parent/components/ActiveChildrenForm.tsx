import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, ListGroup, Pressable, SelectionMark, Text } from '@/design-system';
import type { Child } from '@/services/api/types';

import { ChildRow } from './ChildRow';
import { useChooseActiveChildrenMutation } from '../hooks/useChildMutations';

interface ActiveChildrenFormProps {
  profiles: Child[];
  childLimit: number;
  onSaved: () => void;
}

export function ActiveChildrenForm({ profiles, childLimit, onSaved }: ActiveChildrenFormProps): ReactElement {
  const { t } = useTranslation();
  const chooseMutation = useChooseActiveChildrenMutation();
  const [selectedIds, setSelectedIds] = useState(
    profiles.filter(({ archived }) => !archived).map(({ id }) => id),
  );
  const role = childLimit === 1 ? 'radio' : 'checkbox';

  /** A choice beyond the limit replaces the earliest one. */
  function toggleChild(childId: string): void {
    const otherIds = selectedIds.filter((id) => id !== childId);
    const isDeselecting = role === 'checkbox' && selectedIds.includes(childId);
    setSelectedIds(isDeselecting ? otherIds : [...otherIds, childId].slice(-childLimit));
  }

  return (
    <>
      <Text isSecondary>{t('parent.children.chooseHint', { count: childLimit })}</Text>
      <ListGroup>
        {profiles.map((child) => {
          const isSelected = selectedIds.includes(child.id);
          return (
            <Pressable
              key={child.id}
              role={role}
              aria-checked={isSelected}
              onPress={() => toggleChild(child.id)}
            >
              <ChildRow child={child} trailing={<SelectionMark shape={role} isSelected={isSelected} />} />
            </Pressable>
          );
        })}
      </ListGroup>
      <ErrorNotice error={chooseMutation.error} />
      <Button
        label={t('common.save')}
        disabled={selectedIds.length !== childLimit}
        isLoading={chooseMutation.isPending}
        onPress={() => chooseMutation.mutate(selectedIds, { onSuccess: onSaved })}
      />
    </>
  );
}
