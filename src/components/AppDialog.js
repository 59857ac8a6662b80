import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** Of the space above the keyboard. On iOS, Paper would apply a percentage to the dialog's own height. */
const MAX_HEIGHT_FRACTION = 0.9;

/** Open while mounted. `actions` are `Button` props. Back and a tap outside call `onDismiss`. */
export function AppDialog({ title, message, actions, onDismiss, isDismissableByTap = true, children }) {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.viewport} onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}>
          <Dialog
            visible
            dismissable={isDismissableByTap}
            dismissableBackButton
            onDismiss={onDismiss}
            style={[styles.dialog, { maxHeight: viewportHeight * MAX_HEIGHT_FRACTION }]}
          >
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {Boolean(message) && <AppText color="onSurfaceVariant">{message}</AppText>}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} variant="text" {...action} />
              ))}
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1 },
  dialog: { borderRadius: radii.xl, borderWidth: 1, borderColor: colors.outline },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs, padding: spacing.md },
}));
