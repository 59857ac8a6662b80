import { View } from 'react-native';

import { Card } from '../../components/Card';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { ELEMENTS, isWithinDay, WINDOW_TONES } from '../../services/panchang';
import { accentColors, createThemedStyles, radii, spacing } from '../../theme';
import { CellText } from './DayCell';
import { Legend, LegendItem } from './Legend';

const WINDOW_FIELDS = ['rahuKaal', 'abhijit'];
const TRACK_ELEMENTS = ['tithi', 'nakshatra'];

/** A segment that is a smaller part of the day has no room for its name. */
const MIN_LABELLED_FRACTION = 0.24;

const toPercent = (fraction) => `${fraction * 100}%`;

function describeTimeline({ t, formatTime, formatRange, formatUntil, getElementName }, panchang, now) {
  const { date, sunrise, sunset, nextSunrise } = panchang;
  return [
    t('panchang.timelineLabel', {
      sunrise: formatTime(sunrise),
      sunset: formatTime(sunset),
      nextSunrise: formatTime(nextSunrise),
    }),
    ...WINDOW_FIELDS.filter((field) => panchang[field]).map(
      (field) => `${t(`panchang.terms.${field}.name`)} ${formatRange(panchang[field])}`,
    ),
    ...TRACK_ELEMENTS.flatMap((element) =>
      panchang[ELEMENTS[element].field].map(
        ({ number, end }) => `${getElementName(element, number)} ${formatUntil(end, date)}`,
      ),
    ),
    ...(isWithinDay(panchang, now) ? [`${t('panchang.now')} ${formatTime(now)}`] : []),
  ].join('. ');
}

/** The day from sunrise to the next sunrise, to scale. */
export function Timeline({ panchang, now }) {
  const almanacText = useAlmanacText();
  const { t, formatTime, getElementName, getTithiName } = almanacText;
  const styles = useStyles();
  const { sunrise, sunset, nextSunrise } = panchang;
  const windowFields = WINDOW_FIELDS.filter((field) => panchang[field]);

  const getFraction = (instant) => Math.min(1, Math.max(0, (instant - sunrise) / (nextSunrise - sunrise)));
  const getLength = ({ start, end }) => getFraction(end) - getFraction(start);
  const getSpanStyle = (interval) => [
    styles.span,
    { left: toPercent(getFraction(interval.start)), width: toPercent(getLength(interval)) },
  ];
  const getWindowFill = (field) => ({ backgroundColor: accentColors[WINDOW_TONES[field]] });

  return (
    <Card accessible role="img" aria-label={describeTimeline(almanacText, panchang, now)} style={styles.card}>
      <View style={styles.axis}>
        {[sunrise, nextSunrise].map((instant) => (
          <CellText key={instant} variant="small" color="onSurfaceVariant">
            {formatTime(instant)}
          </CellText>
        ))}
        <CellText
          variant="small"
          color="onSurfaceVariant"
          align="center"
          style={[styles.sunsetLabel, { left: toPercent(getFraction(sunset) - 0.2) }]}
        >
          {formatTime(sunset)}
        </CellText>
      </View>
      <View style={styles.tracks}>
        <View style={styles.skyTrack}>
          <View style={[getSpanStyle({ start: sunrise, end: sunset }), styles.daytime]} />
          {windowFields.map((field) => (
            <View key={field} style={[getSpanStyle(panchang[field]), getWindowFill(field)]} />
          ))}
        </View>
        {TRACK_ELEMENTS.map((element) => (
          <View key={element} style={styles.elementTrack}>
            {panchang[ELEMENTS[element].field].map((interval, index) => (
              <View
                key={interval.number}
                style={[getSpanStyle(interval), styles.segment, index % 2 === 0 && styles.alternateSegment]}
              >
                {getLength(interval) >= MIN_LABELLED_FRACTION && (
                  <CellText variant="small" numberOfLines={1}>
                    {element === 'tithi' ? getTithiName(interval.number) : getElementName(element, interval.number)}
                  </CellText>
                )}
              </View>
            ))}
          </View>
        ))}
        {isWithinDay(panchang, now) && <View style={[styles.nowMarker, { left: toPercent(getFraction(now)) }]} />}
      </View>
      <Legend>
        {windowFields.map((field) => (
          <LegendItem key={field} label={t(`panchang.terms.${field}.name`)}>
            <View style={[styles.swatch, getWindowFill(field)]} />
          </LegendItem>
        ))}
        {isWithinDay(panchang, now) && (
          <LegendItem label={t('panchang.now')}>
            <View style={styles.nowSwatch} />
          </LegendItem>
        )}
      </Legend>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 14, paddingVertical: 10 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 6 },
  sunsetLabel: { position: 'absolute', width: '40%' },
  tracks: { gap: spacing.xs },
  span: { position: 'absolute', top: 0, bottom: 0 },
  skyTrack: { height: 14, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: accentColors.nighttime },
  daytime: { backgroundColor: accentColors.daytime },
  elementTrack: { height: 26, borderRadius: radii.sm, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  segment: { alignItems: 'center', justifyContent: 'center' },
  alternateSegment: { backgroundColor: colors.highlight },
  nowMarker: { position: 'absolute', top: -4, bottom: -4, width: 2, marginLeft: -1, backgroundColor: colors.onSurface },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  nowSwatch: { width: 2, height: 12, backgroundColor: colors.onSurface },
}));
