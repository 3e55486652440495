import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useMarkTicketRead } from '../../hooks/useTickets';
import type { Ticket } from '../../types/api';
import { Notice } from '../common';
import { ReplyComposer } from './ReplyComposer';
import { TicketMessages } from './TicketMessages';
import { TicketOverview } from './TicketOverview';

const KEYBOARD_GAP = 12;

interface TicketConversationProps {
  ticket: Ticket;
  onRefresh: () => Promise<unknown>;
}

/** Keeps the last message in view when a reply arrives or the keyboard opens. */
export function TicketConversation({ ticket, onRefresh }: TicketConversationProps): ReactNode {
  const navigation = useAppNavigation();
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  useMarkTicketRead(ticket);

  const isOwnTicket = ticket.viewerSide === 'user';
  const newTicketAction = {
    label: 'New ticket',
    onPress: () => navigation.replace('NewTicket', { bookingId: ticket.bookingId ?? undefined }),
  };

  function scrollToLastMessage(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    // The keyboard covers the home indicator, so the bar's bottom inset shrinks to `KEYBOARD_GAP`.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_GAP - insets.bottom}
      style={{ flex: 1 }}>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToLastMessage}
        onContentSizeChange={scrollToLastMessage}
        className="flex-1"
        contentContainerClassName="gap-3 px-gutter pb-4 pt-1">
        <TicketOverview ticket={ticket} />
        <TicketMessages ticket={ticket} />
        {isOwnTicket && ticket.status === 'open' && (
          <Notice
            tone="info"
            icon="time-outline"
            message="Our team has your message. We will notify you when they reply."
          />
        )}
      </ScrollView>
      <View
        style={{ paddingBottom: insets.bottom }}
        className="gap-2.5 border-t border-border bg-surface px-gutter pt-3">
        {ticket.canReply ? (
          <ReplyComposer ticketId={ticket.id} />
        ) : (
          <Notice
            tone="info"
            icon="lock-closed-outline"
            message="This ticket is closed."
            action={isOwnTicket ? newTicketAction : undefined}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
