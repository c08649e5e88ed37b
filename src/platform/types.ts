export type Unsubscribe = () => void;

export interface LatLon {
  lat: number;
  lon: number;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];
