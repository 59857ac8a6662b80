import { createQueuePlayer } from '../../dev/queuePlayer';

/**
 * The stand-in player on a silent audio element. A test reads `playedUrls` and `audio`, moves playback on with
 * `advanceTo` and `finishTrack`, and makes sources fail by replacing `isBroken`.
 */
export function createFakePlayer() {
  const audio = {
    paused: true,
    currentTime: 0,
    async play() {
      audio.paused = player.isBroken(audio.src);
      if (audio.paused) return audio.onerror();
      player.playedUrls.push(audio.src);
      return audio.onplaying();
    },
    pause() {
      audio.paused = true;
      audio.onpause();
    },
  };
  const player = {
    ...createQueuePlayer(audio),
    audio,
    playedUrls: [],
    isBroken: () => false,
    advanceTo(positionSec) {
      audio.currentTime = positionSec;
      audio.ontimeupdate();
    },
    finishTrack: () => audio.onended(),
  };
  return player;
}
