/** What crossed the bridge. `ms` is the stand-in's own time, for benchmarks to leave out. */
export interface Traffic {
  calls: number;
  rows: number;
  bytes: number;
  ms: number;
}

function rowsIn(reply: unknown): number {
  if (Array.isArray(reply)) {
    return reply.length;
  }
  return reply instanceof Object && 'rows' in reply ? rowsIn(reply.rows) : 0;
}

export function metered<Reply>(traffic: Traffic, answer: () => Reply): Reply {
  const began = performance.now();
  traffic.calls++;
  try {
    const reply = answer();
    traffic.rows += rowsIn(reply);
    traffic.bytes += reply === undefined ? 0 : JSON.stringify(reply).length;
    return reply;
  } finally {
    traffic.ms += performance.now() - began;
  }
}
