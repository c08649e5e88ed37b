import type { BoundingBox } from '../types';

export interface MapPackRequest {
  /** Chosen by the caller. Requesting an existing name resumes that pack. */
  name: string;
  styleUrl: string;
  bounds: BoundingBox;
  minZoom: number;
  maxZoom: number;
  signal: AbortSignal;
  onProgress(completedFraction: number): void;
}

export interface OfflineMapStore {
  /** Resolves to the pack's size in bytes once it is complete. Rejects on failure or abort. */
  downloadPack(request: MapPackRequest): Promise<number>;
  deletePacks(namePrefix: string): Promise<void>;
}
