export { findPlaceVersion, localizePlace } from './services/localizePlace';
export { createNarrationPlayer } from './services/narrationPlayer.service';
export {
  createNameUtterance,
  createNoticeScript,
  createPlaceScript,
} from './services/narrationScript';
export type * from './types';
