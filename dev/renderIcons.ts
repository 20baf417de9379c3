// Renders assets/icon.svg to the PNG files that app.config.ts names.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = join(__dirname, '../assets');

const icon = readFileSync(join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');

// A launcher supplies the background and shows only the central 66 of 108 dp.
const adaptiveForeground = icon
  .replace(/<rect width="1024".*?>/, '')
  .replace('viewBox="0 0 1024 1024"', 'viewBox="-288 -288 1600 1600"');

void sharp(Buffer.from(icon)).toFile(join(ASSET_DIRECTORY, 'icon.png'));
void sharp(Buffer.from(adaptiveForeground))
  .resize(1024)
  .toFile(join(ASSET_DIRECTORY, 'adaptive-icon.png'));
