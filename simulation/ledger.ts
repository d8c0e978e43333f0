const hasValues = (record, values) =>
  Object.entries(values).every(([name, value]) => record?.[name] === value);

/**
 * What the people did, noted apart from the app, and held at the end against what the server told
 * HR. A deed is `{employeeId, recordId, kinds, announced, values}`: the queue kinds that may hold it,
 * the feed actions that may announce it, and the values that tell it from every other deed.
 */
export class Ledger {
  deeds = [];

  /** `fate` is `confirmed`, `discarded`, or `unconfirmed` where the screen never said that it was done. */
  note(deed, phone, fate) {
    this.deeds.push({ ...deed, phone, fate });
  }

  holds(item, deed) {
    return (
      item.recordId === deed.recordId && deed.kinds.includes(item.kind) && hasValues(item.input, deed.values)
    );
  }

  /** The owner discarded or corrected these stuck items, or tried to. */
  giveUp(items, phone, fate) {
    for (const deed of this.deeds) {
      if (deed.phone === phone && items.some((item) => this.holds(item, deed))) deed.fate = fate;
    }
  }

  /** Every broken promise, given the whole feed and the failed items that each phone still shows. */
  judge(feed, shownFailed, tally) {
    const faults = [];
    const lines = feed.filter(({ by, type }) => by === 'employee' && type !== 'period');
    const unclaimed = new Set(lines);
    for (const deed of this.deeds) {
      const arrivals = lines.filter(
        ({ recordId, employeeId, action, record }) =>
          recordId === deed.recordId &&
          employeeId === deed.employeeId &&
          deed.announced.includes(action) &&
          hasValues(record, deed.values),
      );
      for (const line of arrivals) unclaimed.delete(line);
      const isFailed = shownFailed.some(({ phone, item }) => phone === deed.phone && this.holds(item, deed));
      // Two phones may both delete or withdraw one record, and nothing tells those deeds apart.
      const isDistinct = Object.keys(deed.values).length > 0;
      const complain = (fault) =>
        faults.push(`${fault}: ${deed.kinds[0]} ${deed.recordId} ${JSON.stringify(deed.values)}`);

      if (arrivals.length > 1) complain('doubled');
      else if (arrivals.length === 1 && isDistinct && (isFailed || deed.fate === 'discarded'))
        complain('stored but shown as failed');
      else if (deed.fate !== 'confirmed') tally[deed.fate]++;
      else if (arrivals.length === 1) tally.storedOnce++;
      else if (isFailed) tally.visiblyFailed++;
      else complain('lost');
    }

    const clockIns = new Set(lines.map(({ record }) => record.inAt));
    for (const { action, recordId, record } of unclaimed) {
      if (action !== 'ended' || !clockIns.has(record.toAt))
        faults.push(`nobody did this: ${action} ${recordId}`);
    }
    return faults;
  }
}
