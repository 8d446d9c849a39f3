import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

/** Seven columns leave no room for larger text. */
const MAX_CELL_FONT_SCALE = 1.5;

export interface PickerOption {
  value: string;
  label: string;
  accessibilityLabel: string;
  isDisabled: boolean;
}

interface PickerSheetProps {
  title: string;
  /** The period that one page of options covers. */
  pageUnit: 'month' | 'year';
  hasPreviousPage?: boolean;
  hasNextPage?: boolean;
  onChangePage: (offset: -1 | 1) => void;
  columnCount: number;
  columnLabels?: string[];
  /** Null leaves a cell empty. */
  options: (PickerOption | null)[];
  selectedValue?: string;
  onSelect: (value: string) => void;
  /** Called on cancellation and after `onSelect`. */
  onClose: () => void;
}

/** A paged grid of options. It spans the screen so that seven 44-point columns fit in 320 points. */
export function PickerSheet({
  title,
  pageUnit,
  hasPreviousPage = true,
  hasNextPage = true,
  onChangePage,
  columnCount,
  columnLabels,
  options,
  selectedValue,
  onSelect,
  onClose,
}: PickerSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Rounded down, because a row whose widths sum to over 100% wraps its last cell.
  const cellStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` } as const;

  function renderOption({ value, label, accessibilityLabel, isDisabled }: PickerOption): ReactNode {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        role="radio"
        aria-label={accessibilityLabel}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => {
          onSelect(value);
          onClose();
        }}
        style={[isSelected && styles.selected, isDisabled && styles.disabled]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : 'text'}
          align="center"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
        >
          <Row style={styles.header}>
            <IconButton
              icon="chevron-left"
              label={`Previous ${pageUnit}`}
              isDisabled={!hasPreviousPage}
              onPress={() => onChangePage(-1)}
            />
            <Column isFlexible>
              <Heading variant="heading" align="center" aria-live="polite">
                {title}
              </Heading>
            </Column>
            <IconButton
              icon="chevron-right"
              label={`Next ${pageUnit}`}
              isDisabled={!hasNextPage}
              onPress={() => onChangePage(1)}
            />
          </Row>
          <View role="radiogroup" aria-label={title} style={styles.grid}>
            {columnLabels?.map((label) => (
              <AppText
                key={label}
                aria-hidden
                variant="caption"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                style={cellStyle}
              >
                {label}
              </AppText>
            ))}
            {options.map((option, index) => (
              <View key={index} style={[styles.cell, cellStyle]}>
                {option && renderOption(option)}
              </View>
            ))}
          </View>
          <Button variant="text" label="Cancel" onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  header: { padding: SPACING.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    rowGap: SPACING.xs,
  },
  cell: { minHeight: MIN_TOUCH_SIZE },
  selected: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
}));
