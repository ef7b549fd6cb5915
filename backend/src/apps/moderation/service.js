export { flagAbusiveText } from './wordFilter.js';
