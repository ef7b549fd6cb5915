import { parseSettings } from '@chalklane/backend/platform/settings';

export const DEV_VARIABLES = {
  MAIL_FROM: 'Chalklane <hello@chalklane.test>',
  SECRET_KEY: 'a-secret-key-for-development-only',
  CONTACT_EMAIL: 'help@chalklane.test',
  TERMS_URL: 'https://chalklane.test/terms',
  PRIVACY_URL: 'https://chalklane.test/privacy',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
};

/** Creates the backend's settings for dev and tests. `variables` uses the names of `.env.example`. */
export const createDevSettings = (variables) => parseSettings({ ...DEV_VARIABLES, ...variables });
