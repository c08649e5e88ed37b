import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Simulator } from '../simulator/types';
import { LockScreen } from './LockScreen';
import './PhoneScreen.css';
import { SimulatorPanel } from './SimulatorPanel';

const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_PHONE_WIDTH = 360;

interface PhoneScreenProps {
  simulator: Simulator;
  children: ReactNode;
}

/** Supplies what the operating system does on a phone: safe areas, system bars and a lock screen. */
export function PhoneScreen({ simulator, children }: PhoneScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLocked = useStore(simulator.store, (state) => state.isLocked);
  const isAirplaneMode = useStore(simulator.store, (state) => state.isAirplaneMode);
  const insets = width < MIN_NOTCHED_PHONE_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <div className="phone-app" inert={isLocked}>
          {children}
        </div>
      </SafeAreaInsetsContext>
      {isLocked && <LockScreen simulator={simulator} />}
      <div className="status-bar" data-offline={isAirplaneMode} style={{ height: insets.top }} />
      {insets.bottom > 0 && <div className="home-indicator" />}
      <SimulatorPanel simulator={simulator} />
    </SafeAreaFrameContext>
  );
}
