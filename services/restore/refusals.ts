import { Refusal } from "@/lib/Refusal";

const CHOOSE_ALL = "Choose all of the export's files together, or their folder.";

export const refusals = {
  notAnExport: (): Refusal =>
    new Refusal(
      "This isn't a Tuckaway export. For a list of links or another app's export, use Import.",
    ),
  newerFormat: (): Refusal =>
    new Refusal(
      "This export was made by a newer version of Tuckaway. Update the app, then try again.",
    ),
  damaged: (name: string): Refusal =>
    new Refusal(`“${name}” is damaged or incomplete. Try another copy of the export.`),
  mixed: (): Refusal =>
    new Refusal("These files come from different exports. Restore one at a time."),
  missingPart: (part: number): Refusal =>
    new Refusal(`Part ${part} of this export is missing. ${CHOOSE_ALL}`),
  missingFile: (name: string): Refusal => new Refusal(`“${name}” is missing. ${CHOOSE_ALL}`),
};
