import { createLibrary } from "@/services/library/library";

import { element, showDialog } from "./dialog";
import { fillSampleLibrary } from "./samples/fill";
import { sampleLinks } from "./samples/links";
import { previewDevice } from "./standIns/device";

const { incomingShares, online, phase } = previewDevice;

function checkbox(label: string, checked: boolean, onChange: (checked: boolean) => void): Node {
  const box = element("input", { type: "checkbox", checked });
  box.onchange = () => onChange(box.checked);
  return element("label", {}, box, ` ${label}`);
}

async function fillAndReload(): Promise<void> {
  await fillSampleLibrary(createLibrary(await previewDevice.openDatabase(), previewDevice));
  location.reload();
}

async function openControl(): Promise<void> {
  const text = element("textarea", { ariaLabel: "Text to share", placeholder: "Text to share" });
  const samples = element(
    "select",
    { ariaLabel: "Sample link" },
    new Option("Choose a sample link…", ""),
    ...sampleLinks.map(({ label, url }) => new Option(label, url)),
  );
  samples.onchange = () => (text.value = samples.value);
  const offline = checkbox("Offline", !online.get(), (checked) => online.set(!checked));
  const background = checkbox("In the background", phase.get() === "background", (checked) =>
    phase.set(checked ? "background" : "active"),
  );

  const choice = await showDialog(
    "Preview controls",
    [offline, background, samples, text],
    ["Share", "Fill the sample library", "Close"],
  );
  if (choice === "Share") incomingShares.emit(text.value);
  if (choice === "Fill the sample library") await fillAndReload();
}

/** Adds the handle on the page's left edge, which does what the phone's system would. */
export function mountControl(): void {
  const title = "Preview controls";
  document.body.append(element("button", { className: "dev-handle", title, onclick: openControl }));
}
