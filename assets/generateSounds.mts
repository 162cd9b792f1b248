/** Synthesizes the announcement sounds as 16-bit mono PCM WAV files. */
import { writeFileSync } from 'node:fs';

interface Note {
  frequencyHz: number;
  startSeconds: number;
}

interface Chime {
  notes: Note[];
  decaySeconds: number;
  durationSeconds: number;
}

const OUTPUT_DIRECTORIES = ['sounds', '../android/app/src/main/res/raw'];
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;
const ATTACK_SECONDS = 0.005;
const RELEASE_SECONDS = 0.1;
const HARMONIC_GAINS = [1, 0.35, 0.12, 0.05];

function createNotes(frequenciesHz: number[], intervalSeconds: number): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    frequencyHz,
    startSeconds: index * intervalSeconds,
  }));
}

const CHIMES: Record<string, Chime> = {
  // G5 and D6: a short rising fifth.
  join: { notes: createNotes([784, 1175], 0.1), decaySeconds: 0.11, durationSeconds: 0.55 },
  // A5, C#6, E6 and A6: a major arpeggio.
  booking: {
    notes: createNotes([880, 1109, 1319, 1760], 0.11),
    decaySeconds: 0.14,
    durationSeconds: 0.9,
  },
  // G5 and Eb5: a long falling third.
  call: { notes: createNotes([784, 622], 0.42), decaySeconds: 0.34, durationSeconds: 1.5 },
};

function sampleNote(note: Note, timeSeconds: number, decaySeconds: number): number {
  const elapsedSeconds = Math.max(0, timeSeconds - note.startSeconds);
  const attackGain = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
  return HARMONIC_GAINS.reduce((sum, harmonicGain, index) => {
    const phase = 2 * Math.PI * note.frequencyHz * (index + 1) * elapsedSeconds;
    const decayGain = Math.exp((-elapsedSeconds * (1 + index / 2)) / decaySeconds);
    return sum + attackGain * harmonicGain * decayGain * Math.sin(phase);
  }, 0);
}

function synthesizeChime({ notes, decaySeconds, durationSeconds }: Chime): Int16Array {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const releaseGain = Math.min(1, (durationSeconds - timeSeconds) / RELEASE_SECONDS);
    return (
      releaseGain *
      notes.reduce((sum, note) => sum + sampleNote(note, timeSeconds, decaySeconds), 0)
    );
  });
  const peak = Math.max(...samples.map(Math.abs));
  return Int16Array.from(samples, (sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [soundName, chime] of Object.entries(CHIMES)) {
  const content = encodeWav(synthesizeChime(chime));
  for (const outputDirectory of OUTPUT_DIRECTORIES) {
    writeFileSync(new URL(`${outputDirectory}/${soundName}.wav`, import.meta.url), content);
  }
}
