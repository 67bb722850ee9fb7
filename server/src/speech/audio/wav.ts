import type { Sound } from './samples';

const HEADER_BYTES = 8;

/** Streaming servers do not know the data's length beforehand, so a chunk ends with the file. */
function chunkOf(file: Buffer, name: string): Buffer {
  for (let at = 12; at + HEADER_BYTES <= file.length;) {
    const size = file.readUInt32LE(at + 4);
    const start = at + HEADER_BYTES;
    if (file.toString('latin1', at, at + 4) === name) {
      return file.subarray(start, size === 0 ? undefined : start + size);
    }
    at = start + size + (size % 2);
  }
  throw new Error(`its WAV file has no "${name.trim()}" chunk`);
}

/** The first channel of a 16-bit or floating-point WAV file. */
export function soundOfWav(file: Buffer): Sound {
  if (file.toString('latin1', 8, 12) !== 'WAVE') throw new Error('its reply is not a WAV file');
  const format = chunkOf(file, 'fmt ');
  const data = chunkOf(file, 'data');
  const rate = format.readUInt32LE(4);
  const frameBytes = format.readUInt16LE(12);
  const bits = format.readUInt16LE(14);
  const isFloat = format.readUInt16LE(0) === 3;
  if (bits !== (isFloat ? 32 : 16) || rate < 8000 || rate > 48_000) {
    throw new Error('its WAV file is not 16-bit or floating-point sound at 8 to 48 kHz');
  }
  const samples = new Float32Array(Math.floor(data.length / frameBytes)).map((_, frame) =>
    isFloat ? data.readFloatLE(frame * frameBytes) : data.readInt16LE(frame * frameBytes) / 32_768,
  );
  return { samples, rate };
}
