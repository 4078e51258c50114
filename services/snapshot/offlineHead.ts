const LOCAL_FILES = "'self' file: data:";

/**
 * The tags that open every stored page. They forbid all requests but those for local pictures and
 * fonts, and all scripts but one that carries `scriptNonce`.
 */
export function offlineHead(scriptNonce?: string): string {
  const policy = [
    "default-src 'none'",
    `script-src ${scriptNonce ? `'nonce-${scriptNonce}'` : "'none'"}`,
    "style-src 'unsafe-inline'",
    `img-src ${LOCAL_FILES}`,
    `font-src ${LOCAL_FILES}`,
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return [
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join("; ")}">`,
    // Browsers otherwise look up the host of each link before it is tapped.
    '<meta http-equiv="x-dns-prefetch-control" content="off">',
  ].join("");
}
