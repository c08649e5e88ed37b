/** `outline` also colours the marker's number or check mark. */
export const STOP_APPEARANCES = {
  planned: { diameter: 28, fill: 'primaryStrong', outline: 'surface', textSize: 14 },
  next: { diameter: 40, fill: 'primaryStrong', outline: 'surface', textSize: 19 },
  played: { diameter: 28, fill: 'secondary', outline: 'surface', textSize: 14 },
  unplayed: { diameter: 28, fill: 'surface', outline: 'textSecondary', textSize: 14 },
} as const;

export type StopMarkerStatus = keyof typeof STOP_APPEARANCES;
