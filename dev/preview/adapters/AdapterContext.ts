import type { Timeline } from '../simulator/timeline';
import type { OutputEntry, SimulatorStore } from '../simulator/types';

/** The parts of the simulator that the browser adapters use. */
export interface AdapterContext {
  apiUrl: string;
  store: SimulatorStore;
  timeline: Timeline;
  logOutput(kind: OutputEntry['kind'], value: string): void;
}
