// Draws the icons and synthesises the alarm sound into assets/.
import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './lib/chromium.js';

// An alarm clock with an aircraft for its hands.
const mark = accent => `
  <g fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round">
    <circle cy="3" r="36"/><path d="M-43-27-27-41M43-27 27-41M-25 32-32 42M25 32 32 42"/>
  </g>
  <path fill="${accent}" transform="translate(0 3) rotate(45)"
    d="M0-25c2.500 0 3.500 3 3.500 6v11L23 4v5L3.500 3v11l6 5v4L0 20l-9.500 3v-4l6-5V3L-23 9V4l19.500-12v-11c0-3 1-6 3.500-6z"/>`;

const ICONS = [
  { file: 'icon', size: 1024, span: 132, ground: '#1f47ad', accent: '#ffc94d' },
  { file: 'icon-foreground', size: 1024, span: 190, ground: 'none', accent: '#ffc94d' },
  { file: 'favicon', size: 64, span: 112, ground: '#1f47ad', accent: '#ffc94d' },
  { file: 'notification-icon', size: 96, span: 100, ground: 'none', accent: '#fff' }
];

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  for (const { file, size, span, ground, accent } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const box = [-span / 2, -span / 2, span, span].join(' ');
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg display="block" viewBox="${box}">${mark(accent)}</svg>`
    );
    await page.screenshot({ path: `assets/${file}.png`, omitBackground: true });
  }
  await browser.close();
}

const SAMPLE_RATE = 22050;
// iOS plays its default sound in place of one that lasts 30 seconds.
const SECONDS = 29;
const NOTES_HZ = [880, 1109, 1319, 1760, 1319, 1760, 0, 0];
const NOTE_SECONDS = 0.145;

function sampleAt(time) {
  const hertz = NOTES_HZ[Math.floor(time / NOTE_SECONDS) % NOTES_HZ.length];
  const inNote = time % NOTE_SECONDS;
  const envelope = Math.min(1, inNote / 0.005, (NOTE_SECONDS - inNote) / 0.03);
  const swell = Math.min(1, 0.5 + time / 8);
  const phase = 2 * Math.PI * hertz * inNote;
  return envelope * swell * (0.8 * Math.sin(phase) + 0.25 * Math.sin(2 * phase) + 0.15 * Math.sin(3 * phase));
}

function writeSound() {
  const count = SAMPLE_RATE * SECONDS;
  const wav = Buffer.alloc(44 + count * 2);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  // Chunk size; PCM, mono; sample rate; byte rate; 2 bytes a frame, 16 bits.
  [16, 0x00010001, SAMPLE_RATE, SAMPLE_RATE * 2, 0x00100002].forEach((word, index) =>
    wav.writeUInt32LE(word, 16 + index * 4)
  );
  wav.write('data', 36);
  wav.writeUInt32LE(count * 2, 40);
  for (let index = 0; index < count; index++) {
    wav.writeInt16LE(Math.round(sampleAt(index / SAMPLE_RATE) * 32767), 44 + index * 2);
  }
  mkdirSync('assets/sounds', { recursive: true });
  writeFileSync('assets/sounds/show_up.wav', wav);
}

writeSound();
await drawIcons();
