import { parsePageEvent } from "./messages";

test.each(["", "null", '{"progress":7}', '{"progress":"0.5"}'])(
  "the message %j says nothing",
  (message) => {
    expect(parsePageEvent(message)).toEqual({});
  },
);
