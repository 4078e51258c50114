import { createMailbox } from "./mailbox";

test("events that arrive early wait for the first listener, in order", () => {
  const mailbox = createMailbox<string>();
  const heard: string[] = [];
  mailbox.emit("first");
  mailbox.emit("second");

  mailbox.subscribe((event) => heard.push(event));

  expect(heard).toEqual(["first", "second"]);
});

test("a listener that subscribes again does not hear an event twice", () => {
  const mailbox = createMailbox<string>();
  const listener = jest.fn();
  const unsubscribe = mailbox.subscribe(listener);
  mailbox.emit("share");
  unsubscribe();

  mailbox.subscribe(listener);

  expect(listener.mock.calls).toEqual([["share"]]);
});

test("an event between two listeners goes to the second", () => {
  const mailbox = createMailbox<string>();
  const second = jest.fn();
  const unsubscribe = mailbox.subscribe(() => {});
  unsubscribe();
  mailbox.emit("share");

  mailbox.subscribe(second);

  expect(second).toHaveBeenCalledWith("share");
});
