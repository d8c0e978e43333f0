/** Makes `Date` run this far ahead of the machine's clock. It is also sent to the browser, as text. */
export function shiftClock(offsetMs) {
  const RealDate = (globalThis.RealDate ??= Date);
  const installed = 'clockOffsetMs' in globalThis;
  globalThis.clockOffsetMs = offsetMs;
  if (installed) return;

  const now = () => RealDate.now() + globalThis.clockOffsetMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, kind) => Reflect.construct(target, args.length > 0 ? args : [now()], kind),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
}
