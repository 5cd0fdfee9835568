import { Fragment, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Divider from './Divider';
import RowGroup from './RowGroup';

interface DividedGroupProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** Elements with keys. */
  children: ReactElement[];
}

/** A `RowGroup` for a list of rows, which puts the dividers between them. */
export default function DividedGroup({
  children,
  ...groupProps
}: DividedGroupProps) {
  return (
    <RowGroup {...groupProps}>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </RowGroup>
  );
}
