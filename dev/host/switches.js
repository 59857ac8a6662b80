import * as v from 'valibot';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const switchesSchema = v.strictObject({
  manifest: v.nullish(v.union([v.picklist(['bundled', 'newer']), v.looseObject({})]), 'bundled'),
  faultCount: v.nullish(countSchema),
  delayMs: v.nullish(countSchema),
  bodyDelayMs: v.nullish(countSchema),
  dropAfterBytes: v.nullish(countSchema),
  status: v.nullish(v.pipe(countSchema, v.minValue(200), v.maxValue(599))),
  body: v.nullish(v.string()),
});

export function createSwitchState() {
  let switches = v.parse(switchesSchema, {});

  return {
    /** Replaces all switches, so configure({}) restores normal replies. Throws on an unknown or invalid switch. */
    configure(values = {}) {
      const result = v.safeParse(switchesSchema, values);
      if (!result.success) throw new TypeError(v.summarize(result.issues));
      switches = result.output;
    },

    /** Returns the switches for one request. Once faultCount requests are served, only manifest still applies. */
    consumeSwitches() {
      const current = switches;
      if (current.faultCount === 0) return { manifest: current.manifest };
      if (current.faultCount) switches = { ...current, faultCount: current.faultCount - 1 };
      return current;
    },
  };
}
