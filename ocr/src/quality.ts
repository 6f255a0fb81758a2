import type { Fault } from './faults';
import { quantile } from './numbers';
import type { Pixels } from './pixels';

const GRID = 400;
/** Out of 255. Light print on a black pack is not dark, so this is of the brightest spots. */
const DARK_BELOW = 60;
const BLANK_BELOW = 24;
/** The steepest step between neighbouring samples, as a share of the photo's range. */
const BLURRED_BELOW = 0.3;

/** Why a photo gave no text, or little. */
export function diagnose({ data, width, height }: Pixels, hasLines: boolean): Fault {
  const step = Math.ceil(Math.max(width, height) / GRID);
  const near = Math.ceil(step / 2);
  const lightAt = (x: number, y: number) => {
    const at = (y * width + x) * 4;
    return (data[at]! + 2 * data[at + 1]! + data[at + 2]!) / 4;
  };
  const lights: number[] = [];
  const steps: number[] = [];
  for (let y = 0; y + near < height; y += step) {
    for (let x = 0; x + near < width; x += step) {
      const light = lightAt(x, y);
      lights.push(light);
      steps.push(
        Math.max(Math.abs(lightAt(x + near, y) - light), Math.abs(lightAt(x, y + near) - light)),
      );
    }
  }
  if (lights.length === 0) return 'empty';
  const brightest = quantile(lights, 0.998, Number);
  const range = brightest - quantile(lights, 0.002, Number);
  if (brightest < DARK_BELOW) return 'dark';
  if (range < BLANK_BELOW) return 'empty';
  if (quantile(steps, 0.998, Number) < BLURRED_BELOW * range) return 'blurred';
  return hasLines ? 'unread' : 'empty';
}
