import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Text, textVariants, useIsCompact, useTheme } from '@/design-system';
import type { TierLimits } from '@/services/plan/tiers';

const ALLOWANCES = ['scans', 'tutorTurns', 'worksheets', 'children'] as const;
// Above this font scale the four labels run together, so they take two rows.
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

export function TierAllowances({ limits }: { limits: TierLimits }): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const labelVariant = useIsCompact() ? 'footnote' : 'caption';
  const isSingleRow = useWindowDimensions().fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <Row canWrap align="flex-end" justify="space-between">
      {ALLOWANCES.map((allowance) => (
        <View key={allowance} style={isSingleRow ? columnStyles[allowance] : columnStyles.half}>
          {limits[allowance] === null ? (
            <View accessible role="img" aria-label={t('billing.unlimited')}>
              <InfinityIcon color={colors.text} size={textVariants.subheading.lineHeight} strokeWidth={2.4} />
            </View>
          ) : (
            <Text variant="subheading">{limits[allowance].toLocaleString(i18n.language)}</Text>
          )}
          <Text variant={labelVariant} isSecondary>
            {t(`billing.paywall.limit.${allowance}`)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

// Minimum widths align the columns across cards.
const columnStyles = StyleSheet.create({
  scans: { minWidth: '19%' },
  tutorTurns: { minWidth: '29%' },
  worksheets: { minWidth: '30%' },
  children: { minWidth: '19%' },
  half: { width: '50%' },
});
