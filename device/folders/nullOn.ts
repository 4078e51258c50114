/** A rejection handler for native calls that report an ordinary outcome as an error with a code. */
export function nullOn(...codes: string[]): (error: { code?: string }) => null {
  return (error) => {
    if (codes.includes(error.code ?? "")) return null;
    throw error;
  };
}
