import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatTimeOfDay } from '@/shared/i18n/format';
import type { OutputEntry, Simulator } from '../simulator/types';

function EntryText({ kind, value, placeName }: OutputEntry): ReactElement {
  if (kind === 'link') return <a href={new URL(value).pathname}>Open the shared link</a>;
  return <span>{kind === 'speech' ? `“${value}”` : (placeName ?? value)}</span>;
}

export function OutputSection({ simulator }: { simulator: Simulator }): ReactElement {
  const outputLog = useStore(simulator.store, (state) => state.outputLog);
  const rows = outputLog.map((entry, index) => (
    <li key={index}>
      <small>{formatTimeOfDay(entry.timeMs)}</small>
      <EntryText {...entry} />
      <small>{entry.kind}</small>
    </li>
  ));
  return (
    <section>
      <h2>Played and shared</h2>
      {rows.length === 0 ? <p>Nothing yet.</p> : <ol>{rows.reverse()}</ol>}
    </section>
  );
}
