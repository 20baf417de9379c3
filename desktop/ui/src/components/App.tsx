import { lockClosedOutline, powerOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { useControlStore } from '../controlStore';
import { Dashboard } from './Dashboard';
import { MessagePage } from './MessagePage';
import { Spinner } from './ui/Spinner';

export function App(): ReactNode {
  const connection = useControlStore((store) => store.connection);

  switch (connection.status) {
    case 'connected':
      return <Dashboard state={connection.state} />;
    case 'connecting':
      return (
        <main className="grid min-h-screen place-items-center">
          <Spinner label="Connecting to Nibwire…" />
        </main>
      );
    case 'stopped':
      return (
        <MessagePage icon={powerOutline} tone="neutral" title="Nibwire has stopped">
          No device can see or control this computer now. You can close this tab: a new one opens
          when you start Nibwire again.
        </MessagePage>
      );
    case 'unauthorized':
      return (
        <MessagePage icon={lockClosedOutline} tone="warning" title="Open this page from Nibwire">
          This link is incomplete or out of date. Start Nibwire again to reopen the page, or use the
          control page address in its terminal window.
        </MessagePage>
      );
  }
}
