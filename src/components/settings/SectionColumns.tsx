import { type ReactNode, useState } from 'react';

import { AppearancePreview } from './AppearancePreview';
import { GestureGuide } from './GestureGuide';
import { HelpArticle } from './HelpArticle';
import { HelpMenu } from './HelpMenu';
import type { HelpTopicId } from './helpTopics';
import { PenSettings } from './PenSettings';
import { ScrollColumn } from './ScrollColumn';
import type { SettingsSection } from './sections';
import { TestPad } from './testPad/TestPad';

const DETAILS: Partial<Record<SettingsSection['id'], ReactNode>> = {
  gestures: <GestureGuide />,
  connection: <HelpArticle topicId="usb" hasHeading />,
  appearance: <AppearancePreview />,
};

/** A section's controls and, beside them, the column that demonstrates or explains them. */
export function SectionColumns({ section }: { section: SettingsSection }): ReactNode {
  if (section.id === 'pen') return <PenColumns />;
  if (section.id === 'help') return <HelpColumns />;

  return (
    <>
      <ScrollColumn>
        <section.Content />
      </ScrollColumn>
      <ScrollColumn>{DETAILS[section.id]}</ScrollColumn>
    </>
  );
}

function PenColumns(): ReactNode {
  return (
    <>
      <ScrollColumn>
        <PenSettings hasTestPadLink={false} />
      </ScrollColumn>
      <TestPad />
    </>
  );
}

function HelpColumns(): ReactNode {
  const [topicId, setTopicId] = useState<HelpTopicId>('windowsInk');

  return (
    <>
      <ScrollColumn>
        <HelpMenu selectedTopicId={topicId} onSelectTopic={setTopicId} />
      </ScrollColumn>
      <ScrollColumn>
        <HelpArticle topicId={topicId} hasHeading />
      </ScrollColumn>
    </>
  );
}
