import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

export function ScrollColumn({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="gap-6 pb-6"
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}
