import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Card } from './Card';
import { FormScrollView } from './FormScrollView';
import { Heading } from './Heading';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <FormScrollView contentContainerStyle={styles.content}>
          <Card style={styles.dialog}>
            <Heading variant="heading">{title}</Heading>
            {children}
          </Card>
        </FormScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 2 * SPACING.xl,
  },
  dialog: { width: '100%', maxWidth: 400, padding: SPACING.lg, gap: SPACING.md },
}));
