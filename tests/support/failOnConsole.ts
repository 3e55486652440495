import { format } from 'node:util';

const messages: string[] = [];

// Not a spy, so that it also covers imports and survives `jest.restoreAllMocks`.
for (const method of ['warn', 'error'] as const) {
  const printMessage = console[method];
  console[method] = (...values) => {
    messages.push(`console.${method}: ${format(...values).split('\n')[0]}`);
    printMessage(...values);
  };
}

function assertNoMessages() {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n'));
}

afterEach(assertNoMessages);
afterAll(assertNoMessages);
