import { createServiceContext } from '@/shared/services/createServiceContext';
import type { NarrationPlayer } from '../types';

export const [NarrationPlayerContext, useNarrationPlayer] =
  createServiceContext<NarrationPlayer>('NarrationPlayer');
