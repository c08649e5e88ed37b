import { expect } from './support';

/** Presses Start on the open preparation sheet, once the stops are cached. */
export async function startPreparedTour({ page, translate }) {
  await expect(page.getByText(translate('tour:preparation.location.found'))).toBeVisible();
  const [readyButton, partialButton] = ['ready', 'partial'].map((readiness) =>
    page.getByRole('button', {
      name: translate(`tour:preparation.start.${readiness}`),
      exact: true,
    }),
  );
  await readyButton.or(partialButton).click();
  await expect(page.getByRole('button', { name: translate('tour:controls.pause') })).toBeVisible();
}

export async function startFreeRide({ page, translate }) {
  await page.getByRole('button', { name: translate('freeRide'), exact: true }).click();
  await startPreparedTour({ page, translate });
}

/** Ends and saves the tour, which opens its summary. */
export async function endTour({ page, translate }) {
  const endButton = page.getByRole('button', { name: translate('tour:controls.end'), exact: true });
  await endButton.click();
  await page.getByRole('button', { name: translate('tour:end.save') }).click();
  await expect(endButton).toBeHidden();
}

export async function startOpenRoute({ page, translate }) {
  await page.getByRole('button', { name: translate('routes:detail.start'), exact: true }).click();
  await startPreparedTour({ page, translate });
}
