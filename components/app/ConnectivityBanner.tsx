import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCacheTime } from '../../hooks/useCacheTime';
import { recheckConnectivity } from '../../services/connectivity';
import { getToday } from '../../services/serverClock';
import { formatDateTime, formatTime, toBusinessDate } from '../../utils/dates';
import { AppText, FadeInView, Icon, TextLink } from '../common';

const TITLE = 'You’re offline';

/** In flight mode the check fails at once, and Retry would seem to do nothing. */
const RETRY_FEEDBACK_MS = 1500;

function describeCacheTime(cacheTime: Date | null): string {
  if (!cacheTime) return 'Check your connection';
  return toBusinessDate(cacheTime) === getToday()
    ? `Showing details saved at ${formatTime(cacheTime)}`
    : `Showing details saved ${formatDateTime(cacheTime)}`;
}

function RetryLink(): ReactNode {
  const { colors } = useAppearance();
  const [isChecking, setIsChecking] = useState(false);

  useEffect(() => {
    if (!isChecking) return undefined;
    const timer = setTimeout(() => setIsChecking(false), RETRY_FEEDBACK_MS);
    return () => clearTimeout(timer);
  }, [isChecking]);

  function startCheck(): void {
    setIsChecking(true);
    recheckConnectivity();
  }

  return (
    <View className="min-w-9 items-center">
      {isChecking ? (
        <ActivityIndicator aria-label="Checking your connection" color={colors.inversePrimary} />
      ) : (
        <TextLink label="Retry" color="inversePrimary" onPress={startCheck} />
      )}
    </View>
  );
}

export function ConnectivityBanner(): ReactNode {
  const insets = useSafeAreaInsets();
  const cacheTime = useCacheTime();
  useAnnouncement(TITLE);

  return (
    <FadeInView>
      <View role="alert" style={{ paddingTop: insets.top }} className="bg-inverse">
        <View className="flex-row items-center gap-3 px-gutter py-2.5">
          <Icon name="cloud-offline-outline" size={24} color="onInverse" />
          <View className="flex-1">
            <AppText variant="label" weight="extrabold" color="onInverse">
              {TITLE}
            </AppText>
            <AppText variant="caption" color="onInverse">
              {describeCacheTime(cacheTime)}
            </AppText>
          </View>
          <RetryLink />
        </View>
      </View>
    </FadeInView>
  );
}
