import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar, avatarColors, Mascot, PILL_RADIUS, Stack, TextField, useIsCompact } from '@/design-system';

import { ColorPicker } from './ColorPicker';
import { GradePicker } from './GradePicker';
import type { ChildInput } from '../hooks/useSaveChildMutation';

const MAX_NAME_LENGTH = 30;

export function ChildFields({ control }: { control: Control<ChildInput> }): ReactElement {
  const { t } = useTranslation();
  const avatarSize = useIsCompact() ? 64 : 104;

  function validateName(text: string): string | undefined {
    const length = Array.from(text.trim()).length;
    if (length === 0) {
      return t('children.form.nameRequired');
    }
    return length > MAX_NAME_LENGTH ? t('children.form.nameTooLong', { limit: MAX_NAME_LENGTH }) : undefined;
  }

  const name = useController({ control, name: 'name', rules: { validate: validateName } });
  const grade = useController({
    control,
    name: 'grade',
    rules: { required: t('children.form.gradeRequired') },
  });
  const color = useController({ control, name: 'avatarColor' });
  const discStyle = {
    width: avatarSize,
    height: avatarSize,
    borderRadius: PILL_RADIUS,
    backgroundColor: avatarColors[color.field.value],
  };
  return (
    <>
      <Stack align="center">
        {name.field.value.trim() ? (
          <Avatar name={name.field.value} color={color.field.value} size={avatarSize} />
        ) : (
          <Stack align="center" justify="center" style={discStyle}>
            <Mascot size={avatarSize * 0.78} />
          </Stack>
        )}
      </Stack>
      <TextField
        label={t('children.form.name')}
        placeholder={t('children.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <GradePicker
        value={grade.field.value}
        onChange={grade.field.onChange}
        error={grade.fieldState.error?.message}
      />
      <ColorPicker value={color.field.value} onChange={color.field.onChange} />
    </>
  );
}
