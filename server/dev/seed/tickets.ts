import { subMinutes } from 'date-fns/subMinutes';
import type { TicketSide } from '../../src/domain/tickets.js';
import { findNonTerminalBookingsOfUser } from '../../src/repositories/bookings.js';
import type { ServiceContext } from '../../src/services/context.js';
import { createTicket } from '../../src/services/tickets/openTicket.js';
import {
  closeTicket,
  markTicketRead,
  replyToTicket,
} from '../../src/services/tickets/ticketThread.js';
import { toCaller } from './accounts.js';
import { getContextAt, type Seed } from './seed.js';

const REPLY_DELAY_MINUTES = 37;

interface TicketExample {
  account: keyof Seed['accounts'];
  ageHours: number;
  subject: string;
  message: string;
  replies?: [side: TicketSide, message: string][];
  hasBooking?: true;
  isClosed?: true;
}

const EXAMPLES: TicketExample[] = [
  {
    account: 'activeTenant',
    ageHours: 200,
    subject: 'Can I pay rent with a different UPI ID?',
    message: 'My salary account has changed. Do I need to update anything before I pay?',
    replies: [['support', 'Nothing to update. You choose the UPI app or card each time you pay.']],
    isClosed: true,
  },
  {
    account: 'activeTenant',
    ageHours: 5,
    subject: 'Who do I pay maintenance to?',
    message: 'The society has asked for maintenance, but I don’t see it under Payments.',
    replies: [
      [
        'support',
        'Maintenance goes directly to the owner or the society, so it is never a due here.',
      ],
      ['user', 'Got it. Where can I check the amount?'],
      [
        'support',
        'It is in the Maintenance clause of your agreement. Open the booking above to read it.',
      ],
    ],
    hasBooking: true,
  },
  {
    account: 'owner',
    ageHours: 20,
    subject: 'Stamp duty for an 11-month lease',
    message: 'My tenant and I have both signed. Do we still need to buy an e-stamp in Karnataka?',
  },
  {
    account: 'guide',
    ageHours: 2,
    subject: 'Not available next Sunday',
    message: 'I am travelling to Mysuru. Please give that day’s visits to another guide.',
  },
];

async function seedTicket(seed: Seed, example: TicketExample): Promise<void> {
  const { context, accounts } = seed;
  const { subject, message, replies = [] } = example;
  const callers = {
    user: toCaller(accounts[example.account]),
    support: toCaller(accounts.admin),
  };
  function getContextAtStep(stepIndex: number): ServiceContext {
    const ageMinutes = example.ageHours * 60 - stepIndex * REPLY_DELAY_MINUTES;
    return getContextAt(seed, subMinutes(context.clock.now(), ageMinutes));
  }

  const [booking] = example.hasBooking
    ? await findNonTerminalBookingsOfUser(context.db, callers.user.id)
    : [];
  const { id } = await createTicket(getContextAtStep(0), callers.user, {
    subject,
    message,
    bookingId: booking?.id,
  });
  for (const [index, [side, reply]] of replies.entries()) {
    await markTicketRead(context, callers[side], id);
    await replyToTicket(getContextAtStep(index + 1), callers[side], id, { message: reply });
  }
  if (example.isClosed) {
    await closeTicket(getContextAtStep(replies.length + 1), callers.support, id);
    await markTicketRead(context, callers.user, id);
  }
}

export async function seedTickets(seed: Seed): Promise<void> {
  for (const example of EXAMPLES) await seedTicket(seed, example);
}
