import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, TEXT_STYLES } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useReplyToTicket } from '../../hooks/useTickets';
import { IconButton, OfflineNotice, UnsavedInputGuard } from '../common';

interface ReplyComposerProps {
  ticketId: string;
}

export function ReplyComposer({ ticketId }: ReplyComposerProps): ReactNode {
  const { colors } = useAppearance();
  const { isOffline } = useConnectivity();
  const reply = useReplyToTicket(ticketId);
  const [message, setMessage] = useState('');
  const hasMessage = message.trim() !== '';
  const canSend = hasMessage && !isOffline && !reply.isPending;

  function sendReply(): void {
    // An attempt that timed out may have arrived, so the same text is sent again with the same id.
    const isRetry = reply.isError && reply.variables.message === message;
    reply.mutate(
      { id: isRetry ? reply.variables.id : randomUUID(), message },
      // Keeps whatever was typed while the request was in flight.
      { onSuccess: () => setMessage((current) => current.replace(message, '').trimStart()) }
    );
  }

  return (
    <>
      <OfflineNotice message="Reconnect to send your reply." />
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label="Your reply"
          placeholder="Write a reply"
          placeholderTextColor={colors.textSecondary}
          value={message}
          onChangeText={setMessage}
          style={{
            color: colors.textPrimary,
            fontFamily: FONT_FAMILIES.semibold,
            fontSize: TEXT_STYLES.body.fontSize,
          }}
          className="max-h-32 min-h-11 flex-1 rounded-[22px] border border-border-strong px-4 py-2.5 outline-none focus:border-primary"
        />
        <IconButton
          variant={canSend ? 'primary' : 'muted'}
          icon={reply.isPending ? 'ellipsis-horizontal' : 'arrow-up'}
          label="Send reply"
          disabled={!canSend}
          onPress={sendReply}
        />
      </View>
      <UnsavedInputGuard hasUnsavedInput={hasMessage} />
    </>
  );
}
