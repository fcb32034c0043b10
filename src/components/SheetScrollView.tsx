import {useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {makeStyles, spacing} from '../theme';

/** A sheet's padded content. A line marks its bottom edge while part of it is out of view. */
export function SheetScrollView({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[
        styles.viewport,
        contentHeight > viewportHeight && styles.overflowing,
      ]}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  viewport: {borderBottomWidth: 1, borderBottomColor: colors.surface},
  overflowing: {borderBottomColor: colors.border},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
