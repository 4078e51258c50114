import { createPacer } from "@/lib/pacer";

const NEWLINE = 0x0a;

// One value a line, so that a batch of megabytes is written and read in many short steps.

export async function toJsonLines(values: readonly unknown[]): Promise<string> {
  const pace = createPacer();
  const lines: string[] = [];
  for (const value of values) {
    lines.push(`${JSON.stringify(value)}\n`);
    await pace();
  }
  return lines.join("");
}

function parseLine(line: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(line));
  } catch {
    return null;
  }
}

/** A line that is not JSON gives null, and costs no other line. */
export async function fromJsonLines(bytes: Uint8Array): Promise<unknown[]> {
  const pace = createPacer();
  const values: unknown[] = [];
  for (let start = 0; start < bytes.length;) {
    const newline = bytes.indexOf(NEWLINE, start);
    const end = newline < 0 ? bytes.length : newline;
    values.push(parseLine(bytes.subarray(start, end)));
    start = end + 1;
    await pace();
  }
  return values;
}
