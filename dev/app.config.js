import frontendConfig from '@chalklane/frontend/app.config.js';

export default {
  ...frontendConfig,
  platforms: [...frontendConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: frontendConfig.icon },
};
