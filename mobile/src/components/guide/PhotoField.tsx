import type { GuideSection } from '@goodspoke/core';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { ErrorBanner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { GuideImage } from './GuideImage';

interface PhotoFieldProps {
  section: GuideSection;
  imageUrl: string | null;
  upload: AsyncAction;
  onRemove: () => void;
}

export function PhotoField({ section, imageUrl, upload, onRemove }: PhotoFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = imageUrl ? 'Change photo' : 'Choose a photo';
  return (
    <Column gap="sm">
      <AppText variant="captionStrong">Photo (optional)</AppText>
      {imageUrl !== null && (
        <GuideImage section={section} imageUrl={imageUrl} variant="full" canLoadRemotely />
      )}
      <Row>
        <Touchable
          aria-busy={upload.isRunning}
          disabled={upload.isRunning}
          onPress={upload.runAction}
          style={styles.picker}
          testID="guide-editor-photo-button"
        >
          {upload.isRunning ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="image-plus" />
          )}
          <Column isFlexible>
            <AppText variant="button" color="accent">
              {upload.isRunning ? 'Adding photo…' : label}
            </AppText>
            <AppText variant="caption" color="textMuted">
              JPEG, PNG or WebP
            </AppText>
          </Column>
        </Touchable>
        {imageUrl !== null && (
          <IconButton
            icon="delete-outline"
            label="Remove photo"
            color="danger"
            isDisabled={upload.isRunning}
            onPress={onRemove}
          />
        )}
      </Row>
      <ErrorBanner error={upload.error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
