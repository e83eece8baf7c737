import { Modal, ScrollView, View } from 'react-native';

import { resolveDialog, useDialogStore } from '@/stores/dialogStore';
import { createStyleHook, radii, spacing } from '@/theme';

import { Button } from '../buttons/Button';
import { Card } from '../Card';
import { Text } from '../Text';

/** Renders the dialog that `showDialog` requests. */
export function DialogHost() {
  const styles = useStyles();
  const { isVisible, options } = useDialogStore();
  if (!options) return null;

  return (
    <Modal
      visible={isVisible}
      aria-label={options.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => resolveDialog(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} bounces={false}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading" isCentered>
            {options.title}
          </Text>
          <Text color="textSecondary" isCentered>
            {options.message}
          </Text>
          <View style={styles.buttons}>
            <Button
              label={options.confirmLabel}
              variant={options.isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolveDialog(true)}
            />
            {options.cancelLabel ? (
              <Button
                label={options.cancelLabel}
                variant="secondary"
                onPress={() => resolveDialog(false)}
              />
            ) : null}
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
