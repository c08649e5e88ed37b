import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/features/settings/ui';
import { Screen, ScreenHeader } from '@/shared/components';
import { decodePolyline } from '@/shared/geo';
import type { NamedLine, RootScreenProps } from '@/shared/navigation/screenParams';
import { GpxFileStep } from '../components/import/GpxFileStep';
import { ImportPreview } from '../components/import/ImportPreview';
import { useGpxFile } from '../hooks/useGpxFile';
import { createImportedLine, type ImportedLine } from '../services/routeImport';

export function RouteImportScreen({
  route: { params },
}: RootScreenProps<'RouteImport'>): ReactElement {
  const { t } = useTranslation('routes');
  return (
    <Screen>
      <ScreenHeader title={t(params?.line ? 'import.tripTitle' : 'import.title')} leading="close" />
      {params?.line ? <TripImport tripLine={params.line} /> : <GpxImport />}
    </Screen>
  );
}

function TripImport({ tripLine: { name, mode, polyline } }: { tripLine: NamedLine }): ReactElement {
  const line = useMemo(() => createImportedLine(name, decodePolyline(polyline)), [name, polyline]);
  return <ImportPreview line={line} initialMode={mode} />;
}

function GpxImport(): ReactElement {
  const defaultMode = useSettings((settings) => settings.defaultMode);
  const { fileState, pickFile } = useGpxFile();
  const [selectedLine, setSelectedLine] = useState<ImportedLine>();
  const lines = fileState.status === 'loaded' ? fileState.lines : [];
  const line = lines.length === 1 ? lines[0] : selectedLine;

  if (!line)
    return (
      <GpxFileStep fileState={fileState} onPickFile={pickFile} onSelectLine={setSelectedLine} />
    );
  return (
    <ImportPreview
      line={line}
      initialMode={defaultMode}
      onChangeTrack={selectedLine && (() => setSelectedLine(undefined))}
    />
  );
}
