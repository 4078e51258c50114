import { createEmitter, type Emitter } from "./emitter";

/** An emitter that hands each event to one listener, once. With no listener, events wait. */
export function createMailbox<Event>(): Emitter<Event> {
  const waiting: Event[] = [];
  const arrivals = createEmitter<void>();
  return {
    subscribe(listener) {
      const deliver = () => waiting.splice(0).forEach((event) => listener(event));
      deliver();
      return arrivals.subscribe(deliver);
    },
    emit(event) {
      waiting.push(event);
      arrivals.emit();
    },
  };
}
