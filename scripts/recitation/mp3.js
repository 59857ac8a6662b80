import { createMp3Encoder } from 'wasm-media-encoders';
import { SETTINGS } from './settings';

/** LAME's encoder delay (576) plus the decoder's (529). Players do not trim it, as the file has no LAME tag. */
export const MP3_DELAY_SAMPLES = 1105;

/** Encodes consecutive mono buffers at a constant bitrate, which keeps seeking exact. */
export async function encodeMp3(buffers) {
  const { sampleRateHz, bitrateKbps } = SETTINGS;
  const encoder = await createMp3Encoder();
  encoder.configure({ channels: 1, sampleRate: sampleRateHz, outputSampleRate: sampleRateHz, bitrate: bitrateKbps });
  // Buffer.from copies each result, because the encoder reuses its output memory.
  const chunks = buffers.map((samples) => Buffer.from(encoder.encode([samples])));
  return Buffer.concat([...chunks, Buffer.from(encoder.finalize())]);
}
