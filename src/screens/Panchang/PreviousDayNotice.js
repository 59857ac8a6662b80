import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import { useAlmanacText } from '../../hooks/useAlmanacText';

/** Between midnight and sunrise, points to the previous day's `panchang`, which is still in force. */
export function PreviousDayNotice({ panchang, onShow }) {
  const { t, formatTime } = useAlmanacText();
  return (
    <InlineNotice
      icon="weather-night"
      message={t('panchang.beforeSunrise', { time: formatTime(panchang.nextSunrise) })}
    >
      <Button variant="text" label={t('panchang.showDate')} onPress={onShow} />
    </InlineNotice>
  );
}
