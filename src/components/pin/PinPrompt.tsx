import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { parentTheme, Screen, ThemeContext } from '@/design-system';
import { useAccountQuery } from '@/services/account/queries';
import { useSetFirstPinMutation } from '@/services/parentPin/mutations';

import { EnterPinForm } from './EnterPinForm';
import { NewPinForm } from './NewPinForm';
import { ResetPinForm } from './ResetPinForm';
import { useAndroidBackButton } from './useAndroidBackButton';
import { ScreenHeader } from '../headers/ScreenHeader';
import { QueryFallback } from '../status/QueryFallback';

/** A whole screen that unlocks the parent side. Closing it goes back, unless `onCancel` is given. */
export function PinPrompt({ onCancel }: { onCancel?: () => void }): ReactElement {
  const navigation = useNavigation();
  const accountQuery = useAccountQuery();
  const setFirstPinMutation = useSetFirstPinMutation();
  const [isResetting, setIsResetting] = useState(false);
  const goBack = isResetting ? () => setIsResetting(false) : (onCancel ?? navigation.goBack);
  // After a relock, the navigator would pop the hidden parent screens one at a time.
  useAndroidBackButton(goBack);

  function renderForm(): ReactElement {
    if (!accountQuery.data) {
      return <QueryFallback query={accountQuery} skeletonHeights={[160, 280]} />;
    }
    if (!accountQuery.data.hasPin) {
      return <NewPinForm isFirstPin saveMutation={setFirstPinMutation} />;
    }
    if (isResetting) {
      return <ResetPinForm contact={accountQuery.data.authUid} />;
    }
    return <EnterPinForm onForgot={() => setIsResetting(true)} />;
  }

  const header = <ScreenHeader leftAction={isResetting ? 'back' : 'close'} onLeftAction={goBack} />;
  return (
    <ThemeContext value={parentTheme}>
      <Screen header={header}>{renderForm()}</Screen>
    </ThemeContext>
  );
}
