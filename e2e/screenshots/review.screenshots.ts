import { CURATOR_EMAIL, expect, getSeedClipPath, getSeedPlace, test as baseTest } from '../support';
import { clearReviewLists, submitFeedback, submitLongestPlaces, submitPlaces } from './reviewData';

const test = baseTest.extend({
  /** Drives a signed-in curator's Settings tab and the screens above it, by translation key. */
  curator: async ({ page, phone, api, translate, captureScreen }, provide) => {
    const getButton = (key) => page.getByRole('button', { name: translate(key), exact: true });
    const pressButton = (key) => getButton(key).last().click();
    const pressRow = (key) => page.getByRole('button', { name: translate(key) }).click();
    const waitForText = (key) => expect(page.getByText(translate(key)).last()).toBeVisible();

    /** Holds the requests for `path` to capture the skeleton, fails them, and then retries. */
    async function captureLoadStates(screen, path, openScreen) {
      const { promise: failureSignal, resolve: failRequests } = Promise.withResolvers();
      await page.route(api.url + path, (route) => failureSignal.then(() => route.abort()));
      await openScreen();
      await expect(page.getByRole('progressbar', { name: translate('loading') })).toBeVisible();
      await captureScreen(screen, 'loading');
      failRequests();
      await expect(getButton('actions.retry')).toBeVisible();
      await captureScreen(screen, 'error');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await pressButton('actions.retry');
    }

    async function captureRefusals(screen) {
      await page.evaluate(() =>
        window.services.sessionStore.setState(({ profile }) => ({
          profile: { ...profile, role: 'user' },
        })),
      );
      await captureScreen(screen, 'no-role');
      await page.evaluate(() => window.services.accountService.signOut());
      await captureScreen(screen, 'guest');
    }

    await clearReviewLists(api);
    await phone.launchSignedIn(CURATOR_EMAIL, { timeScale: 1 });
    const openFromSettings = async (key) => {
      await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
      await pressRow(key);
    };
    await provide({
      getButton,
      pressButton,
      waitForText,
      openFromSettings,
      captureLoadStates,
      captureRefusals,
    });
    await api.setFaults([]);
    await clearReviewLists(api);
  },
});

test('review-queue: list states', async ({ page, phone, api, curator, captureScreen }) => {
  await curator.captureLoadStates('review-queue', '/review/places', () =>
    curator.openFromSettings('review:queue.title'),
  );
  await curator.waitForText('review:queue.emptyTitle');
  await captureScreen('review-queue', 'empty');

  const [, duplicate] = await submitPlaces(api);
  await curator.pressButton('review:list.refresh');
  await curator.waitForText('review:publish.approve');
  await captureScreen('review-queue', 'filled');

  await page.getByRole('button', { name: duplicate.name }).click();
  await curator.waitForText('review:similar.published');
  await captureScreen('review-queue', 'duplicate');

  await curator.pressButton('review:reject.open');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen('review-queue', 'reject');
  await curator.pressButton('actions.close');

  await curator.pressButton('review:publish.approve');
  await curator.waitForText('review:queue.changeDecision');
  await captureScreen('review-queue', 'approved');

  await phone.updateSettings({ isAirplaneMode: true });
  await page.getByRole('alert').first().scrollIntoViewIfNeeded();
  await captureScreen('review-queue', 'offline');
  await curator.captureRefusals('review-queue');
});

