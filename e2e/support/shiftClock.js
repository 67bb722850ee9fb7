// Loaded into a server's process, so that a live feed meets an open market at any hour.
const lead = Number(process.env.CLOCK_LEAD_MS);
const RealDate = Date;
const now = () => RealDate.now() + lead;

globalThis.Date = new Proxy(RealDate, {
  construct: (_, args) => (args.length > 0 ? new RealDate(...args) : new RealDate(now())),
  get: (_, name) => (name === 'now' ? now : RealDate[name]),
});
