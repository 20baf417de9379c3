interface PointerRecord {
  id: number;
  /** Relative to the top-left corner of the virtual screen. */
  x: number;
  y: number;
  /** The names of the set POINTER_FLAG_ bits, such as "INRANGE UPDATE". */
  flags: string;
}

/** The lines of JSON that the Windows processes print, by their `event` field. */
export interface NativeEvents {
  pen: PointerRecord & {
    penFlags: string;
    penMask: string;
    pressure: number;
    tiltX: number;
    tiltY: number;
  };
  touch: PointerRecord;
  destroy: { type: 'pen' | 'touch' };
  open: { id: string };
  /** `scanCode` of an extended key has the prefix 0xe0. */
  key: { action: 'down' | 'up'; name: string; scanCode: number };
  character: { codeUnit: number };
  listening: { port: number };
}

export function parseEvents<Name extends keyof NativeEvents>(
  output: string,
  name: Name,
): NativeEvents[Name][] {
  const matches = output.matchAll(new RegExp(`\\{"event":"${name}",(.*)\\}`, 'g'));
  return Array.from(matches, ([, fields]) => JSON.parse(`{${fields}}`) as NativeEvents[Name]);
}
