import { subHours } from "date-fns/subHours";

export interface SampleAnswer {
  status: number;
  headers: Record<string, string>;
  body: string | Uint8Array;
}

/** Answers by address. A request may carry more query parameters than its address here names. */
export type SampleRoutes = Record<string, SampleAnswer>;

export function served(type: string, body: SampleAnswer["body"]): SampleAnswer {
  return { status: 200, headers: { "content-type": type }, body };
}

export const html = (body: string): SampleAnswer => served("text/html; charset=utf-8", body);
export const json = (body: object): SampleAnswer =>
  served("application/json", JSON.stringify(body));

export const mediaUrl = (file: string): string => `https://media.example/${file}`;
export const hoursAgo = (hours: number): string => subHours(Date.now(), hours).toISOString();

export const PICTURE_SIZE = { width: 1200, height: 900 };

const picture = (name: string, alt: string) => ({ url: mediaUrl(`${name}.svg`), alt });
export type SamplePicture = ReturnType<typeof picture>;

export const pictures = {
  aurora: picture("aurora", "Green northern lights above snowy hills and a lit tent"),
  dunes: picture("dunes", "Three camels crossing orange dunes under a low sun"),
  harbour: picture("harbour", "Yellow and coral houses stacked above a turquoise harbour"),
  lake: picture("lake", "A red canoe on a still lake, below peaks lit pink by the sunrise"),
  lemons: picture("lemons", "Three lemons on a flowering branch against blue tiles"),
  lighthouse: picture("lighthouse", "A red and white lighthouse on a dark cliff at sunset"),
  pagoda: picture("pagoda", "朝日と山並みを背にした五重塔と紅葉"),
  plants: picture("plants", "Three potted plants on a shelf in front of a terracotta arch"),
  stairs: picture("stairs", "A woman in yellow climbing a pink staircase among arches"),
};
