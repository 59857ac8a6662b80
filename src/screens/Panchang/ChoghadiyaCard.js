import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { CHOGHADIYA_TONES, findIntervalInForce, isInForce } from '../../services/panchang';
import { createThemedStyles, spacing } from '../../theme';
import { NowBadge } from './NowBadge';

const TONE_APPEARANCES = {
  auspicious: { icon: 'check-circle-outline', color: 'auspicious' },
  neutral: { icon: 'minus-circle-outline', color: 'onSurfaceVariant' },
  inauspicious: { icon: 'alert-circle-outline', color: 'inauspicious' },
};

function PeriodRow({ period, date, isCurrent }) {
  const { t, formatRange } = useAlmanacText();
  const styles = useStyles();
  const tone = CHOGHADIYA_TONES[period.id];
  const { icon, color } = TONE_APPEARANCES[tone];
  const name = t(`almanac.choghadiyas.${period.id}`);
  const range = formatRange(period, date);
  const spokenParts = [name, t(`panchang.tones.${tone}`), range, isCurrent && t('panchang.now')];
  return (
    <View
      accessible
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="bodyStrong" color={color}>
        {name}
      </AppText>
      {isCurrent && <NowBadge />}
      <AppText variant="caption" align="right" style={styles.range}>
        {range}
      </AppText>
    </View>
  );
}

export function ChoghadiyaCard({ panchang, now, onExplain }) {
  const { t } = useAlmanacText();
  const styles = useStyles();
  const [selectedHalf, setSelectedHalf] = useState(null);
  const half = selectedHalf ?? (findIntervalInForce(panchang.choghadiya.night, now) ? 'night' : 'day');
  const title = t('panchang.terms.choghadiya.name');
  return (
    <>
      <View style={styles.header}>
        <Touchable
          accessibilityHint={t('panchang.explainHint')}
          onPress={() => onExplain('choghadiya')}
          style={styles.title}
        >
          <AppText variant="label" color="onSurfaceVariant">
            {title}
          </AppText>
          <Icon name="information-outline" size={14} color="onSurfaceVariant" />
        </Touchable>
        <ChipGroup
          label={title}
          options={['day', 'night'].map((value) => ({ value, label: t(`panchang.halves.${value}`) }))}
          value={half}
          onChange={setSelectedHalf}
        />
      </View>
      <RowGroup>
        {panchang.choghadiya[half].map((period) => (
          <PeriodRow key={period.start} period={period} date={panchang.date} isCurrent={isInForce(period, now)} />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  currentRow: { backgroundColor: colors.surfaceVariant },
  range: { flexGrow: 1, flexShrink: 1 },
}));
