import { useStore } from 'zustand';
import type { RouteState } from '../types';
import { useRouteService } from './useRouteService';

export function useRouteState(): RouteState {
  return useStore(useRouteService().store);
}
