import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import type { DetectionFailure } from '../../hooks/useCityDetection';
import { Notice } from '../common';

const MESSAGES: Record<DetectionFailure, string> = {
  denied: 'Location is off for Chaabi. Choose a city, or allow it in Settings.',
  unavailable: 'We could not find your location. Choose a city, or try again.',
  unsupported: 'Not yet available here. You can browse homes in any of these cities.',
};

interface DetectionNoticeProps {
  failure: DetectionFailure;
}

export function DetectionNotice({ failure }: DetectionNoticeProps): ReactNode {
  return (
    <Notice
      tone="warning"
      message={MESSAGES[failure]}
      action={failure === 'denied' ? { label: 'Settings', onPress: openSettings } : undefined}
    />
  );
}
