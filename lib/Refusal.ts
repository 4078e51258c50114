/** A failure whose message is a sentence for the user. Any other error's message is not. */
export class Refusal extends Error {}
