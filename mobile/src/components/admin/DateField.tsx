import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { formatDate } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { DatePicker } from './DatePicker';

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps {
  label: string;
  value: string;
  maxDate: string;
  errorMessage: string | undefined;
  onChange: (date: string) => void;
}

export function DateField({
  label,
  value,
  maxDate,
  errorMessage,
  onChange,
}: DateFieldProps): ReactNode {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatDate(Date.parse(value));
  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.input}
      >
        <Row justify="space-between" canWrap>
          <AppText>{dateText}</AppText>
          <Icon name="calendar-outline" />
        </Row>
      </Touchable>
      <FieldError message={errorMessage} />
      {isPickerOpen && (
        <DatePicker
          value={value}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
