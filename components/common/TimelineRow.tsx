import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../types/display';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { StatusBadge } from './StatusBadge';

const STATE_LABELS = { done: 'Done', current: 'Current step', upcoming: 'Later' };
const VIEWER_TURN_LABEL = 'Your turn';

export type TimelineState = keyof typeof STATE_LABELS;

interface TimelineNodeProps {
  state: TimelineState;
  stepNumber: number;
  /** Replaces the number until the step is done. */
  icon?: IconName;
}

function TimelineNode({ state, stepNumber, icon }: TimelineNodeProps): ReactNode {
  const isDone = state === 'done';
  const iconName = isDone ? 'checkmark' : icon;
  const color = state === 'upcoming' ? 'muted' : 'onAction';

  return (
    <View
      className={`rounded-full p-[3px] ${state === 'current' ? 'bg-primary-soft' : 'bg-surface'}`}>
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${isDone ? 'bg-success' : 'bg-muted-container'}`}>
        {state === 'current' && <GradientFill gradient="action" borderRadius={14} />}
        {iconName ? (
          <Icon name={iconName} size={16} color={color} />
        ) : (
          <AppText variant="caption" weight="extrabold" color={color} allowFontScaling={false}>
            {stepNumber}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface TimelineRowProps extends TimelineNodeProps {
  title: string;
  subtitle: string;
  amount?: string;
  /** Adds a badge while this is the current step. */
  isViewerTurn: boolean;
  isLast: boolean;
}

export function TimelineRow({
  title,
  subtitle,
  amount,
  isViewerTurn,
  isLast,
  ...nodeProps
}: TimelineRowProps): ReactNode {
  const { state } = nodeProps;
  const isDone = state === 'done';
  const isCurrent = state === 'current';
  const stateLabel = isCurrent && isViewerTurn ? VIEWER_TURN_LABEL : STATE_LABELS[state];

  return (
    <View
      accessible
      aria-label={[title, amount, subtitle, stateLabel].filter(Boolean).join(', ')}
      className="flex-row gap-2.5">
      <View className="items-center">
        <TimelineNode {...nodeProps} />
        {!isLast && (
          <View className={`w-0.5 flex-1 rounded-full ${isDone ? 'bg-success' : 'bg-border'}`} />
        )}
      </View>
      <View className={`flex-1 flex-row items-center gap-2 ${isLast ? '' : 'pb-3.5'}`}>
        <View className="flex-1">
          <AppText weight="extrabold" color={isCurrent ? 'primary' : 'textPrimary'}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {amount !== undefined && (
          <AppText weight="extrabold" color={isDone ? 'success' : 'textPrimary'}>
            {amount}
          </AppText>
        )}
        {isCurrent && isViewerTurn && <StatusBadge label={VIEWER_TURN_LABEL} tone="info" />}
      </View>
    </View>
  );
}
