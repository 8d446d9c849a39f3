import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LabelledValue } from './LabelledValue';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** A control at the end of the row, in place of the chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  testID?: string;
}

/** A row of a `list` Card. */
export function ListRow({
  label,
  description,
  icon,
  value,
  accessory,
  onPress,
  isDestructive,
  testID,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const children = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <LabelledValue value={value !== undefined && <AppText variant="bodyStrong">{value}</AppText>}>
        <AppText
          variant={onPress ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </LabelledValue>
      {accessory ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  const viewProps = { children, testID, style: styles.row };
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin moves the first row's divider outside the card, which clips it.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
