import { reasons } from "@/services/capture/reading/reasons";

/** A kind of page that a site serves in place of the one that was asked for. */
export interface Notice {
  reason: string;
  /** Matches a whole title or heading, or a whole part of one. */
  title: RegExp;
  /** Matches somewhere in what the page says. */
  wording: RegExp;
  /** Matches the host and path of a page to which we were redirected. */
  address: RegExp;
}

const whole = (...phrases: string[]) => new RegExp(`^(${phrases.join("|")})[\\s.!?…。！]*$`, "i");
const anywhere = (...phrases: string[]) => new RegExp(phrases.join("|"), "i");

/** On a host that begins with one of `hosts`, or at one of `paths` near the site's root. */
function at(hosts: string, paths: string): RegExp {
  const folder = "([a-z]{1,2}([-_][a-z]{2})?|v\\d|accounts?|users?|auth|flow|errors?|cgi-sys)/";
  return new RegExp(`^(${hosts})\\.[^/]+\\.\\w+/|^[^/]+/(${folder})*(${paths})(\\.\\w+)?/?$`, "i");
}

export const challenge: Notice = {
  reason: "The site asked for a check that only a browser can pass.",
  title: whole(
    "just a moment|one moment,? please|please wait|one more step|attention required",
    "(security|browser|bot|robot|human) (check|checkpoint|verification)( required)?",
    "(are you|verify(ing)?( that)? you('re| are)|making sure you're) (not )?(a )?(human|robot|bot)",
    "checking your browser.*|verif(ying|ication required)|client challenge|captcha|ddos-guard",
    "pardon our interruption|robot or human|einen moment|un instant|un momento|请稍候|安全验证",
    "вы не робот|проверка браузера|один момент|环境异常|人机验证|しばらくお待ちください",
  ),
  wording: anywhere(
    "(verify|verifying|confirm|prove|make sure|know)( that)? you('re| are) (not )?(a )?(human|robot|bot)",
    "checking (your browser|if the site connection)|enable javascript and cookies to continue",
    "unusual (traffic|activity) from your|complete the (security check|captcha)",
    "please enable js and disable any ad ?blocker|incapsula incident|press (&|and) hold to confirm",
    "verifying your browser|click the button below to continue|вы,? (а )?не робот|完成验证后",
  ),
  address: at("captcha|validate", "(show)?captcha|challenge|sorry/index|checkpoint"),
};

export const refusal: Notice = {
  reason: "The site refused to show this page.",
  title: whole(
    "(error )?403( error)?|(403:? )?forbidden|(request|you have been) (blocked|rejected)",
    "access (to this page has been )?(denied|restricted|blocked)|too many requests",
    "unsupported browser|(not |un)available in your (region|country)",
    "javascript is (required|disabled|not available)|(please )?enable javascript",
    "ad ?block(er)? detected|age (verification|check|gate)( required)?|verify your age",
    "zugriff verweigert|accès refusé|acceso denegado|доступ (ограничен|запрещ[её]н)",
    "访问(被拒绝|受限)|アクセスが拒否されました",
  ),
  wording: anywhere(
    "you (don't|do not) have permission to (access|view)|you('ve| have) been blocked",
    "(not |un)available in (your (region|country|location)|most european countries)",
    "enable javascript to proceed|you must be (at least |over )?(18|21)[^.]{0,30} to (enter|view)",
  ),
  address: at("blocked", "blocked|access-?denied|unsupported-?browser"),
};

export const login: Notice = {
  reason: reasons.needsLogin,
  title: whole(
    "(please )?(log|sign)[ -]?(in|on|into)( (to|or|with) .{1,40})?",
    "(login|sign[ -]in|authori[sz]ation|authentication) required|(401:? )?unauthori[sz]ed",
    "anmeld(en|ung)|connexion|se connecter|iniciar sesión|accedi|вход|登录|ログイン|로그인",
  ),
  wording: anywhere(
    "(log|sign) ?in (or \\w+( up)? )?to (continue|view|see|read|access)",
    "you (must|need to) (be (logged|signed)|log|sign) ?in to (view|see|read|access)",
  ),
  address: at(
    "login|signin|accounts?|auth|sso|idp|passport",
    "(wp-)?log[-_]?in|sign[-_]?(in|up)|authwall|sso|sessions?/new",
  ),
};

