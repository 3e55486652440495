import {
  createDraftRecord,
  createSubmittedRecord,
  readMoveInRecord,
} from '../../../support/factories/moveIn.js';
import {
  createAcceptedSettlement,
  createEndedLease,
  createLease,
  createProposedSettlement,
  createReturnedSettlement,
  PAINTING,
  RETURN_UTR,
} from '../../../support/factories/settlements.js';
import { uploadRoomPhoto } from '../../../support/images.js';
import { setClock } from '../../../support/testClock.js';
import type { Callers } from '../callers.js';
import { withBooking } from './bookings.js';
import { withBody, withRecords, type RequestFactories } from './requestFactory.js';

const FINDINGS = { condition: 'worn', notes: 'Scuffed wall' };

async function createRoomRequest(callers: Callers) {
  const { booking, roomId } = await createDraftRecord(callers);
  return { params: { id: booking.id, roomId } };
}

async function createFilledRecord(callers: Callers) {
  const record = await createDraftRecord(callers);
  await record.tenant.api.put(record.roomPath, FINDINGS).expect(200);
  const { body } = await uploadRoomPhoto(record.tenant, record.roomPath).expect(200);
  return { ...record, photoId: body.rooms[0].photos[0].id as string };
}

async function createStartedLease(callers: Callers) {
  const lease = await createLease(callers);
  setClock('2027-02-10T10:00:00+05:30');
  return lease;
}

export const TENANCY_REQUESTS: RequestFactories = {
  getMoveInRecord: withBooking(createSubmittedRecord),
  saveMeterReadings: withBody(withBooking(createDraftRecord), {
    electricityReading: '10452',
    waterReading: '',
    gasReading: '',
  }),
  addMoveInRoom: withBody(withBooking(createDraftRecord), { type: 'Bedroom' }),
  saveRoomFindings: withBody(createRoomRequest, FINDINGS),
  removeMoveInRoom: createRoomRequest,
  addRoomPhoto: createRoomRequest,
  removeRoomPhoto: async (callers) => {
    const { booking, photoId } = await createFilledRecord(callers);
    return { params: { id: booking.id, photoId } };
  },
  getRoomPhotoFile: async (callers) => {
    const { booking, tenant, recordPath } = await createSubmittedRecord(callers);
    const { rooms } = await readMoveInRecord(tenant, recordPath);
    return { params: { id: booking.id, photoId: rooms[0].photos[0].id, variant: 'card' } };
  },
  submitMoveInRecord: withBooking(createFilledRecord),
  acceptMoveInRecord: withBooking(createSubmittedRecord),
  commentOnMoveInRecord: async (callers) => {
    const { booking, roomId } = await createSubmittedRecord(callers);
    const rooms = [{ id: roomId, comment: 'Painted in December.' }];
    return { params: { id: booking.id }, body: { comment: 'Otherwise correct.', rooms } };
  },

  previewNotice: withBooking(createStartedLease),
  giveNotice: withBody(withBooking(createStartedLease), { endDate: '2027-03-31' }),
  getSettlement: withBooking(createAcceptedSettlement),
  proposeSettlement: withBody(withBooking(createEndedLease), {
    version: 0,
    deductions: [PAINTING],
  }),
  acceptSettlement: withBody(withBooking(createProposedSettlement), {
    version: 1,
    arrearsPaise: 0,
    upiId: 'tenant@okbank',
  }),
  disputeSettlement: withBody(withBooking(createProposedSettlement), {
    version: 1,
    reason: 'The walls were marked at move-in.',
  }),
  recordDepositReturn: withBody(withBooking(createAcceptedSettlement), { utr: RETURN_UTR }),
  confirmDepositReturn: withBooking(createReturnedSettlement),
  closeSettlement: withBody(withBooking(createProposedSettlement), {
    version: 1,
    arrearsPaise: 0,
    note: 'Settled in cash.',
  }),
  listOpenSettlements: withRecords(createEndedLease),
};
