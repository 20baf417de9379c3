import type { HostOs } from '@nibwire/protocol';
import { chevronDownOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { listHelpTopics } from '../helpTopics';
import { CommandBlock } from './ui/CommandBlock';
import { Icon } from './ui/Icon';
import { Section } from './ui/Section';

export function HelpSection({ os, port }: { os: HostOs; port: number }): ReactNode {
  return (
    <Section title="Help">
      {listHelpTopics(os, port).map(({ title, steps }) => (
        <details key={title} className="group">
          <summary className="flex min-h-12 cursor-pointer items-center justify-between gap-3 rounded-sm py-3 hover:text-accent">
            {title}
            <Icon
              icon={chevronDownOutline}
              className="size-4 text-muted group-open:rotate-180 motion-safe:transition"
            />
          </summary>
          <ol className="list-decimal space-y-3 pb-4 pl-5 text-sm text-secondary marker:text-accent">
            {steps.map(({ text, commands }) => (
              <li key={text} className="space-y-2 pl-1">
                <p>{text}</p>
                {commands && <CommandBlock commands={commands} />}
              </li>
            ))}
          </ol>
        </details>
      ))}
    </Section>
  );
}
