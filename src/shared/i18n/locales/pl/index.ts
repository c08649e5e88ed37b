import account from './account.json';
import common from './common.json';
import errors from './errors.json';
import feedback from './feedback.json';
import map from './map.json';
import narration from './narration.json';
import offline from './offline.json';
import places from './places.json';
import review from './review.json';
import routes from './routes.json';
import settings from './settings.json';
import sync from './sync.json';
import tour from './tour.json';
import trips from './trips.json';

export const polishResources = {
  account,
  common,
  errors,
  feedback,
  map,
  narration,
  offline,
  places,
  review,
  routes,
  settings,
  sync,
  tour,
  trips,
};
