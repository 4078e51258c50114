export const sampleLinks: { label: string; url: string }[] = [
  { label: "Article", url: "https://journal.example/pockets" },
];
