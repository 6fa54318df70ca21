import * as fc from "fast-check";
import { encodeByte } from "../../../src/services/demo/hexEncoding";
import { encodeFrames } from "../../../src/services/demo/isoTpEncoder";
import { parseReply } from "../../../src/services/obd/replyParser";

const encodeLines = (...parameters) =>
  encodeFrames(...parameters).map(({ canId, data }) => canId + data);

test("puts seven bytes in a single frame", () => {
  expect(encodeLines("7E8", "01020304050607")).toEqual(["7E80701020304050607"]);
});

test("segments seven bytes when an extended address takes one byte of each frame", () => {
  expect(encodeLines("758", "01020304050607", "2A")).toEqual([
    "7582A10070102030405",
    "7582A21060700000000",
  ]);
});

test("the reply parser restores any payload, also after the sequence number wraps", () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(255), { minLength: 1, maxLength: 200, size: "max" }),
      (bytes) => {
        const payload = `6181${bytes.map(encodeByte).join("")}`;
        const replyText = encodeLines("7EA", payload).join("\r");

        expect(parseReply("2181", replyText).messages).toEqual({
          "7EA": payload,
        });
      },
    ),
    { seed: 1 },
  );
});
