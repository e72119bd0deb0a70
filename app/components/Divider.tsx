import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeProvider';

export function Divider(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().divider }} />;
}

/** Draws a line between its children. */
export function Divided({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
