import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { PrayerRow } from '../../components/PrayerRow';
import { SectionedList } from '../../components/SectionedList';
import { useLibrary, usePlayback } from '../../stores/hooks';
import { selectCurrentPrayerId } from '../../stores/playbackStore';

function QueueRow({ prayer }) {
  const isCurrent = usePlayback((state) => selectCurrentPrayerId(state) === prayer.id);
  const skipToPrayer = usePlayback((state) => state.skipToPrayer);
  const currentProps = isCurrent && { titleColor: 'primary', trailing: <Icon name="equalizer" color="primary" /> };
  return (
    <PrayerRow prayer={prayer} aria-selected={isCurrent} onPress={() => skipToPrayer(prayer.id)} {...currentProps} />
  );
}

export function QueueList() {
  const { t } = useTranslation();
  const queue = usePlayback((state) => state.queue);
  const prayersById = useLibrary((state) => state.prayersById);
  const sections = useMemo(
    () => [
      {
        title: `${t('playback.queue')} · ${t('common.prayerCount', { count: queue.length })}`,
        items: queue.map((prayerId) => prayersById.get(prayerId)).filter(Boolean),
      },
    ],
    [queue, prayersById, t],
  );
  return <SectionedList sections={sections} renderRow={(prayer) => <QueueRow prayer={prayer} />} />;
}
