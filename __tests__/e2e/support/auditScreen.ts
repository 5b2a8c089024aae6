import {expect, test, type Page} from '@playwright/test';
import axe from 'axe-core';

const MIN_TOUCH_TARGET_PX = 44;

async function findSeriousViolations(page: Page) {
  await page.evaluate(`if (!window.axe) {${axe.source}}`);
  const {violations} = await page.evaluate(() =>
    (window as any).axe.run({resultTypes: ['violations']}),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

const findSmallTouchTargets = (page: Page) =>
  page
    .locator(
      'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .filter({visible: true})
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            element =>
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel ?? element.innerText),
      MIN_TOUCH_TARGET_PX,
    );

const getHorizontalOverflowPx = (page: Page) =>
  page.getByRole('main').evaluate(root => root.scrollWidth - root.clientWidth);

/** Checks accessibility and saves a screenshot in the test's output directory. */
export async function auditScreen(page: Page, screenName: string) {
  expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), screenName).toEqual([]);
  expect.soft(await getHorizontalOverflowPx(page), screenName).toBe(0);
  await page.screenshot({path: test.info().outputPath(`${screenName}.png`)});
}
