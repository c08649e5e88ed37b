import type { Language } from '../../http/common.schema.ts';

const ENGLISH_TEXTS = {
  tagline: 'Stories along the way',
  openApp: 'Open in Po Drodze',
  signInTitle: 'Finish signing in',
  signInBody: 'Open the app to sign in on this phone.',
  signInNote: 'Is the app on another device? Type the 6-digit code from the e-mail there.',
  invalidLinkTitle: 'This link does not work',
  invalidSignInBody: 'Type the code from the e-mail in the app, or ask for a new link.',
  invalidRouteBody: 'The route is no longer shared, or the link is incomplete. Ask for a new one.',
  sharedRoute: 'Shared route',
  walk: 'Walk',
  bike: 'Bike',
  distance: 'Distance',
  stops: 'Stops',
  unavailableStop: 'Unavailable',
  routeOutline: 'Outline of the route',
  routeNote: 'Po Drodze tells you about the places you pass, with your phone in your pocket.',
  mapCredit: '© OpenStreetMap contributors',
};

export const PAGE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  pl: {
    tagline: 'Opowieści na szlaku',
    openApp: 'Otwórz w Po Drodze',
    signInTitle: 'Dokończ logowanie',
    signInBody: 'Otwórz aplikację, aby zalogować się na tym telefonie.',
    signInNote: 'Masz aplikację na innym urządzeniu? Wpisz tam 6-cyfrowy kod z e-maila.',
    invalidLinkTitle: 'Ten link nie działa',
    invalidSignInBody: 'Wpisz w aplikacji kod z e-maila albo poproś o nowy link.',
    invalidRouteBody: 'Trasa nie jest już udostępniana albo link jest niepełny. Poproś o nowy.',
    sharedRoute: 'Udostępniona trasa',
    walk: 'Pieszo',
    bike: 'Rowerem',
    distance: 'Dystans',
    stops: 'Przystanki',
    unavailableStop: 'Niedostępny',
    routeOutline: 'Zarys trasy',
    routeNote: 'Po Drodze opowiada o mijanych miejscach, a telefon zostaje w kieszeni.',
    mapCredit: '© autorzy OpenStreetMap',
  },
};