test('review-queue: audio', async ({ page, api, curator, captureScreen }) => {
  await submitPlaces(api);
  await curator.openFromSettings('review:queue.title');
  await curator.pressButton('review:audio.record');
  await curator.pressButton('review:recording.start');
  await expect(page.getByRole('timer')).toContainText(/[1-9]/);
  await captureScreen('review-queue', 'recording');

  await api.setFaults([{ kind: 'error', method: 'POST', path: '/media' }]);
  await curator.pressButton('review:recording.finish');
  await curator.getButton('review:draft.action.failed').scrollIntoViewIfNeeded();
  await captureScreen('review-queue', 'upload-error');

  await api.setFaults([]);
  await curator.pressButton('review:draft.action.failed');
  await expect(curator.getButton('review:audio.remove')).toBeVisible();
  await captureScreen('review-queue', 'audio');

  await page.evaluate(() => {
    window.services.adapters.audioRecorder.requestPermission = async () => false;
  });
  await curator.pressButton('review:audio.record');
  await curator.pressButton('review:recording.start');
  await curator.waitForText('review:recording.deniedTitle');
  await captureScreen('review-queue', 'permission-denied');
});

test('review-queue and place-editor: longest content', async ({
  page,
  api,
  curator,
  captureScreen,
}) => {
  await submitLongestPlaces(api, 100);
  await curator.openFromSettings('review:queue.title');
  await curator.waitForText('review:publish.approve');
  await captureScreen('review-queue', 'longest');

  await curator.pressButton('review:reject.open');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await curator.pressButton('review:reject.confirm');
  await expect(page.getByRole('button', { name: /^2\. /, expanded: true })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen('review-queue', 'next-card');

  await curator.pressButton('actions.edit');
  await captureScreen('place-editor', 'longest');
});

test('place-editor', async ({ page, phone, api, curator, captureScreen, language, translate }) => {
  const place = getSeedPlace('barbican');
  await phone.updateSettings({ position: { lat: place.lat, lon: place.lon } });
  await page.getByRole('button', { name: place[language].name }).first().click();
  await curator.captureLoadStates('place-editor', `/places/${place.id}`, () =>
    curator.pressButton('places:detail.edit'),
  );
  await curator.waitForText('review:editor.save');
  await captureScreen('place-editor', 'filled');

  await page
    .getByRole('radiogroup', { name: translate('places:form.category') })
    .scrollIntoViewIfNeeded();
  await captureScreen('place-editor', 'translation');

  const fileChooser = page.waitForEvent('filechooser');
  await curator.pressButton('review:audio.upload');
  await (await fileChooser).setFiles(getSeedClipPath('barbican'));
  await curator.waitForText('review:draft.action.awaitingConfirmation');
  await curator.getButton('review:unpublish.open').scrollIntoViewIfNeeded();
  await captureScreen('place-editor', 'new-audio');
  await curator.pressButton('review:draft.discard');

  await phone.updateSettings({ isAirplaneMode: true });
  await curator.pressButton('review:editor.save');
  await curator.waitForText('review:editor.saveFailed');
  await captureScreen('place-editor', 'offline');
  await curator.captureRefusals('place-editor');
});

test('feedback-inbox', async ({ page, phone, api, curator, captureScreen, translate }) => {
  await curator.captureLoadStates('feedback-inbox', '/feedback', () =>
    curator.openFromSettings('review:inbox.title'),
  );
  await curator.waitForText('review:inbox.emptyTitle.open');
  await captureScreen('feedback-inbox', 'empty');

  await submitFeedback(api);
  await curator.pressButton('review:list.refresh');
  await curator.waitForText('review:inbox.user');
  await captureScreen('feedback-inbox', 'filled');

  await curator.getButton('review:inbox.resolve').last().scrollIntoViewIfNeeded();
  await captureScreen('feedback-inbox', 'longest');

  await curator.getButton('review:inbox.resolve').first().click();
  await page.getByRole('radio', { name: translate('review:inbox.filters.resolved') }).click();
  await curator.waitForText('review:inbox.user');
  await captureScreen('feedback-inbox', 'resolved');
  await expect(page.getByText(translate('review:inbox.resolvedToast'))).toBeHidden();

  await phone.updateSettings({ isAirplaneMode: true });
  await curator.waitForText('review:list.offline');
  await captureScreen('feedback-inbox', 'offline');
  await curator.captureRefusals('feedback-inbox');
});
