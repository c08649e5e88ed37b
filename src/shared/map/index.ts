export { AppMap } from './AppMap';
export { createFeatureCollection, createPointFeature } from './geoJson';
export { createLineOverlay } from './lineOverlay';
export { HERO_CARD_OVERLAP, MapHero } from './MapHero';
export { MAP_IMAGE_SCALE, MAP_LABEL_FONT } from './mapImages';
export { createPositionOverlay } from './positionOverlay';
export { createStopOverlays, type StopMarker } from './stopOverlays';
