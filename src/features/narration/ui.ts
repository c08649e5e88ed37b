export { NarrationPlayerContext, useNarrationPlayer } from './hooks/useNarrationPlayer';
