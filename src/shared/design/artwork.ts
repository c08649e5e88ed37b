import type { PlaceCategory } from '../api';

export const artwork = {
  logoMark: require('../../../assets/images/artwork/logo-mark.png') as number,
  signIn: require('../../../assets/images/artwork/sign-in.png') as number,
  emptyOffline: require('../../../assets/images/artwork/empty-offline.png') as number,
  emptyRoutes: require('../../../assets/images/artwork/empty-routes.png') as number,
  emptyTrips: require('../../../assets/images/artwork/empty-trips.png') as number,
};

export const categoryArtwork: Record<PlaceCategory, number> = {
  monument: require('../../../assets/images/artwork/category-monument.png'),
  nature: require('../../../assets/images/artwork/category-nature.png'),
  city: require('../../../assets/images/artwork/category-city.png'),
  other: require('../../../assets/images/artwork/category-other.png'),
};
