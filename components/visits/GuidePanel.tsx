import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Visit } from '../../types/api';
import { openDialer } from '../../utils/links';
import { AppText, Avatar, Icon, IconButton, ListRow } from '../common';

interface GuidePanelProps {
  visit: Visit;
}

/** Tells the tenant of an active visit whom to meet, and where. */
export function GuidePanel({ visit: { guide, meetingPoint } }: GuidePanelProps): ReactNode {
  const phone = guide?.phone;

  return (
    <View className="rounded-card bg-background px-3">
      {guide ? (
        <ListRow
          leading={<Avatar name={guide.firstName} tone="success" />}
          title={guide.firstName}
          subtitle="Your guide"
          action={
            phone ? (
              <IconButton
                variant="primary"
                icon="call"
                label={`Call ${guide.firstName}`}
                onPress={() => openDialer(phone)}
              />
            ) : null
          }
        />
      ) : (
        <ListRow
          leading={
            <View className="h-10 w-10 items-center justify-center rounded-full border border-dashed border-border-strong">
              <Icon name="person-outline" size={18} color="textSecondary" />
            </View>
          }
          title="Finding you a guide"
          subtitle="We’ll notify you once it’s scheduled"
        />
      )}
      {meetingPoint !== null && (
        <View className="flex-row gap-2 border-t border-border py-2.5">
          <Icon name="flag-outline" size={17} color="primary" />
          <AppText variant="label" className="flex-1">{`Meet at ${meetingPoint}`}</AppText>
        </View>
      )}
    </View>
  );
}
