export { QueryScreen } from './QueryScreen';
export { QueryView } from './QueryView';
export { Screen, Toolbar } from './Screen';
export { ScrollBody } from './ScrollBody';
