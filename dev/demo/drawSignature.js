import { PNG } from 'pngjs';
import { Random } from './Random.js';

const WIDTH = 600;
const HEIGHT = 220;
const BASELINE_Y = 140;
const INK_RGB = [23, 37, 84];
const PEN_RADIUS = 2.6;
const SLANT = 0.35;
const POINTS_PER_LETTER = 400;

function getLetterHeight(letter, random) {
  if (/[\p{Lu}bdfhklt]/u.test(letter)) return random.nextInteger(70, 105);
  return /[gjpqy]/.test(letter) ? -random.nextInteger(35, 50) : random.nextInteger(14, 32);
}

/** Yields the pen's path: one loop a letter, then an underline. */
function* tracePen(name) {
  const random = new Random('signature', name);
  let left = 50;
  for (const letter of name) {
    const width = random.nextInteger(22, 36);
    const height = getLetterHeight(letter, random);
    for (let index = 0; letter !== ' ' && index < POINTS_PER_LETTER; index += 1) {
      const progress = index / POINTS_PER_LETTER;
      const rise = height * Math.sin(Math.PI * progress) ** 2;
      const loopOffset = (Math.abs(height) / 6) * Math.sin(2 * Math.PI * progress);
      yield [left + width * progress + loopOffset + SLANT * rise, BASELINE_Y - rise];
    }
    left += width;
  }
  for (let x = 70; x < left + 30; x += 0.5) yield [x, BASELINE_Y + 42 - 22 * Math.sin((2 * x) / left)];
}

function drawDot({ data }, centerX, centerY) {
  for (let y = Math.floor(centerY - PEN_RADIUS); y <= centerY + PEN_RADIUS; y += 1) {
    for (let x = Math.floor(centerX - PEN_RADIUS); x <= centerX + PEN_RADIUS; x += 1) {
      const offset = (y * WIDTH + x) * 4;
      const alpha = 255 * Math.min(1, PEN_RADIUS - Math.hypot(x - centerX, y - centerY));
      if (x < WIDTH && alpha > data[offset + 3]) data.set([...INK_RGB, alpha], offset);
    }
  }
}

/** Returns a PNG of a scribble that follows the shape of `name`. */
export function drawSignature(name) {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  for (const [x, y] of tracePen(name)) drawDot(image, x, y);
  return PNG.sync.write(image);
}
