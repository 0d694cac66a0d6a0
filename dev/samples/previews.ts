/** Synthesises a short beat for a preview. */
import wavefile from 'wavefile';

const SAMPLE_RATE = 16_000;
const SECONDS = 12;
const MINOR_PENTATONIC = [0, 3, 5, 7, 10];

const tone = (hertz: number, time: number, decay: number): number =>
  Math.sin(2 * Math.PI * hertz * time) * Math.exp(-decay * time);
const hiss = (sample: number, time: number, decay: number): number =>
  ((Math.sin(sample * sample) * 1000) % 1) * Math.exp(-decay * time);

export function makeBeat(number: number): Buffer {
  const stepSeconds = 30 / (84 + number * 3);
  const samples = Int16Array.from({ length: SAMPLE_RATE * SECONDS }, (_, sample) => {
    const step = Math.floor(sample / SAMPLE_RATE / stepSeconds);
    const time = sample / SAMPLE_RATE - step * stepSeconds;
    const note =
      196 * 2 ** ((number + (MINOR_PENTATONIC[((step % 8) * (number + 2) + (step >> 3)) % 5] ?? 0)) / 12);
    const kick = [0, 3 + (number % 3)].includes(step % 8) ? tone(60, time, 10) * 0.5 : 0;
    const snare = step % 4 === 2 ? hiss(sample, time, 22) * 0.25 : 0;
    return 24_000 * (kick + snare + hiss(sample, time, 90) * 0.08 + tone(note, time, 9) * 0.2);
  });
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(file.toBuffer());
}
