export { expect } from '@playwright/test';
export { CURATOR_EMAIL } from '../../dev/devMail';
export { test } from './screenshotFixtures';
export { getSeedClipPath, getSeedPlace } from './seedCatalog';
export { createEmail } from './TestApi';
