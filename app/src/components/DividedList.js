import { Children, Fragment } from 'react';
import { View } from 'react-native';

import Divider from './Divider';

/** Draws a line between its children. */
export default function DividedList({ children, style }) {
  return (
    <View style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
