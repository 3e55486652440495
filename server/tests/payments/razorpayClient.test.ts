import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../src/config.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createRazorpayClient } from '../../src/integrations/razorpay/client.js';
import { verifySignature } from '../../src/integrations/razorpay/signatures.js';
import type { RazorpayConfig } from '../../src/integrations/razorpay/transport.js';
import { attemptPayment, failGateway, listGatewayRefunds } from '../support/payments.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const DUE = { id: 'due-1', amountPaise: 5_000_00 };

function createClient(
  overrides: Partial<RazorpayConfig> = {},
  baseUrl = testServer.standIns.endpoints.razorpayUrl
) {
  const config = { ...testServer.config.razorpay, ...overrides };
  return createRazorpayClient(baseUrl, config, testServer.context.logger);
}

describe('signatures', () => {
  it("verifies Razorpay's published checkout vector", () => {
    const client = createClient({ keySecret: 'EnLs21M47BllR3X8PSFtjtbd' });
    const signature = '0d4e745a1838664ad6c9c9902212a32d627d68e917290b0ad5f08ff4561bc50f';

    expect(
      client.verifyCheckoutSignature('order_IEIaMR65cu6nz3', 'pay_IH4NVgf4Dreq1l', signature)
    ).toBe(true);
  });

  it.each([
    ['{"a":1,"b":2,"c":{"d":3}}', true],
    ['{"a":1,"b":2,"c":{"d":4}}', false],
  ])("checks %s against Razorpay's published webhook vector", (body, expected) => {
    const client = createClient({ webhookSecret: '123456' });
    const signature = '2fe04e22977002e6c7cb553adab8b460cb9e2a4970d5953cb27a8472752e3bbc';

    expect(client.verifyWebhookSignature(Buffer.from(body), signature)).toBe(expected);
  });

  it('accepts a webhook that is signed with the previous secret', () => {
    const client = createClient({ webhookSecret: 'rotated', previousWebhookSecret: '123456' });
    const body = Buffer.from('{"a":1,"b":2,"c":{"d":3}}');
    const signature = '2fe04e22977002e6c7cb553adab8b460cb9e2a4970d5953cb27a8472752e3bbc';

    expect(client.verifyWebhookSignature(body, signature)).toBe(true);
  });

  it('rejects an empty secret', () => {
    expect(() => verifySignature('message', 'signature', '')).toThrow('secret must not be empty');
  });
});

describe('requests', () => {
  it.each(['rate_limit', 'server_error'] as const)('succeed after two %s faults', async (fault) => {
    await failGateway(fault, 2);

    expect(await createClient().createOrder(DUE)).toMatch(/^order_/);
  });

  it('fail after the third fault', async () => {
    await failGateway('server_error', 3);

    await expect(createClient().createOrder(DUE)).rejects.toMatchObject({ gatewayStatus: 500 });
  });

  it('fail when every attempt times out', async () => {
    await failGateway('timeout', 3);

    await expect(createClient({ timeoutMs: 200 }).createOrder(DUE)).rejects.toMatchObject({
      reason: expect.stringContaining('TimeoutError'),
    });
  });

  it("report the gateway's description of a refusal", async () => {
    await expect(createClient({ keySecret: 'wrong' }).createOrder(DUE)).rejects.toMatchObject({
      gatewayStatus: 401,
      reason: 'Authentication failed',
    });
  });

  it('fail on a response that does not match its schema', async () => {
    const server = await startHttpServer(
      express().use((_request, response) => response.end('{}')),
      0,
      '127.0.0.1'
    );
    onTestFinished(server.close);
    const client = createClient({}, `http://127.0.0.1:${server.port}`);

    await expect(client.fetchPayment('pay_1')).rejects.toMatchObject({
      reason: 'Razorpay returned an unexpected body',
    });
  });

  it('create one refund when the first response is lost', async () => {
    const client = createClient({ timeoutMs: 1000 });
    const capture = await attemptPayment(await client.createOrder(DUE));
    await failGateway('timeout', 1);

    const refund = await client.createRefund({
      gatewayPaymentId: capture.id,
      amountPaise: 5_000_00,
      idempotencyKey: 'refund-key-1',
    });

    expect(await listGatewayRefunds()).toMatchObject([{ id: refund.id }]);
  });
});

it("lists a payment's refunds beyond Razorpay's default page of 10", async () => {
  const client = createClient();
  const { id: gatewayPaymentId } = await attemptPayment(await client.createOrder(DUE));
  for (let index = 0; index < 11; index += 1) {
    const idempotencyKey = `refund-key-${index}`;
    await client.createRefund({ gatewayPaymentId, amountPaise: 100_00, idempotencyKey });
  }

  expect(await client.fetchPaymentRefunds(gatewayPaymentId)).toHaveLength(11);
});

it.each(['RAZORPAY_KEY_ID', 'RAZORPAY_KEY_SECRET', 'RAZORPAY_WEBHOOK_SECRET'])(
  'has no default for %s',
  (variableName) => {
    expect(() => readConfig({})).toThrow(`${variableName}: missing`);
  }
);
