/**
 * The one script that runs in the Reader's web view. It is text because Hermes keeps no function's
 * source. `messages.ts` describes what it hears and says, and the browser journeys test it.
 */
export const pageScript = /* js */ `
const root = document.documentElement;
const article = document.querySelector("body > article");
const note = document.querySelector("body > dialog");
const tell = (event) => window.ReactNativeWebView?.postMessage(JSON.stringify(event));
const scrollRange = () => root.scrollHeight - innerHeight;

// The place is a character near the top of the screen, or until there is one, a share of the page.
let place = { progress: 0 };
let placedAt = 0;

function currentProgress() {
  return scrollRange() > 0 ? Math.min(1, Math.max(0, scrollY / scrollRange())) : 1;
}

function currentPlace() {
  for (let y = 12; scrollY > 0 && y < innerHeight; y += 24) {
    const range = document.caretRangeFromPoint(innerWidth / 2, y);
    const box = range?.getClientRects()[0];
    if (box) return { range, top: box.top };
  }
  return { progress: scrollY > 0 ? currentProgress() : 0 };
}

function returnToPlace() {
  const box = place.range?.getClientRects()[0];
  scrollTo(scrollX, box ? scrollY + box.top - place.top : place.progress * scrollRange());
  placedAt = scrollY;
}

function reportProgress() {
  const isAtEnd = article.getBoundingClientRect().bottom <= innerHeight;
  tell({ progress: currentProgress(), isAtEnd });
}

addEventListener("message", ({ data }) => {
  const { style, progress } = JSON.parse(data);
  if (progress !== undefined) place = { progress };
  else if (!place.range) place = currentPlace();
  root.style.cssText = style;
  returnToPlace();
  if (scrollRange() <= 0) reportProgress();
});

let reportTimer = null;
addEventListener("scroll", () => {
  if (scrollY === placedAt) return;
  placedAt = null;
  place = currentPlace();
  reportTimer ??= setTimeout(() => {
    reportTimer = null;
    reportProgress();
  }, 100);
});

// Text moves when the window turns, and when a font or a picture arrives.
addEventListener("resize", returnToPlace);
new ResizeObserver(returnToPlace).observe(article);

// A picture that is damaged, or on another device, leaves no broken icon behind.
for (const picture of article.querySelectorAll("img")) {
  picture.addEventListener("error", () => picture.remove());
  if (picture.complete && picture.naturalWidth === 0) picture.remove();
}

// A footnote opens over the text, so that reading it does not lose the place.
function followWithinPage(link) {
  const id = link.getAttribute("href").slice(1);
  const target = document.getElementById(id) ?? document.getElementById(decodeURIComponent(id));
  if (!target) return;
  const text = target.closest("li, p, dd, aside") ?? target;
  const isMarker = /^[[(]?(\\d+|[a-z*†‡])[\\])]?$/.test(link.textContent.trim());
  const isBelow = text.getBoundingClientRect().top > link.getBoundingClientRect().top;
  if (!isMarker || !isBelow || !text.textContent.trim()) return target.scrollIntoView();
  note.firstChild.replaceChildren(...text.cloneNode(true).childNodes);
  note.showModal();
}

function onTap(event) {
  const link = event.target.closest("a[href]");
  const isWithinPage = link?.getAttribute("href").startsWith("#");
  if (isWithinPage) event.preventDefault();

  if (note.open) note.close();
  else if (isWithinPage) followWithinPage(link);
  else if (!link && event.target.matches("img")) {
    tell({ picture: event.target.getAttribute("src").replace("../", "") });
  }
}

// iOS reports a tap on a picture or on plain text only to listeners inside the body.
article.addEventListener("click", onTap);
note.addEventListener("click", onTap);
`;
