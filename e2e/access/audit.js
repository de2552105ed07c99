import axe from 'axe-core';

const GRAVE = ['serious', 'critical'];

// Runs in the page. With a sheet open, the screen behind it is out of reach.
async function findProblems(grave) {
  const scope = document.querySelector('[role="dialog"]');
  const { violations } = await window.axe.run(scope ?? document, { resultTypes: ['violations'] });
  const found = violations
    .filter(({ impact }) => grave.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.any[0]?.message}`));

  // axe accepts a Tab stop with no role, which a screen reader cannot describe.
  const roleless = [...document.querySelectorAll('div[tabindex="0"]:not([role], [inert] *)')];
  return [...found, ...roleless.map((stop) => `no role: ${stop.cloneNode().outerHTML}`)];
}

async function switchTo(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((isDark) => {
    const layers = [...document.querySelectorAll('#root div')];
    const colors = layers.map((layer) => layer.style.backgroundColor);
    const red = Number(/\d+/.exec(colors.find(Boolean)));
    return red < 128 === isDark;
  }, colorScheme === 'dark');
}

/** What axe-core finds serious or critical in what is on screen, in light and in dark. */
export async function audit(device, place) {
  const { page } = device;
  await device.control('progressbar', 'Loading').first().waitFor({ state: 'detached' });
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  const problems = [];
  for (const scheme of ['dark', 'light']) {
    await switchTo(page, scheme);
    const found = await page.evaluate(findProblems, GRAVE);
    problems.push(...found.map((problem) => `${place}, ${scheme}: ${problem}`));
  }
  return problems;
}
