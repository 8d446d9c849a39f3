import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RequestFailure } from '../../api/RequestError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ColorName, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const TONES = {
  info: { icon: 'information-outline', color: 'accent' },
  success: { icon: 'check-circle-outline', color: 'success' },
  warning: { icon: 'alert-outline', color: 'warning' },
  danger: { icon: 'alert-circle-outline', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  actions?: { label: string; onPress: () => void }[];
  testID?: string;
}

export function Banner({ tone, message, actions, testID }: BannerProps): ReactNode {
  const { icon, color } = TONES[tone];
  return (
    <Card style={{ borderColor: useTheme().colors[color] }} testID={testID}>
      <Row align="flex-start">
        <Icon name={icon} size={20} color={color} />
        <Column isFlexible>
          <AppText role="alert" aria-live="polite" variant="caption">
            {message}
          </AppText>
          <Row gap="lg" rowGap="xs" canWrap style={actions && styles.actions}>
            {actions?.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress}>
                <AppText variant="captionStrong" color="accent">
                  {label}
                </AppText>
              </Touchable>
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function ErrorBanner({ error }: { error: RequestFailure | null }): ReactNode {
  useAnnouncement(error?.userMessage);
  return error && <Banner tone="danger" message={error.userMessage} />;
}

// The actions' touch targets are taller than their labels and provide the spacing.
const styles = StyleSheet.create({ actions: { marginBottom: -SPACING.sm } });
