import type { ReactNode } from 'react';

export interface ClampProps {
  text: string;
  expanded: boolean;
  testID: string | undefined;
  /** Drawn after the text, only while the text takes more lines than the fold allows. */
  control: ReactNode;
}
