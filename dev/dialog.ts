export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const created = document.createElement(tag);
  created.append(...children);
  return Object.assign(created, properties);
}

/** Resolves with the choice that was pressed, or with "" if the dialog was dismissed. */
export function showDialog(title: string, content: Node[], choices: string[]): Promise<string> {
  const heading = element("strong", {}, title);
  const buttons = choices.map((value) => element("button", { value }, value));
  const form = element("form", { method: "dialog" }, heading, ...content, ...buttons);
  const dialog = element("dialog", { className: "dev-dialog", ariaLabel: title }, form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
