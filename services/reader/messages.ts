import { boolean, type InferType, number, object, string } from "yup";

/** What the app tells the page. Without `progress`, the words being read stay where they are. */
export interface PageCommand {
  style: string;
  progress?: number;
}

const pageEventSchema = object({
  /** How far the page is scrolled, from 0 to 1. */
  progress: number().min(0).max(1),
  /** The article's last line is in view. */
  isAtEnd: boolean(),
  /** The path of a picture that was tapped. */
  picture: string(),
});

export type PageEvent = InferType<typeof pageEventSchema>;

/** A message that is not one of the page's says nothing. */
export function parsePageEvent(message: string): PageEvent {
  try {
    return pageEventSchema.validateSync(JSON.parse(message), { strict: true });
  } catch {
    return {};
  }
}
