import type { IconName } from '../types/display';

interface LegalSection {
  heading: string;
  paragraphs: string[];
}

interface LegalDocument {
  title: string;
  icon: IconName;
  summary: string;
  /** `YYYY-MM-DD`. Change it with the text. */
  updatedOn: string;
  sections: LegalSection[];
}

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  icon: 'document-text-outline',
  summary: 'You deal directly with the owner or tenant. Chaabi takes no brokerage.',
  updatedOn: '2027-01-08',
  sections: [
    {
      heading: 'What Chaabi is',
      paragraphs: [
        'Chaabi helps tenants and owners in India find each other, arrange visits, accept a rental agreement and pay rent. The lease is between the tenant and the owner. Chaabi is not a party to it, and adds no fee to any amount.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'Anyone can browse. To book or list, you sign in with Google and give your real name and mobile number. You must be 18 or older, and you are responsible for what is done from your account.',
      ],
    },
    {
      heading: 'Listings',
      paragraphs: [
        'List only a home that you have the right to let, with true details and your own photos. You allow Chaabi to show them in the app.',
        'Our team reviews each listing before it appears, and can reject or unpublish it. “Verified” means that it passed this review. It is not a check of legal title, so see the home before you book.',
      ],
    },
    {
      heading: 'Visits',
      paragraphs: [
        'Visits are free, and a Chaabi guide goes with you. You can cancel or reschedule until 2 hours before.',
      ],
    },
    {
      heading: 'Bookings and refunds',
      paragraphs: [
        'A booking holds the home for 30 minutes while you pay the token, which counts towards your deposit. The tenant and then the owner each have 72 hours to sign, or the booking is cancelled.',
        'The lease becomes active once the deposit and the first rent are paid. If they are 7 days late, the booking is cancelled. Until the lease is active either side can cancel, and everything paid is refunded in full.',
      ],
    },
    {
      heading: 'The agreement',
      paragraphs: [
        'You accept the agreement electronically, by typing your name. Chaabi does not stamp or register it. Stamp duty is paid to the state separately. Registration is compulsory for a 23-month lease, and for any lease in Maharashtra and Tamil Nadu.',
      ],
    },
    {
      heading: 'Payments',
      paragraphs: [
        'The token, deposit and rent are paid through Razorpay, and count as paid once Razorpay confirms them. Maintenance is paid directly to the owner or society. Unpaid rent is still owed after a lease ends.',
        'Chaabi holds the tenant’s money until the lease is active and move-in is 2 days past, and until then can cancel the booking and refund it. After that we send it in full to the owner’s bank account.',
      ],
    },
    {
      heading: 'Questions and leaving',
      paragraphs: [
        'For a question or a complaint, open a ticket under Profile, then Support. You can delete your account from Profile whenever you have no active lease.',
      ],
    },
  ],
};

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  icon: 'shield-checkmark-outline',
  summary: 'Your number and exact address are never public. Chaabi has no ads.',
  updatedOn: '2027-01-08',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'From Google, your name, email address and account identifier. From you, your mobile number, city, saved homes, listings, visits, bookings, agreements, payments and support tickets.',
        'An owner’s bank account and PAN are stored encrypted. The account number is shown only to the team member who makes a transfer, and the PAN is printed on a tenant’s HRA receipts when the law asks for it. If you delete your account, we keep them until your last payout.',
        'If you allow notifications, we also keep a token that lets us reach your phone.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'If you allow it, the app uses your location while it is open, to find your city and the homes near you. It is not stored in your account. You can always pick a city instead.',
      ],
    },
    {
      heading: 'Who sees what',
      paragraphs: [
        'A listing shows the owner’s first name, the locality and an approximate pin. We remove location data from every photo.',
        'The exact address is shown to the tenant of a confirmed booking and to the guide of a scheduled visit. The owner’s number is shown to that tenant. A guide’s number is shown to the tenant while their visit is scheduled.',
        'A move-in record and its photos are seen only by the tenant, the owner and our team. If you delete your account, your own notes, comments and photos are removed from it.',
        'The people you visit or rent with see your name. Chaabi’s operations team can see accounts and their records, to verify listings and to help you.',
      ],
    },
    {
      heading: 'Other companies',
      paragraphs: [
        'Google signs you in and draws the maps. Razorpay takes payments and receives your name, email address and number. Your card and UPI details go to Razorpay, and we do not store them.',
        'Google or Apple delivers notifications, which never contain a phone number, an address or bank details. We do not sell your data.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'Your sign-in is kept in the phone’s secure storage. Recent results and listing drafts are kept so that they work offline.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Profile you can correct your name and number, choose your notifications and delete your account.',
        'Deleting removes your details, saved homes and tickets, and your listings’ addresses and photos. Signed agreements and payment records stay, because the other party needs them.',
        'For a copy of your data or a complaint, open a ticket under Profile, then Support.',
      ],
    },
  ],
};