export const consent: Notice = {
  reason: "The site asks for consent to cookies before it shows this page.",
  title: whole(
    "before you continue( to .*)?|bevor sie .*(fortfahren|weitergehen)|avant de continuer",
    "we (value|respect|care about) your privacy|we use cookies|your privacy( choices| matters)?",
    "(cookie|privacy) (consent|settings|preferences|choices|wall|gate)|consent( required)?",
  ),
  wording: anywhere(
    "we(,? and our( \\d+)? partners,?)? use cookies|(site|website) uses cookies",
    "accept (all |our )?cookies|store and/or access information on a device",
    "wir( und unsere( \\d+)? partner)? (verwenden|nutzen) cookies|utilisons des cookies",
    "(utilizamos|usamos) cookies|utilizziamo (i )?cookie|gebruiken cookies|мы используем (файлы )?cookie",
  ),
  address: at(
    "consent|guce|cookiewall|myprivacy",
    "(cookie|collect|privacy)?[-_]?consent|cookies?(-?wall)?|gdpr|privacy-?(gate|wall)",
  ),
};

export const paywall: Notice = {
  reason: "The rest of this page is only for subscribers.",
  title: whole("subscribe( now| to (read|continue).*)?|subscription required|subscribers only"),
  wording: anywhere(
    "(subscribe|register|sign up|(log|sign) ?in)( now| today| for free)? to (continue|keep) reading",
    "(subscribe|register|sign up|(log|sign) ?in)( now| today)? to (read|unlock) (the (full|rest)|this)",
    "to (continue|keep) reading[^.]{0,30}(subscribe|register|log ?in|sign (in|up))",
    "this (article|story|post|content) is (only )?(available |reserved |exclusive(ly)? )?(for|to) (paid |paying )?(subscribers|members)",
    "create an? (free )?account to (read the (full|rest)|(continue|keep) reading)",
  ),
  address: at("subscribe", "subscribe|paywall"),
};

export const gone: Notice = {
  reason: "This page was removed, or never existed.",
  title: whole(
    "(error:? )?(404|410)( error| page| gone)?",
    "(oops|sorry|error|404|[\\s,.:!]){0,9}((this|that|the) )?(page|article|post|story|video|content|file|site)? ?(was |is |has been )?" +
      "(not found|(can't|cannot|could not|couldn't) be found|(doesn't|does not|no longer) exists?|(no longer |not |un)available|removed|deleted)( \\(404\\))?",
    "seite nicht gefunden|page (introuvable|non trouvée)|página (no|não) encontrada|pagina non trovata",
    "страница не найдена|.{0,6}页面(不存在|不见了|未找到)|ページが見つかりません(でした)?|페이지를 찾을 수 없습니다",
  ),
  wording: anywhere(
    "(page|article|post|story|video|content) (that )?you('re| are| were)? (looking for|requested|trying to \\w+)[^.]{0,30}(not|n't|no longer|moved|deleted)",
    "(can't|cannot|couldn't|could not) (seem to )?find (the|that|this) page|requested url was not found",
    "this (page|article|post|story|video|content) (has been (removed|deleted)|was (removed|deleted)|is no longer available|(doesn't|does not) exist)",
  ),
  address: at("error", "404|(page-?)?not[-_]?found|error"),
};

export const parked: Notice = {
  reason: "This site is gone, and its address is parked or for sale.",
  title: whole(
    "((this |the )?(domain|website)( name)?|(the domain )?\\S+\\.\\w+) (is |may be )?(for sale|parked)",
    "buy this domain|(parked|expired) domain|(this )?domain (has )?expired|account suspended",
  ),
  wording: anywhere(
    "(this|the) domain( name)?( \\S+)? (is|may be|might be) (available )?(for sale|parked)",
    "buy this domain|this domain( name)? has expired|page is parked",
  ),
  address: /^(www\.)?(sedo|sedoparking|hugedomains|afternic|dan|forsale\.godaddy)\.com\//i,
};

export const outage: Notice = {
  reason: "The site showed an error in place of this page.",
  title: whole(
    "(50\\d:? )?(internal server error|bad gateway|service (temporarily )?unavailable|gateway time-?out)",
    "(oops[,.!]? )?something went wrong|(application|database) error|welcome to nginx",
    "(site )?(under|down for) maintenance|maintenance mode|we'll be (right )?back( soon)?",
  ),
  wording: anywhere(
    "error establishing a database connection|a (client|server)-side exception has occurred",
    "(unavailable|down) for (scheduled )?maintenance",
  ),
  address: at("maintenance", "under-?maintenance"),
};

export const notices = [challenge, parked, outage, gone, refusal, paywall, login, consent];

/** Whether a text uses a notice's wording. An article about walls only quotes it. */
export function speaksAs({ wording }: Notice, text: string): boolean {
  return wording.test(text.replaceAll("’", "'").replace(/["“][^"“”]{0,200}["”]/g, ""));
}
