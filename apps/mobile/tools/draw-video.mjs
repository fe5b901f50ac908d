// Redraws the modem placement video, which has no words so that it serves both languages.
// Needs ffmpeg: node tools/draw-video.mjs
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { Resvg } from '@resvg/resvg-js';

const [WIDTH, HEIGHT, FPS, SECONDS] = [640, 360, 20, 9];
const WALLS =
  'M50 30H590V330H50ZM230 30V130M230 230V330M410 30V130M410 230V330M50 180H170M470 180H590';
const DEVICES = [
  [140, 95],
  [150, 255],
  [320, 75],
  [500, 95],
  [500, 270],
];
const [CORNER, MIDDLE] = [
  [82, 300],
  [320, 190],
];

const ease = (t) => (t <= 0 ? 0 : t >= 1 ? 1 : t * t * (3 - 2 * t));

function signal([x, y], modem) {
  const level = Math.max(
    1,
    Math.min(4, Math.ceil(6 - Math.hypot(x - modem[0], y - modem[1]) / 80)),
  );
  const color = ['#FF453A', '#FF9F0A', '#32D74B', '#32D74B'][level - 1];
  return [1, 2, 3, 4]
    .map(
      (bar) =>
        `<rect x="${x - 30 + bar * 10}" y="${y + 16 - bar * 8}" width="7" height="${bar * 8}" rx="2" fill="${bar <= level ? color : '#475569'}"/>`,
    )
    .join('');
}

function frame(seconds) {
  const moved = ease((seconds - 2.5) / 3);
  const [x, y] = CORNER.map((from, axis) => from + (MIDDLE[axis] - from) * moved);
  const waves = [0, 0.5].map((phase) => {
    const spread = (seconds / 2 + phase) % 1;
    return `<circle cx="${x}" cy="${y}" r="${20 + spread * 220}" fill="none" stroke="#93BDFF" stroke-width="2" opacity="${0.6 * (1 - spread)}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="glow"><stop stop-color="#3B82F6" stop-opacity="0.7"/><stop offset="1" stop-color="#3B82F6" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="#0F172A"/>
    <circle cx="${x}" cy="${y}" r="290" fill="url(#glow)"/>${waves.join('')}
    <path d="${WALLS}" fill="none" stroke="#CBD5E1" stroke-width="5" stroke-linejoin="round" stroke-linecap="round"/>
    ${DEVICES.map((device) => signal(device, [x, y])).join('')}
    <g transform="translate(${x} ${y})">
      <path d="M-13 -8V-22M13 -8V-22" stroke="#fff" stroke-width="4" stroke-linecap="round"/>
      <rect x="-22" y="-9" width="44" height="20" rx="6" fill="#fff"/>
      <circle cx="-12" cy="1" r="3" fill="#2563EB"/><circle cx="-3" cy="1" r="3" fill="#2563EB"/>
    </g>
  </svg>`;
}

const frames = Array.from(
  { length: FPS * SECONDS },
  (_, index) => new Resvg(frame(index / FPS), { font: { loadSystemFonts: false } }).render().pixels,
);
const input = `-f rawvideo -pix_fmt rgba -s ${WIDTH}x${HEIGHT} -r ${FPS} -i -`;
const output = '-c:v libx264 -crf 31 -pix_fmt yuv420p -movflags +faststart';
const file = fileURLToPath(new URL('../assets/modem-placement.mp4', import.meta.url));
execFileSync('ffmpeg', [...`-v error -y ${input} ${output}`.split(' '), file], {
  input: Buffer.concat(frames),
});
