import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Describes each violation on `page` of axe's tags or rules `runOnly`, or of all its rules. */
export const listAxeViolations = async (page, runOnly) => {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE_SOURCE);
  return page.evaluate(
    async (options) => {
      const { violations } = await window.axe.run(options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      );
    },
    { ...(runOnly && { runOnly }), resultTypes: ['violations'] },
  );
};
