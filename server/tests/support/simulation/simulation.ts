import type { Duration } from 'date-fns';
import { expect } from 'vitest';
import type { Random } from '../../../dev/seed/random.js';
import type { PaymentEntity, RefundEntity } from '../../../dev/standIns/razorpay/entities.js';
import { createSession } from '../../../src/services/accounts/sessions.js';
import { createAdmin, DISTANT_FUTURE } from '../factories/users.js';
import { testServer } from '../testServer.js';
import { createStateReader, type State } from './state.js';

const REQUEST_TIMEOUT_MS = 30_000;

export type GatewayEntity = PaymentEntity | RefundEntity;

interface ServerResponse {
  status: number;
  text: string;
}

export type RequestSender = (serverUrl: string) => Promise<ServerResponse>;

/** What differs between the model test and the soak test. */
export interface Driver {
  pickItem: Random['pickItem'];
  dispatchRequest(send: RequestSender): Promise<ServerResponse>;
  /** Moves the clock, and starts each periodic task. */
  advanceClock(duration: Duration): Promise<void>;
}

/** Ends an operation that the server refused. That is a valid outcome, unlike any other error. */
export class RefusalError extends Error {}

/** The clients and the gateway of one random sequence. */
export class Simulation {
  readonly readState = createStateReader();
  /** Events that the gateway has yet to deliver, or will deliver again. */
  readonly pendingWebhooks = new Set<GatewayEntity>();
  readonly acknowledgedWrites: { description: string; isStored(state: State): boolean }[] = [];
  readonly pickItem: Driver['pickItem'];
  readonly advanceClock: Driver['advanceClock'];
  private readonly tokensByUserId = new Map<string, string>();
  private readonly adminIds: string[] = [];
  private serialNumber = 0;

  constructor(private readonly driver: Driver) {
    this.pickItem = driver.pickItem;
    this.advanceClock = driver.advanceClock;
  }

  /** Returns 12 digits. The numbers ascend, so a seed always gives the same row order. */
  createSerialNumber() {
    this.serialNumber += 1;
    return String(this.serialNumber).padStart(12, '0');
  }

  createId() {
    return `00000000-0000-4000-8000-${this.createSerialNumber()}`;
  }

  async signIn(userId: string) {
    const token = await createSession(testServer.context.db, userId, DISTANT_FUTURE);
    this.tokensByUserId.set(userId, token);
  }

  async addAdmin() {
    const { id } = await createAdmin({ id: this.createId() });
    await this.signIn(id);
    this.adminIds.push(id);
  }

  /**
   * Returns the JSON body of a successful response.
   * @param route A method and a path, such as `POST /bookings`.
   */
  async sendAsUser(userId: string, route: string, body?: object) {
    const [method, path] = route.split(' ');
    const text = await this.sendRequest(route, async (serverUrl) => {
      const response = await fetch(`${serverUrl}${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${this.tokensByUserId.get(userId)}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return { status: response.status, text: await response.text() };
    });
    return text && JSON.parse(text);
  }

  sendAsAdmin(route: string, body?: object) {
    return this.sendAsUser(this.pickItem(this.adminIds), route, body);
  }

  async deliverWebhook(entity: GatewayEntity) {
    await this.sendRequest(`Webhook of ${entity.id}`, async (serverUrl) => ({
      status: await testServer.standIns.razorpay.deliverWebhook(serverUrl, entity),
      text: '',
    }));
  }

  /** @param isStored Must stay true, whichever operations follow. */
  acknowledgeWrite(description: string, isStored: (state: State) => boolean) {
    this.acknowledgedWrites.push({ description, isStored });
  }

  private async sendRequest(label: string, send: RequestSender) {
    const { status, text } = await this.driver.dispatchRequest(send);
    expect(status, label).not.toBe(500);
    if (status >= 400) throw new RefusalError(`${label} returned ${status} ${text}`);
    return text;
  }
}
