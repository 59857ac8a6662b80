import * as v from 'valibot';

import { createStoredRecord } from '../../db/storedRecord';

/** Both lists are in the order in which their controls cycle. */
export const PLAYBACK_MODES = ['once', 'repeatAll', 'repeatOne'];
export const PLAYBACK_RATES = [1, 1.25, 0.75];

const playbackSchema = v.object({
  /** Prayer ids. */
  queue: v.fallback(v.array(v.string()), []),
  /** Name of the collection or festival that the queue came from. */
  queueTitle: v.fallback(v.nullable(v.string()), null),
  index: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  positionSec: v.fallback(v.pipe(v.number(), v.minValue(0)), 0),
  mode: v.fallback(v.picklist(PLAYBACK_MODES), 'once'),
  rate: v.fallback(v.picklist(PLAYBACK_RATES), 1),
});

export const DEFAULT_PLAYBACK = v.getFallbacks(playbackSchema);

export const createPlaybackRecord = (storage) => createStoredRecord(storage, 'playback', playbackSchema);
