import { fileURLToPath } from 'node:url';
import { LOGO_PATHS, PALETTES } from '@chalklane/common/brand';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('../..', import.meta.url)), cache: true });

/**
 * Renders the Eta template at `templatePath` (relative to `backend/src`) inside the shared layout
 * and returns the HTML, for a route to return. `<%= %>` escapes users' text.
 * @param {{title: string, headTemplatePath?: string, isWide?: boolean}} data the template's `it`;
 *   a page without its own head template is hidden from search engines
 */
export const renderPage = (reply, templatePath, data) => {
  reply.type('text/html; charset=utf-8');
  return eta.render('platform/pages/layout', {
    title: data.title,
    isWide: data.isWide,
    head: data.headTemplatePath && eta.render(data.headTemplatePath, data),
    content: eta.render(templatePath, data),
    palettes: PALETTES,
    logoPaths: LOGO_PATHS,
  });
};
