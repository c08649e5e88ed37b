import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { Simulator } from '../simulator/types';
import { LoginSection } from './LoginSection';
import { OutputSection } from './OutputSection';
import { PermissionSection } from './PermissionSection';
import { PositionSection } from './PositionSection';
import { RideSection } from './RideSection';
import './SimulatorPanel.css';
import { SettingSwitch } from './switches';

const HOST_ID = 'simulator';

/** The panel belongs to the page around the phone frame, which outlives a reload of the frame. */
function createHostElement(): HTMLElement {
  const page = window.parent.document;
  page.getElementById(HOST_ID)?.remove();
  return page.body.appendChild(Object.assign(page.createElement('div'), { id: HOST_ID }));
}

export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const [hostElement] = useState(createHostElement);
  const [isExpanded, setExpanded] = useState(false);
  const isFramed = window.parent !== window;

  return createPortal(
    <>
      <button
        className="simulator-toggle"
        aria-expanded={isExpanded}
        onClick={() => setExpanded(!isExpanded)}
      >
        {isExpanded ? 'Back to the app' : 'Simulator'}
      </button>
      {(isFramed || isExpanded) && (
        <aside className="simulator-panel" aria-label="Simulator">
          <header>
            <h1>Simulator</h1>
            <p>Start a tour in the app and the ride begins. Turn your sound on.</p>
          </header>
          <RideSection simulator={simulator} />
          <section>
            <SettingSwitch simulator={simulator} name="isLocked" label="Screen locked" />
            <SettingSwitch simulator={simulator} name="isAirplaneMode" label="Airplane mode" />
            <SettingSwitch simulator={simulator} name="isMetered" label="Mobile data" />
          </section>
          <PositionSection simulator={simulator} />
          <PermissionSection simulator={simulator} />
          <LoginSection apiUrl={simulator.apiUrl} />
          <OutputSection simulator={simulator} />
        </aside>
      )}
    </>,
    hostElement,
  );
}
