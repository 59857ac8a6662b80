const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));

/** Interpolates between two '#RRGGBB' colors: `ratio` 0 returns `startColor` and 1 returns `endColor`. */
export function mixColors(startColor, endColor, ratio) {
  const endChannels = parseChannels(endColor);
  const channels = parseChannels(startColor).map((start, index) =>
    Math.round(start + (endChannels[index] - start) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Mixes `color` with a warm near-black; `ratio` 0 leaves it unchanged. */
export function darkenColor(color, ratio) {
  return mixColors(color, '#0C0604', ratio);
}
