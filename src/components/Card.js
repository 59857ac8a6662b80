import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { Touchable } from './Touchable';

/** A bordered surface, which is a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a card, which gives recycled lists the look of `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => {
  const surface = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline, overflow: 'hidden' };
  return {
    card: { ...surface, borderRadius: radii.lg },
    divider: { height: 1, backgroundColor: colors.outline },
    segment: { ...surface, borderTopWidth: 0 },
    firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
    lastSegment: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  };
});
