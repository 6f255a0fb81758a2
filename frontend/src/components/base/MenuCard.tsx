import { Children, Fragment, type ReactNode } from 'react';
import { spacing } from '@/theme';
import { Panel } from './Panel';
import { Divider } from './Stack';

/** A group of menu rows with a line between each. */
export function MenuCard({ children }: { children: ReactNode }) {
  return (
    <Panel gap="none" style={{ paddingVertical: spacing.xs }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}
