import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  avatarColors,
  MIN_TOUCH_SIZE,
  palette,
  PILL_RADIUS,
  Pressable,
  Row,
  Stack,
  Text,
} from '@/design-system';
import { avatarColorValues } from '@/services/api/schema';
import type { Schemas } from '@/services/api/types';

interface ColorPickerProps {
  value: Schemas['AvatarColor'];
  onChange: (color: Schemas['AvatarColor']) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text weight="bold">{t('children.form.color')}</Text>
      <Row role="radiogroup" aria-label={t('children.form.color')} justify="space-between">
        {avatarColorValues.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={t(`children.form.colors.${color}`)}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              { backgroundColor: avatarColors[color] },
              color === value && styles.selected,
            ]}
          >
            {color === value && <Check color={palette.ink} size={20} strokeWidth={3} />}
          </Pressable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderWidth: 3, borderColor: palette.ink },
});
