import { createStore } from 'zustand';

import { getCatalogUrl } from '../services/catalog/catalogUrl';
import { createPlaybackController } from '../services/playback/playbackController';
import { createPlaybackRecord, DEFAULT_PLAYBACK } from '../services/playback/playbackRecord';
import { filterQueue } from '../services/playback/queue';
import { getPrayerTitle } from '../services/prayers/scripts';

/** While playing, the position is stored once in this many seconds. */
const POSITION_SAVE_INTERVAL_SEC = 5;

export const selectCurrentPrayerId = ({ queue, index }) => queue[index];
export const selectIsActive = ({ status }) => status !== 'paused';
export const selectHasNext = ({ queue, index, mode }) =>
  index + 1 < queue.length || (mode === 'repeatAll' && queue.length > 1);

function needsSaving(state, previous) {
  const getSavedPosition = ({ status, positionSec }) =>
    status === 'playing' ? Math.floor(positionSec / POSITION_SAVE_INTERVAL_SEC) : positionSec;
  return (
    ['queue', 'index', 'mode', 'rate', 'status'].some((field) => state[field] !== previous[field]) ||
    getSavedPosition(state) !== getSavedPosition(previous)
  );
}

export function createPlaybackStore(dependencies) {
  const { config, player, storage, network, settingsStore, libraryStore, downloadsStore, noticeStore } = dependencies;
  const { showNotice, attemptSave } = noticeStore.getState();
  const record = createPlaybackRecord(storage);
  const findPrayer = (prayerId) => libraryStore.getState().prayersById.get(prayerId);
  const hasAudio = (prayerId) => Boolean(findPrayer(prayerId)?.audioPath);

  function createTrack(prayerId) {
    if (!hasAudio(prayerId)) return null;
    const prayer = findPrayer(prayerId);
    const { script, language } = settingsStore.getState();
    const deity = libraryStore.getState().deitiesById.get(prayer.deityId);
    const fileUri = downloadsStore.getState().getFileUri(prayer);
    return {
      id: prayerId,
      url: fileUri ?? getCatalogUrl(config, prayer.audioPath),
      isLocal: fileUri !== null,
      audioPath: prayer.audioPath,
      durationSec: prayer.durationSec,
      title: getPrayerTitle(prayer, script),
      artist: language === 'hi' ? deity?.nameHi : deity?.nameEn,
    };
  }

  const store = createStore((set, get) => {
    const controller = createPlaybackController({
      player,
      network,
      createTrack,
      getState: get,
      setState: set,
      onNotice: (noticeId) => showNotice(`playback.${noticeId}`),
    });
    return {
      ...DEFAULT_PLAYBACK,
      /** 'paused', 'buffering' or 'playing'. */
      status: 'paused',
      /** Why playback stopped: 'downloadToListen', 'nothingPlayable' or null. */
      failure: null,
      /** The recording that `positionSec` and `durationSec` refer to. */
      audioPath: null,
      durationSec: 0,

      ...controller,

      playQueue(prayerIds, queueTitle) {
        return controller.playQueue(prayerIds.filter(hasAudio), queueTitle);
      },

      togglePlayback: () => (selectIsActive(get()) ? controller.pause() : controller.resume()),

      /** Restores the stored queue, paused. The player is not started until the user plays. */
      async load() {
        const stored = await record.load();
        const restored = { ...stored, ...filterQueue(stored, hasAudio) };
        const { audioPath = null, durationSec = 0 } = findPrayer(selectCurrentPrayerId(restored)) ?? {};
        set({ ...restored, audioPath, durationSec });
      },
    };
  });

  store.subscribe((state, previous) => needsSaving(state, previous) && attemptSave(() => record.save(state)));

  libraryStore.subscribe(() => {
    const state = store.getState();
    if (state.queue.every(hasAudio)) return;
    if (hasAudio(selectCurrentPrayerId(state))) store.setState(filterQueue(state, hasAudio));
    else state.clearQueue();
  });

  return store;
}
