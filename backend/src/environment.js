import { existsSync } from 'node:fs';
import { parseSettings, SettingsError } from './platform/settings.js';

/** Reads the settings from the environment and `.env`, or prints what is wrong and exits. */
export const loadSettings = () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  try {
    return parseSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    return process.exit(1);
  }
};
