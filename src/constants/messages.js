export const ACTION_FAILED_MESSAGE =
  "That didn’t work. Check that your phone has free storage, then try again.";

export const INDEPENDENCE_MESSAGE =
  "Feathermile is independent. It is not made, endorsed or supported by Toyota or Lexus.";
