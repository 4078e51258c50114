interface SampleAnswer {
  status: number;
  headers: Record<string, string>;
  body: string | Uint8Array;
}

const paragraph =
  "<p>A pocket is a small promise: what you put in it will be there when you reach for it again, however far you have walked.</p>";

export async function answerSample(url: string): Promise<SampleAnswer | null> {
  if (url !== "https://journal.example/pockets") return null;
  return {
    status: 200,
    headers: { "content-type": "text/html; charset=utf-8" },
    body: `<html><head><title>On pockets</title></head><body><article>${paragraph.repeat(12)}</article></body></html>`,
  };
}
