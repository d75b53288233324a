import videoUrl from './route.webm?url';

type FillRectangle = (color: string, x: number, y: number, width: number, height: number) => void;

const CANVAS_WIDTH = 48;
const CANVAS_HEIGHT = 36;
const PIXEL_SIZE = 25;

function createPixelImage(draw: (fill: FillRectangle) => void): Promise<Blob> {
  const canvas = new OffscreenCanvas(CANVAS_WIDTH * PIXEL_SIZE, CANVAS_HEIGHT * PIXEL_SIZE);
  const context = canvas.getContext('2d')!;
  context.scale(PIXEL_SIZE, PIXEL_SIZE);
  draw((color, x, y, width, height) => {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  });
  return canvas.convertToBlob({type: 'image/png'});
}

function drawSunset(fill: FillRectangle) {
  ['#3b2a63', '#6b3a7d', '#b04f7c', '#e8756b', '#f7a65c'].forEach((color, index) =>
    fill(color, 0, index * 5, CANVAS_WIDTH, 6),
  );
  [2, 4, 5, 5, 6, 6, 6, 6, 5, 5].forEach((radius, row) =>
    fill('#ffe9a8', 27 - radius, 12 + row, radius * 2, 1),
  );
  for (let x = 0; x < CANVAS_WIDTH; x += 1) {
    const ridgeY = Math.round(20 + 3 * Math.sin(x / 5 + 2.2) + 1.5 * Math.sin(x / 2.3));
    fill('#432b5c', x, ridgeY, 1, CANVAS_HEIGHT);
  }
  fill('#25305e', 0, 26, CANVAS_WIDTH, 10);
  [6, 4, 3, 1].forEach((radius, row) => fill('#f7a65c', 27 - radius, 27 + row * 2, radius * 2, 1));
}

/** Each digit is five rows of three pixels. */
const METER_DIGITS = ['111101101101111', '101101111001001', '111001001001001', '111001111100111'];

function drawMeter(fill: FillRectangle) {
  fill('#8a9a94', 0, 0, CANVAS_WIDTH, CANVAS_HEIGHT);
  fill('#5d6b66', 10, 5, 30, 28);
  fill('#ecebe4', 9, 4, 30, 28);
  fill('#1d2422', 12, 8, 24, 9);
  fill('#c0392b', 29, 9, 6, 7);
  METER_DIGITS.forEach((pixels, digitIndex) =>
    [...pixels].forEach((pixel, index) => {
      const x = 14 + Math.floor(digitIndex * 5.4) + (index % 3);
      if (pixel === '1') fill('#fff', x, 10 + Math.floor(index / 3), 1, 1);
    }),
  );
  [14, 10, 12].forEach((width, row) => fill('#a9a89f', 12, 21 + row * 3, width, 1));
  fill('#2e8b57', 32, 24, 3, 3);
}

const SAMPLE_RATE = 8000;
const AUDIO_DURATION_SECONDS = 36;
const NOTE_FREQUENCIES = [523, 659, 784, 659, 587, 698, 880, 698];

/** Returns a chime as 8-bit mono PCM in a WAV container. */
async function createChime(): Promise<Blob> {
  const samples = Uint8Array.from({length: SAMPLE_RATE * AUDIO_DURATION_SECONDS}, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const frequency = NOTE_FREQUENCIES[Math.floor(seconds * 2) % NOTE_FREQUENCIES.length]!;
    const amplitude = 40 * Math.exp(-8 * (seconds % 0.5));
    return 128 + amplitude * Math.sin(2 * Math.PI * frequency * seconds);
  });
  const formatChunk = [
    Uint32Array.of(16), // chunk length
    Uint16Array.of(1, 1), // PCM encoding, channel count
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE), // samples and bytes per second
    Uint16Array.of(1, 8), // bytes and bits per sample
  ];
  const dataChunk = [Uint32Array.of(samples.length), samples];
  const fileLength = Uint32Array.of(36 + samples.length);
  return new Blob(['RIFF', fileLength, 'WAVEfmt ', ...formatChunk, 'data', ...dataChunk], {
    type: 'audio/wav',
  });
}

const FILE_FACTORIES = {
  'sunset.png': () => createPixelImage(drawSunset),
  'meter.png': () => createPixelImage(drawMeter),
  'what-to-bring.wav': createChime,
  'route.webm': async () => (await fetch(videoUrl)).blob(),
  'damaged.mp3': async () => new Blob(['not audio'], {type: 'audio/mpeg'}),
  'damaged.mp4': async () => new Blob(['not a video'], {type: 'video/mp4'}),
  'damaged.png': async () => new Blob(['not an image'], {type: 'image/png'}),
};

export type SampleFileName = keyof typeof FILE_FACTORIES;

export function createSampleFile(fileName: SampleFileName): Promise<Blob> {
  return FILE_FACTORIES[fileName]();
}
