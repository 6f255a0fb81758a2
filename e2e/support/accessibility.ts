import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const NARROW = { width: 320, height: 568 };
const LARGE_TEXT = 1.35;

/** Runs in the page. Looks only at the dialog in front, or else at the screen in front. */
function findLayoutFaults(textScale: number): string[] {
  const SMALLEST_TARGET = 43.5;
  const CONTROLS =
    'a, button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const nameOf = (element: Element) =>
    (element.ariaLabel ?? element.textContent ?? '').slice(0, 50);
  const texts = [...scope.querySelectorAll<HTMLElement>('[dir=auto]')].filter(isShown);

  const originals = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return { text, fontSize, lineHeight, css: text.style.cssText };
  });
  for (const { text, fontSize, lineHeight } of originals) {
    // Phones do not enlarge tab labels, and the ring's numeral is large already.
    if (text.closest('[role=tab], [role=img]')) continue;
    text.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
    text.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
  }

  const faults: string[] = [];
  for (const control of [...scope.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < SMALLEST_TARGET) {
      faults.push(`small target (${Math.round(width)}×${Math.round(height)}): ${nameOf(control)}`);
    }
  }
  for (const text of texts) {
    const box = text.getBoundingClientRect();
    let scrollsAcross = false;
    let scrollsDown = false;
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      scrollsAcross ||= overflowX === 'auto';
      scrollsDown ||= overflowY === 'auto';
      const bounds = position === 'fixed' || parent.matches(CONTROLS);
      const cutAcross =
        (bounds || overflowX === 'hidden') &&
        !scrollsAcross &&
        (box.left < frame.left - 1 || box.right > frame.right + 1);
      const cutDown =
        (bounds || overflowY === 'hidden') &&
        !scrollsDown &&
        (box.top < frame.top - 1 || box.bottom > frame.bottom + 1);
      if (cutAcross || cutDown) faults.push(`clipped text: ${nameOf(text)}`);
      if (cutAcross || cutDown || position === 'fixed') break;
    }
  }

  for (const { text, css } of originals) text.style.cssText = css;
  return faults;
}

const settle = (page: Page) =>
  page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const ending = document
      .getAnimations()
      .filter((each) => each.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });

/** No axe violation, 44-point targets and no clipped text, also at 320 points wide with large text. */
export async function expectAccessible(page: Page) {
  await settle(page);
  // Legacy mode skips opening a second page, which is only needed for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${failureSummary}`,
    ),
  );
  expect(found, 'axe violations').toEqual([]);
  await expect.poll(() => page.evaluate(findLayoutFaults, 1), { timeout: 5000 }).toEqual([]);

  const size = page.viewportSize()!;
  await page.setViewportSize(NARROW);
  await expect
    .poll(() => page.evaluate(findLayoutFaults, LARGE_TEXT), {
      message: 'narrow, with large text',
      timeout: 5000,
    })
    .toEqual([]);
  await page.setViewportSize(size);
  await settle(page);
}
