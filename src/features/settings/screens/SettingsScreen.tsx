import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ParentTabHeader } from '@/components/headers/ParentTabHeader';
import { ListGroup, ListRow, Screen, Text } from '@/design-system';
import { useChildrenQuery } from '@/services/children/queries';
import { APP_VERSION } from '@/services/release';

import { AccountCard } from '../components/AccountCard';
import { ExportRow } from '../components/ExportRow';
import { LanguageGroup } from '../components/LanguageGroup';
import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const childCount = useChildrenQuery().data?.length;
  return (
    <Screen isTab header={<ParentTabHeader title={t('common.tab.Settings')} />}>
      <AccountCard />
      <LanguageGroup />
      <ListGroup title={t('settings.familyGroup')}>
        <ListRow
          icon={Users}
          label={t('parent.children.title')}
          trailing={<Text isSecondary>{childCount}</Text>}
          onPress={() => navigate('ManageChildren')}
        />
        <ListRow icon={LockKeyhole} label={t('settings.changePin')} onPress={() => navigate('ChangePin')} />
      </ListGroup>
      <ListGroup title={t('settings.privacyGroup')}>
        <ExportRow />
        <ListRow
          icon={ShieldCheck}
          label={t('legal.privacy.title')}
          onPress={() => navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon={FileText}
          label={t('legal.terms.title')}
          onPress={() => navigate('Legal', { document: 'terms' })}
        />
      </ListGroup>
      <ListGroup title={t('settings.accountGroup')}>
        <SignOutRow />
        <ListRow
          icon={Trash}
          isDestructive
          label={t('settings.delete.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
      <Text variant="caption" isSecondary align="center">
        {t('settings.version', { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}
