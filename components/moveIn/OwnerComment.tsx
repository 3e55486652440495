import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common';

interface OwnerCommentProps {
  comment: string;
}

/** Renders nothing for an empty `comment`. */
export function OwnerComment({ comment }: OwnerCommentProps): ReactNode {
  if (comment === '') return null;

  return (
    <View className="gap-0.5 rounded-input bg-info-container p-3">
      <AppText variant="micro" color="info">
        Owner’s comment
      </AppText>
      <AppText>{comment}</AppText>
    </View>
  );
}
