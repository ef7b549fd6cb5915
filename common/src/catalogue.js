export * from './catalogue/attributes.js';
export * from './catalogue/categories.js';
export * from './catalogue/education.js';
export { pickEntries, toOptions } from './catalogue/entries.js';
export * from './catalogue/facilities.js';
