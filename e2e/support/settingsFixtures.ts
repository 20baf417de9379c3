import { test as base } from './canvasFixtures';
import { SettingsPage } from './SettingsPage';

export const test = base.extend<{ settings: SettingsPage }>({
  async settings({ app, canvas }, provide) {
    await provide(new SettingsPage(app, canvas));
  },
});

export { expect } from './fixtures';
