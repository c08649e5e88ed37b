import { expect, type Locator, type Page } from '@playwright/test';
import type { LatLon, LocationAccess, LocationPermission } from '@/platform';
import type { OutputEntry, RidePoint, SimulatorSettings } from '../../dev/preview/simulator/types';
import { FULL_LOCATION_ACCESS } from '../../dev/standIns/standInLocationProvider';
import { createEmail, type TestApi } from './TestApi';

const TEST_SETTINGS = { timeScale: 1000, isAutoRideEnabled: false, isAudioAccelerated: true };

type LaunchSettings = Partial<Omit<SimulatorSettings, 'access'>> & {
  access?: Partial<LocationAccess>;
};

/** Drives one browser preview and its simulator. Only the first launch applies `settings`. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly api: TestApi,
  ) {}

  /** Opens the app as on a fresh install, at `path` for a deep link. */
  async launchApp(settings: LaunchSettings = {}, path = '/'): Promise<void> {
    const access = { ...FULL_LOCATION_ACCESS, ...settings.access };
    await this.page.addInitScript((options) => (window.previewOptions ??= options), {
      apiUrl: this.api.url,
      settings: { ...TEST_SETTINGS, ...settings, access },
    });
    await this.restartApp(path);
  }

  /** Kills and reopens the app. `link` is a path, or a URL that the server issued. */
  async restartApp(link = '/'): Promise<void> {
    await this.page.goto(link.replace(this.api.url, ''));
    await this.page.waitForFunction(() => window.services !== undefined);
    await this.page.evaluate(() => window.services.restoration);
  }

  async launchAsGuest(settings?: LaunchSettings): Promise<void> {
    await this.launchApp(settings);
    const name = await this.page.evaluate(() =>
      window.services.i18n.t('account:signIn.continueAsGuest'),
    );
    await this.page.getByRole('button', { name }).click();
    await this.waitForTabBar();
  }

  /** Opens a sign-in link. Resolves to the account's address, a new one by default. */
  async launchSignedIn(email = createEmail(), settings?: LaunchSettings): Promise<string> {
    const { linkPath } = await this.api.requestSignInMail(email);
    await this.launchApp(settings, linkPath);
    await this.page.waitForFunction(() => window.services.sessionStore.getState().sessionToken);
    await this.waitForTabBar();
    return email;
  }

  private waitForTabBar(): Promise<void> {
    return expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** For example `{ isLocked: true }`, `{ isAirplaneMode: true }` or `{ position }`. */
  updateSettings(changes: Partial<SimulatorSettings>): Promise<void> {
    return this.page.evaluate((value) => window.simulator.updateSettings(value), changes);
  }

  setAccess(changes: Partial<LocationAccess>): Promise<void> {
    return this.page.evaluate((value) => window.simulator.setAccess(value), changes);
  }

  /** Prompts for undetermined permissions are otherwise accepted. */
  denyPrompt(permission: LocationPermission): Promise<void> {
    return this.page.evaluate(
      (name) => window.simulator.setPromptAnswer(name, 'denied'),
      permission,
    );
  }

  /** Rides from the current position through `points`, and resolves on arrival. */
  async rideThrough(points: RidePoint[], speedKmh = 14): Promise<void> {
    await this.page.evaluate(
      (ride) => {
        const { position } = window.simulator.store.getState();
        window.simulator.loadRide({ ...ride, points: [position, ...ride.points] });
        window.simulator.startRide();
      },
      { name: 'Test ride', points, speedKmh },
    );
    await this.page.waitForFunction(() => !window.simulator.store.getState().isRiding, null, {
      polling: 100,
      timeout: 0,
    });
  }

  skipTime(durationMs: number): Promise<void> {
    return this.page.evaluate((value) => window.simulator.skipTime(value), durationMs);
  }

  /** Clips and speech are listed from the moment they start, and only until the app restarts. */
  async getOutput(kind: OutputEntry['kind']): Promise<OutputEntry[]> {
    const outputLog = await this.page.evaluate(() => window.simulator.store.getState().outputLog);
    return outputLog.filter((entry) => entry.kind === kind);
  }

  async getPlayedPlaceNames(): Promise<(string | null)[]> {
    return (await this.getOutput('clip')).map(({ placeName }) => placeName);
  }

  async getSpokenTexts(): Promise<string[]> {
    return (await this.getOutput('speech')).map(({ value }) => value);
  }

  /** Every clip's `state`, `startedAtMs` and `releasedAtMs`, oldest first. */
  getClipPlaybacks() {
    return this.page.evaluate(() =>
      window.services.adapters.audioPlayer.playbacks.filter(({ source }) => source.kind === 'uri'),
    );
  }

  isAudioFocusHeld(): Promise<boolean> {
    return this.page.evaluate(() => window.simulator.isAudioFocusHeld());
  }

  /** Resolves to the visible map once it has drawn everything. */
  async waitForMap(): Promise<Locator> {
    const map = this.page.getByTestId('map-view').filter({ visible: true }).last();
    await expect(map).toHaveAttribute('data-idle', 'true');
    return map;
  }

  /** Features by overlay `sourceId`: those drawn in the viewport, or all in the overlay's data. */
  async countMapFeatures(scope: 'rendered' | 'all' = 'rendered'): Promise<Record<string, number>> {
    const map = await this.waitForMap();
    const attributeName = scope === 'all' ? 'data-feature-counts' : 'data-rendered-counts';
    return JSON.parse(await map.getAttribute(attributeName));
  }

  async tapMap({ lat, lon }: LatLon): Promise<void> {
    const map = await this.waitForMap();
    const [west, south, east, north] = JSON.parse(await map.getAttribute('data-bounds'));
    const { width, height } = await map.boundingBox();
    const projectLat = (value: number) => Math.asinh(Math.tan((value * Math.PI) / 180));
    const x = (width * (lon - west)) / (east - west);
    const y =
      (height * (projectLat(north) - projectLat(lat))) / (projectLat(north) - projectLat(south));
    await map.click({ position: { x, y } });
  }
}
