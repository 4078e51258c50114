import { act, fireEvent, screen } from "@testing-library/react-native";

/** The editor is a native view, which under Jest only holds its props and passes on events. */
const findEditor = () => screen.findByLabelText("Post text");

export async function reportFromEditor(event: string, nativeEvent: object) {
  const editor = await findEditor();
  await act(async () => void fireEvent(editor, event, { nativeEvent }));
}

export const write = (html: string) =>
  reportFromEditor("changeHtml", { value: `<html>\n${html}\n</html>` });

/** The HTML that the editor was opened with. */
export async function openingHtml(): Promise<string | undefined> {
  return (await findEditor()).props.defaultValue;
}
