// Preloaded into the server and its commands, so that the product needs no hook for tests.
import { ServerResponse } from 'node:http';

import { shiftClock } from './shift-clock.js';

shiftClock(Number(process.env.E2E_CLOCK_OFFSET_MS ?? 0));

process.on('message', ({ clockOffsetMs }) => {
  shiftClock(clockOffsetMs);
  process.send('shifted');
});

// A server that fails to start must be free to end.
process.channel?.unref();

// Chromium judges a cookie's expiry against this header, which Node would take from the real clock.
const { writeHead } = ServerResponse.prototype;
ServerResponse.prototype.writeHead = function (...args) {
  this.setHeader('Date', new Date().toUTCString());
  return writeHead.apply(this, args);
};
