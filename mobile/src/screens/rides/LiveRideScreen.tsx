import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Layout';
import { TrailMap } from '../../components/map/TrailMap';
import { GpsStatusBadge } from '../../components/tracking/GpsStatusBadge';
import { LiveRideCard } from '../../components/tracking/LiveRideCard';
import { TrackingBanners } from '../../components/tracking/TrackingBanners';
import { useAppSelector } from '../../hooks/useStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import type { ScreenProps } from '../routes';

export function LiveRideScreen({ navigation }: ScreenProps<'LiveRide'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const ride = useAppSelector((state) => state.tracking.ride);
  // An automatic ride ends without a summary.
  useEffect(() => {
    if (ride.phase === 'idle') navigation.popTo('Tabs');
  }, [navigation, ride.phase]);
  if (ride.phase !== 'recording') return null;

  const paddingTop = safeArea.top + SPACING.md;
  const paddingBottom = safeArea.bottom + SPACING.md;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]} testID="live-ride-screen">
      <View style={StyleSheet.absoluteFill}>
        <TrailMap
          pathPolylines={ride.completedPolylines}
          activePolyline={ride.activePolyline}
          position={ride.latestFix}
          insets={{ top: paddingTop + MIN_TOUCH_SIZE, bottom: paddingBottom + cardHeight }}
          colors={{ position: ride.latestFix?.isOnTrail ? colors.accent : colors.warning }}
        />
      </View>
      <Row style={styles.topBar}>
        <IconButton
          icon="chevron-down"
          label="Back to Dashboard, keep recording"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        <Row isFlexible justify="center">
          <GpsStatusBadge fix={ride.latestFix} />
        </Row>
      </Row>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
        alwaysBounceVertical={false}
      >
        <TrackingBanners />
        <View onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}>
          <LiveRideCard ride={ride} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.background,
  },
  panel: { flexGrow: 0, marginTop: SPACING.sm },
  panelContent: { gap: SPACING.sm },
  topBar: { paddingRight: MIN_TOUCH_SIZE + SPACING.sm },
  backButton: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
