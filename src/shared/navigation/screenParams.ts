import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LatLon } from '@/platform';
import type { TravelMode } from '../api';

/** A named line that is not a saved route: an imported GPX track or a recorded trip. */
export interface NamedLine {
  name: string;
  mode: TravelMode;
  polyline: string;
}

export type TabParamList = {
  Map: { focusPoint?: LatLon } | undefined;
  Routes: { tab?: 'curated' | 'own' } | undefined;
  Trips: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `token` comes from a sign-in link. */
  SignIn: { token?: string } | undefined;
  Account: undefined;
  DeleteAccount: undefined;
  About: undefined;
  SyncQueue: undefined;
  PlaceDetail: { placeId: string };
  /** `placeId` reopens a submission that the server refused. */
  AddPlace: { point?: LatLon; placeId?: string } | undefined;
  MyPlaces: undefined;
  RouteDetail: { routeId: string };
  SharedRoute: { shareToken: string };
  /** Edits `routeId`, starts from a copy of `sourceRouteId`, or starts empty. */
  RouteEditor: { routeId?: string; sourceRouteId?: string } | undefined;
  /** Without `line`, the screen asks for a GPX file. */
  RouteImport: { line?: NamedLine } | undefined;
  TripDetail: { tripId: string; isSummary?: boolean };
  Downloads: undefined;
  /** Without `routeId` the tour is a Free Ride, which can show a `guideLine`. */
  TourPreparation: { routeId?: string; guideLine?: NamedLine } | undefined;
  ActiveTour: undefined;
  /** `feedbackId` reopens a message that the server refused. */
  Feedback: { placeId?: string; feedbackId?: string } | undefined;
  ReviewQueue: undefined;
  PlaceEditor: { placeId: string };
  FeedbackInbox: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
