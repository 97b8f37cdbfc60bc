import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '@/design-system';
import type { Child } from '@/services/api/types';

interface ChildRowProps {
  child: Child;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ChildRow({ child, trailing, onPress }: ChildRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={child.name} color={child.avatarColor} size={40} />}
      label={child.name}
      hint={t(`common.grade.${child.grade}`)}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
