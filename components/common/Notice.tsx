import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName, LabelledAction } from '../../types/display';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

interface NoticeProps {
  message: string;
  /** Without a tone the notice is a footnote with no background. */
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
  /** Announces `message` to screen readers, for a notice that appears while the screen is open. */
  isAlert?: boolean;
}

export function Notice({
  message,
  tone,
  icon = 'information-circle-outline',
  action,
  isAlert = false,
}: NoticeProps): ReactNode {
  const { colors } = useAppearance();
  const color = tone ?? 'textSecondary';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={{ backgroundColor: tone && colors[`${tone}Container`] }}
      className={`flex-row items-center gap-3 ${tone ? 'rounded-input px-3 py-2.5' : ''}`}>
      <View className="flex-1 flex-row gap-2">
        <Icon name={icon} size={17} color={color} />
        <AppText variant="caption" weight={tone && 'bold'} color={color} className="flex-1">
          {message}
        </AppText>
      </View>
      {action && <TextLink {...action} color={tone} />}
    </View>
  );
}
