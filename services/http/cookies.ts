interface Cookie {
  name: string;
  value: string;
  /** With a leading dot, it covers subdomains too. */
  domain: string;
}

/** Cookies that last for one chain of redirects. */
export interface CookieJar {
  keep(url: URL, setCookie: string | undefined): void;
  /** Each as "name=value". */
  pairsFor(url: URL): string[];
}

/** A comma starts another cookie only if "name=" follows it. Expiry dates hold commas too. */
const betweenCookies = /,\s*(?=[^\s;,=]+=)/;

function covers(domain: string, host: string): boolean {
  return domain.startsWith(".") ? `.${host}`.endsWith(domain) : host === domain;
}

function parseCookie(line: string, host: string): Cookie | null {
  const [, name, value = ""] = line.match(/^([^\s;=]+)=([^;]*)/) ?? [];
  const declared = line.match(/;\s*domain=\.?([^\s;.]+\.[^\s;]+)/i)?.[1];
  const domain = declared ? `.${declared.toLowerCase()}` : host;
  return name && covers(domain, host) ? { name, value, domain } : null;
}

export function createCookieJar(): CookieJar {
  const cookies = new Map<string, Cookie>();
  return {
    keep(url, setCookie = "") {
      for (const line of setCookie.split(betweenCookies)) {
        const cookie = parseCookie(line, url.hostname);
        if (cookie) cookies.set(`${cookie.domain} ${cookie.name}`, cookie);
      }
    },
    pairsFor: (url) =>
      [...cookies.values()]
        .filter(({ domain }) => covers(domain, url.hostname))
        .map(({ name, value }) => `${name}=${value}`),
  };
}
