import { checkmarkOutline, copyOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';

import { Icon } from './Icon';

export function CommandBlock({ commands }: { commands: string[] }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);

  async function copyCommands(): Promise<void> {
    await navigator.clipboard.writeText(commands.join('\n'));
    setIsCopied(true);
  }

  return (
    <div className="flex items-start rounded-sm border border-hairline bg-inset">
      <div className="min-w-0 flex-1 space-y-2 py-4 pl-3 text-xs text-secondary">
        {commands.map((command) => (
          <code key={command} className="block break-words">
            {command}
          </code>
        ))}
      </div>
      <button
        type="button"
        aria-label={isCopied ? 'Copied' : 'Copy'}
        className={`grid size-12 shrink-0 place-items-center rounded-sm ${isCopied ? 'text-success' : 'text-muted hover:text-primary'}`}
        onClick={() => void copyCommands()}
        onBlur={() => setIsCopied(false)}
      >
        <Icon icon={isCopied ? checkmarkOutline : copyOutline} className="size-4" />
      </button>
    </div>
  );
}
