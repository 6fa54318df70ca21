import { runPollStep } from "../../../../src/services/obd/polling/pollStep";
import { findParameter } from "../allParameters";
import { buildReplyText } from "../replyBuilders";
import { openScriptedSession } from "../scriptedAdapter";

const STEP = {
  requests: [[findParameter("7E2", "2181")], [findParameter("7E2", "2198")]],
};

describe("runPollStep", () => {
  test.each([
    [224, 125],
    [null, 1500],
  ])(
    "reports battVoltageV %s when the current follows after %i ms",
    async (battVoltageV, delayMs) => {
      const { session, clock } = await openScriptedSession({
        2181: [buildReplyText("7EA", `6181${"3333".repeat(14)}AAAA08C0`)],
        2198: [{ text: buildReplyText("7EA", "619883E8"), delayMs }],
      });

      const { values } = await clock.runUntilSettled(
        runPollStep({ session, clock }, STEP),
      );

      expect(values).toMatchObject({ battVoltageV, battCurrentA: 10 });
    },
  );
});
