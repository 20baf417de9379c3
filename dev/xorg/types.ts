import type { ChildProcess } from 'node:child_process';

import type { Rectangle } from '@nibwire/protocol';

export interface DrawingApplication {
  process: ChildProcess;
  windowId: string;
  /** Ctrl+S saves to it without a dialog. */
  documentPath: string;
  /** The visible part of the document at start, in desktop coordinates. */
  pageBounds: Rectangle;
}
