export { NarrationPlayerContext, useNarrationPlayer } from './hooks/useNarrationPlayer';
export { usePlacePreview } from './hooks/usePlacePreview';
