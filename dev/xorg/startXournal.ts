import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { PAGE_COLOR, waitForPageBounds } from './images';
import type { DrawingApplication } from './types';
import type { XorgDesktop } from './XorgDesktop';

/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 };

const SETTINGS = `<settings>
  <property name="maximized" value="true"/>
  <property name="showSidebar" value="false"/>
</settings>`;

/** Opens a saved, empty .xopp file, maximised. The page of `pdfPath` must have PAGE_COLOR. */
export async function startXournal(
  desktop: XorgDesktop,
  pdfPath?: string,
): Promise<DrawingApplication> {
  const settingsDirectory = path.join(desktop.homeDirectory, '.config/xournalpp');
  await mkdir(settingsDirectory, { recursive: true });
  await writeFile(path.join(settingsDirectory, 'settings.xml'), SETTINGS);
  const documentPath = path.join(desktop.homeDirectory, 'notes.xopp');
  await writeFile(documentPath, gzipSync(formatEmptyDocument(pdfPath)));

  const child = desktop.startProcess('xournalpp', [documentPath]);
  const windowId = await desktop.waitForWindow(/notes\.xopp/);
  return { process: child, windowId, documentPath, pageBounds: await waitForPageBounds(desktop) };
}

function formatEmptyDocument(pdfPath: string | undefined): string {
  const background = pdfPath
    ? `<background type="pdf" domain="absolute" filename="${pdfPath}" pageno="1"/>`
    : `<background type="solid" color="${PAGE_COLOR}ff" style="plain"/>`;
  return `<?xml version="1.0"?>
<xournal fileversion="4">
  <page width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}">${background}<layer/></page>
</xournal>`;
}
