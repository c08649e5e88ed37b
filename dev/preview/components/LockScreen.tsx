import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Simulator } from '../simulator/types';

export function LockScreen({ simulator }: { simulator: Simulator }): ReactElement {
  const tracking = useStore(simulator.store, (state) => state.tracking);
  return (
    <div className="lock-screen">
      <time>9:41</time>
      {tracking?.isBackgroundAllowed && (
        <p>
          <strong>{tracking.notificationTitle}</strong>
          {tracking.notificationBody}
        </p>
      )}
      <button onClick={() => simulator.updateSettings({ isLocked: false })}>Unlock</button>
    </div>
  );
}
