import type { GuideSection } from '@goodspoke/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useGetGuideImageQuery } from '../../store/endpoints/guideApi';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Icon } from '../common/Icon';
import { SECTION_ICONS } from './sectionIcons';

/** A `thumbnail` is cropped to a square; a `full` image is shown whole, over a blurred copy. */
const LAYERS_BY_VARIANT = {
  thumbnail: [{ resizeMode: 'cover', resizeMethod: 'resize' }],
  full: [{ resizeMode: 'cover', blurRadius: 20 }, { resizeMode: 'contain' }],
} as const;

interface GuideImageProps {
  section: GuideSection;
  imageUrl: string | null;
  variant: keyof typeof LAYERS_BY_VARIANT;
  /** Loads an image that is not on the phone from the server, as an unsaved entry needs. */
  canLoadRemotely?: boolean;
}

/** An entry's stored image, or its section's icon while there is none. */
export function GuideImage({
  section,
  imageUrl,
  variant,
  canLoadRemotely,
}: GuideImageProps): ReactNode {
  const styles = useStyles();
  const { apiBaseUrl } = useServices().platform;
  const { currentData: dataUri } = useGetGuideImageQuery(imageUrl ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const uri = dataUri === null && canLoadRemotely ? apiBaseUrl + imageUrl : dataUri;
  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[styles.frame, styles[variant]]}
      testID={`guide-${variant}-image`}
    >
      {uri ? (
        LAYERS_BY_VARIANT[variant].map((layerProps, index) => (
          <Image key={index} source={{ uri }} style={StyleSheet.absoluteFill} {...layerProps} />
        ))
      ) : (
        <Icon name={SECTION_ICONS[section]} size={32} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceTint,
  },
  thumbnail: { width: 88, height: 88, borderRadius: RADIUS.input },
  full: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.card },
}));
